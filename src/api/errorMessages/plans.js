import { PLAN_NAMES } from '@toli/domain';

const LIMIT_UNITS = {
  groupCount: 'groups',
  memberCount: 'players a group',
  monthlyGameCount: 'games a month',
};

export const PLAN_MESSAGES = {
  plan_limit_reached: ({ plan, limitName, maxCount, isOwnPlan }) =>
    `${isOwnPlan ? 'Your' : 'The owner’s'} ${PLAN_NAMES[plan]} plan covers ${maxCount} ${LIMIT_UNITS[limitName]}.`,
  plan_required: ({ requiredPlan }) =>
    `These stats come with the ${PLAN_NAMES[requiredPlan]} plan.`,
  purchase_failed: 'The store couldn’t finish that. Try again in a minute.',
  purchase_unconfirmed:
    'The store took your payment, but Toli didn’t answer. Tap Restore in Plans when you have signal.',
  receipt_already_used: 'That purchase belongs to another Toli account. Sign in with its email.',
  receipt_rejected:
    'Toli couldn’t confirm that purchase with the store, so your plan is unchanged.',
};
