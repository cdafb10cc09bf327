import { POLL_LIMITS } from '@toli/domain';

export const GROUP_MESSAGES = {
  owner_required: 'Only the group’s owner can do that.',
  owner_protected: 'The owner has to hand over the group first.',
  own_membership: 'You can’t do that to yourself. Ask another captain.',
  new_owner_limit_reached: 'They already run as many groups as their plan allows.',
  account_required: 'That player is a guest. They need to join on Toli first.',
  guest_required: 'That player has joined on Toli and sets their own name now.',
  guest_limit_reached: 'This group has had too many guests to add another.',
  claim_required: 'That player is already a guest again.',
  invite_code_not_found: 'No group has that code. Check it, or ask your captain for the new one.',
  member_removed: 'A captain removed you from this group. Ask them for an email invite to rejoin.',
  guest_unavailable: 'That guest was just claimed or removed. Pick again.',
  claim_not_allowed: 'You’ve been in this group before, so you rejoin as yourself.',
  poll_closed: 'The poll closed before your vote arrived.',
  poll_limit_reached: `${POLL_LIMITS.maxOpenPollCount} polls are already open. Close one first.`,
  closing_time_passed: 'The closing time has already passed.',
};
