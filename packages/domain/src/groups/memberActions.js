/** By error code: whether the action's target violates that rule. */
const VIOLATION_CHECKS = {
  account_required: ({ membership }) => membership.role === 'guest',
  guest_required: ({ membership }) => membership.role !== 'guest',
  // A claimed row keeps its guestName, which a reversal restores.
  claim_required: ({ membership }) => membership.role === 'guest' || membership.guestName === null,
  owner_protected: ({ membership, ownerId }) => membership.userId === ownerId,
  own_membership: ({ membership, actor }) => membership.id === actor.id,
};

const ERROR_CODES_BY_ACTION = {
  renameGuest: ['guest_required'],
  changeRole: ['account_required', 'owner_protected'],
  reverseClaim: ['claim_required', 'owner_protected', 'own_membership'],
  removeMember: ['owner_protected', 'own_membership'],
  leaveGroup: ['owner_protected'],
  transferGroup: ['account_required', 'own_membership'],
};

/**
 * Returns the error code that prevents `action` on `target.membership`, or null. `target` is
 * `{ membership, actor, ownerId }`. The caller checks the actor's role.
 */
export function findMemberActionViolation(action, target) {
  return ERROR_CODES_BY_ACTION[action].find((code) => VIOLATION_CHECKS[code](target)) ?? null;
}
