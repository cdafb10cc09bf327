import { formatCount, formatRupees } from '@toli/domain';
import { ConfirmSheet, Text } from '../../../components';
import { useMemberDues } from '../../payments/useMemberDues';

export function RemoveMemberSheet({ groupId, player, onConfirm }) {
  const { owedPaise, gameCount } = useMemberDues(groupId, player.id);
  const duesText = `${player.shortName} still owes ${formatRupees(owedPaise)} for ${formatCount(gameCount, 'game')}. `;
  return (
    <ConfirmSheet
      title={`Remove ${player.name}?`}
      message={
        <>
          {owedPaise > 0 && (
            <Text color="warning" weight={600}>
              {duesText}
            </Text>
          )}
          They come off upcoming games. Their scorecards and dues stay.
          {!player.isGuest && ' To rejoin, they’ll need an email invite.'}
        </>
      }
      confirmLabel={`Remove ${player.shortName}`}
      isDestructive
      onConfirm={onConfirm}
    />
  );
}
