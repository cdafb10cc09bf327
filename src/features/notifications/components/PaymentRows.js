import { Avatar, Button, useSheet } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { useRoster } from '../../groups/useRoster';
import { PaySheet } from '../../payments/components/PaySheet';
import { useConfirmClaim } from '../../payments/useConfirmClaim';
import { useIsOwed } from '../../payments/useDues';
import { LEADING_SIZE, NotificationRow } from './NotificationRow';

function PaymentRow(rowProps) {
  return (
    <NotificationRow {...rowProps} caption={`For ${formatDate(rowProps.notification.startsAt)}`} />
  );
}

/** A payment request or reminder, with Pay while the share is owed. */
export function PayRow({ isRepeated, onAction, ...rowProps }) {
  const { gameId } = rowProps.notification.subject;
  const { openSheet } = useSheet();
  const canPay = useIsOwed(gameId) && !isRepeated;

  function handlePay() {
    openSheet(<PaySheet gameIds={[gameId]} />);
    onAction();
  }

  return (
    <PaymentRow
      {...rowProps}
      control={canPay && <Button label="Pay" variant="secondary" isSmall onPress={handlePay} />}
    />
  );
}

/** A payer's claim, with Confirm until the collector has reviewed it. */
export function ConfirmRow({ isRepeated, onAction, ...rowProps }) {
  const { groupId, subject } = rowProps.notification;
  const { isClaimed, confirmClaim } = useConfirmClaim(subject);
  const payer = useRoster(groupId).getPlayer(subject.membershipId);
  const canConfirm = isClaimed && !isRepeated;

  function handleConfirm() {
    confirmClaim();
    onAction();
  }

  return (
    <PaymentRow
      {...rowProps}
      leading={<Avatar player={payer} size={LEADING_SIZE} />}
      control={
        canConfirm && <Button label="Confirm" variant="inverse" isSmall onPress={handleConfirm} />
      }
    />
  );
}
