import { getUsageMonth, listSufficientPlans, PLAN_LIMITS, PLAN_NAMES } from '@toli/domain';
import { formatMonthName, formatResetDate } from './planText';

function describeQuota({ plan, maxCount, isBonusAvailable }, now) {
  const month = getUsageMonth(now);
  const usedText = `You’ve used all ${maxCount} games on ${PLAN_NAMES[plan]}`;
  const resetText = `The count resets on ${formatResetDate(month)}.`;
  if (isBonusAvailable) {
    return {
      title: `One more in ${formatMonthName(month)}?`,
      message: `${usedText}. An ad unlocks one bonus game a month. ${resetText}`,
    };
  }
  const bonusText = PLAN_LIMITS[plan].hasBonusGame ? ', and the bonus game' : '';
  return {
    title: `More games in ${formatMonthName(month)}?`,
    message: `${usedText}${bonusText}. ${resetText}`,
  };
}

function formatCoverage({ limitName, maxCount }) {
  return limitName === 'groupCount' ? `${maxCount} groups` : `${maxCount} players a group`;
}

/** Returns the `title` and `message` of a LimitViolation of the user's own plan. */
export function describeViolation(violation, group, now) {
  const { plan, limitName, maxCount, requiredCount, isGroupReadOnly } = violation;
  if (limitName === 'monthlyGameCount') return describeQuota(violation, now);

  const coverageText = `${PLAN_NAMES[plan]} covers ${formatCoverage(violation)}`;
  if (isGroupReadOnly) {
    return {
      title: 'Keep this group playing?',
      message: `${coverageText}, so ${group.name} can’t take new games. Its scores, dues and history still work.`,
    };
  }
  if (limitName === 'memberCount') {
    return {
      title: 'Room for one more?',
      message: `${coverageText}, guests included, and ${group.name} is full. Removing someone frees a spot.`,
    };
  }
  const ownedCount = requiredCount - 1;
  const ownedText = ownedCount === maxCount ? `all ${ownedCount}` : ownedCount;
  const adviceText =
    listSufficientPlans(violation).length > 0
      ? `Nothing changes for them if you stay on ${PLAN_NAMES[plan]}.`
      : 'Handing over or deleting one makes room.';
  return {
    title: requiredCount === 6 ? 'Room for a sixth group?' : 'Room for another group?',
    message: `${coverageText} and you run ${ownedText}. ${adviceText}`,
  };
}

/** Like describeViolation, for a captain whose group follows the plan of `ownerName`. */
export function describeOwnerViolation(violation, ownerName, now) {
  const { plan, limitName, maxCount, isGroupReadOnly } = violation;
  const planText = `This group runs on ${ownerName}’s ${PLAN_NAMES[plan]} plan`;
  if (limitName === 'monthlyGameCount') {
    const month = getUsageMonth(now);
    return {
      title: `No games left in ${formatMonthName(month)}`,
      message: `${planText}, which covers ${maxCount} games a month. Ask ${ownerName} to upgrade, or retry when the count resets on ${formatResetDate(month)}.`,
    };
  }
  return {
    title: isGroupReadOnly ? 'No new games for now' : 'This group is full',
    message: `${planText}, which covers ${formatCoverage(violation)}. Ask ${ownerName} to upgrade, then retry.`,
  };
}
