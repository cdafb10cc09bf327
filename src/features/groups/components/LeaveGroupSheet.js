import { formatRupees } from '@toli/domain';
import { ConfirmSheet } from '../../../components';
import { useMemberDues } from '../../payments/useMemberDues';

export function LeaveGroupSheet({ group, viewer, onConfirm }) {
  const { owedPaise } = useMemberDues(group.id, viewer.id);
  const duesText =
    owedPaise > 0 ? `You still owe ${formatRupees(owedPaise)}, and can pay it from Home. ` : '';
  return (
    <ConfirmSheet
      title={`Leave ${group.name}?`}
      message={`${duesText}You come off its upcoming games. Your scores stay, and you can rejoin with the invite code.`}
      confirmLabel="Leave the group"
      cancelLabel="Stay"
      isDestructive
      onConfirm={onConfirm}
    />
  );
}
