import { useEnqueueWrite } from '../../../sync/enqueueWrite';
import { pickChangedFields } from '../../../utils/changedFields';
import { GroupForm } from '../components/GroupForm';
import { GroupPendingScreen, GroupUnavailableScreen } from '../components/GroupPendingScreen';
import { useGroupQuery } from '../useGroup';
import { useRoster } from '../useRoster';

/** Unchanged fields are omitted, so that another captain's concurrent edit of them is kept. */
function buildChanges({ name, sport, upiId, upiQrPayload }, initialValues) {
  return {
    ...pickChangedFields(initialValues, { name, sport }),
    ...(upiId !== initialValues.upiId && { upiId, upiQrPayload }),
  };
}

export function EditGroupScreen({ navigation, route }) {
  const { groupId } = route.params;
  const query = useGroupQuery(groupId);
  const { isCaptain, isOwner } = useRoster(groupId);
  const enqueueWrite = useEnqueueWrite();

  function handleSubmit(values, initialValues) {
    const changes = buildChanges(values, initialValues);
    if (Object.keys(changes).length > 0) {
      enqueueWrite('updateGroup', { groupId, groupName: values.name, changes });
    }
    navigation.goBack();
  }

  if (!query.group) return <GroupPendingScreen query={query} />;
  if (!isCaptain) {
    return (
      <GroupUnavailableScreen title="Captains only" message="Ask a captain to edit the group." />
    );
  }

  const { name, sport, upiId, upiQrPayload } = query.group;
  return (
    <GroupForm
      title="Edit group"
      submitLabel="Save changes"
      defaultValues={{ name, sport, upiId, upiQrPayload }}
      canEditUpiId={isOwner}
      onSubmit={handleSubmit}
    />
  );
}
