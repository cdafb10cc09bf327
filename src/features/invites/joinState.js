import { getErrorMessage } from '../../api/errorMessages';

/**
 * Returns `{ label, isDisabled, warning }` for the join button under an invite preview.
 * `guest` is the row that the user has selected, or undefined.
 */
export function getJoinState({ membershipStatus, isFull, guests, ownerName }, guest) {
  if (membershipStatus === 'active') return { label: 'You’re already in. Open group' };
  if (membershipStatus === 'removed') {
    return {
      label: 'Join group',
      isDisabled: true,
      warning: getErrorMessage({ code: 'member_removed' }),
    };
  }

  const claimAdvice = guests.length > 0 ? 'Pick your name below, or ask' : 'Ask';
  const warning = isFull
    ? `This group is full. ${claimAdvice} ${ownerName} to make room.`
    : undefined;
  if (guest) return { label: `Join as ${guest.name}`, warning };
  if (isFull) return { label: 'Join group', isDisabled: true, warning };
  if (membershipStatus === 'left') return { label: 'Rejoin group' };
  return { label: guests.length > 0 ? 'Join as a new player' : 'Join group' };
}
