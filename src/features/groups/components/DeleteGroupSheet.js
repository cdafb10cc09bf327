import { useDispatch } from 'react-redux';
import { BottomSheet, Button, Text, useSheet, useToast } from '../../../components';
import { removeGroups } from '../../../sync/removeDocuments';
import { useDeleteGroupMutation } from '../groupsApi';
import { RequestNotice } from './RequestNotice';

export function DeleteGroupSheet({ group, onDeleted }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { closeSheet } = useSheet();
  const [deleteGroup, { error, isLoading }] = useDeleteGroupMutation();

  async function handleDelete() {
    const result = await deleteGroup(group.id);
    if (result.error) return;
    closeSheet();
    onDeleted();
    dispatch(removeGroups([group.id]));
    showToast({ message: 'Group deleted' });
  }

  return (
    <BottomSheet
      title={`Delete ${group.name}?`}
      footer={
        <>
          <Button
            label="Delete for everyone"
            variant="danger"
            isLoading={isLoading}
            onPress={handleDelete}
          />
          <Button label="Keep the group" variant="secondary" onPress={closeSheet} />
        </>
      }
    >
      <Text color="textSubtle">
        Its games, scorecards, polls and unpaid dues go for every player. This can’t be undone.
      </Text>
      <RequestNotice offlineMessage="You need a signal to delete a group." error={error} />
    </BottomSheet>
  );
}
