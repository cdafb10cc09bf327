import { useSelector } from 'react-redux';
import { useServices } from '../../../services/ServicesContext';
import { useEnqueueWrite } from '../../../sync/enqueueWrite';
import { selectUser } from '../../auth/authSlice';
import { GroupForm } from '../components/GroupForm';

export function CreateGroupScreen({ navigation }) {
  const { generateId } = useServices();
  const user = useSelector(selectUser);
  const enqueueWrite = useEnqueueWrite();

  function handleSubmit(fields) {
    const groupId = generateId();
    enqueueWrite('createGroup', {
      groupId,
      membershipId: generateId(),
      fields,
      owner: { id: user.id, displayName: user.displayName },
      createdAt: new Date().toISOString(),
    });
    navigation.replace('GroupDetail', { groupId, tab: 'members' });
  }

  return (
    <GroupForm
      title="New group"
      submitLabel="Create group"
      defaultValues={{ name: '', sport: 'cricket', upiId: user.upiId ?? '', upiQrPayload: null }}
      canEditUpiId
      onSubmit={handleSubmit}
    />
  );
}
