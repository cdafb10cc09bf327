import { formatCount } from '@toli/domain';

export const ACCOUNT_MESSAGES = {
  code_incorrect: ({ remainingAttemptCount }) =>
    remainingAttemptCount === 0
      ? 'That code isn’t right. Ask for a new one.'
      : `That code isn’t right. ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`,
  code_expired: 'That code no longer works. Ask for a new one.',
  mail_unavailable: 'We couldn’t send the email. Try again in a minute.',
  owned_groups_remain: ({ groupCount }) =>
    `You still own ${formatCount(groupCount, 'group')}. Transfer or delete each one first.`,
};
