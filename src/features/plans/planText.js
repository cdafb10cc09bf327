import { formatRupees, PAISE_PER_RUPEE, PLAN_LIMITS } from '@toli/domain';
import moment from 'moment';
import { formatDate } from '../../utils/dates';

const MONTHS_PER_YEAR = 12;
const DAYS_PER_YEAR = 365;

export const PERIOD_LABELS = { monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime' };

export const PERIOD_UNITS = { monthly: 'a month', yearly: 'a year', lifetime: 'once' };

export const PLAN_FEATURES = {
  free: '90 days of stats · with ads',
  player: 'A year of stats · with ads',
  captain: 'No ads · group stats · all-time stats',
  club: 'Everything in Captain · club analytics',
};

/** For example "₹799 a year". */
export function formatPrice({ pricePaise, planPeriod }) {
  return `${formatRupees(pricePaise)} ${PERIOD_UNITS[planPeriod]}`;
}

export function formatRenewalTerms({ pricePaise, planPeriod }) {
  if (planPeriod === 'lifetime') return 'Pay once. It never renews or expires.';
  if (planPeriod === 'monthly') return 'Renews monthly, cancel any time.';
  const monthlyRupees = Math.round(pricePaise / MONTHS_PER_YEAR / PAISE_PER_RUPEE);
  return `About ${formatRupees(monthlyRupees * PAISE_PER_RUPEE)} a month. Renews yearly, cancel any time.`;
}

/** For example "90 days", "1 year" or "All time". */
export function formatStatsWindow(dayCount) {
  if (dayCount === Infinity) return 'All time';
  return dayCount === DAYS_PER_YEAR ? '1 year' : `${dayCount} days`;
}

/** For example "25 groups · no game limit · no ads". It names players if `limitName` counts them. */
export function formatPlanSummary(plan, limitName) {
  const { groupCount, memberCount, monthlyGameCount, hasAds } = PLAN_LIMITS[plan];
  return [
    limitName === 'memberCount' ? `${memberCount} players` : `${groupCount} groups`,
    monthlyGameCount === Infinity ? 'no game limit' : `${monthlyGameCount} games a month`,
    ...(hasAds ? [] : ['no ads']),
  ].join(' · ');
}

/** For example "January", for the usage month `2027-01`. */
export function formatMonthName(month) {
  return moment(month, 'YYYY-MM').format('MMMM');
}

/** For example "1 Feb", for the usage month `2027-01`. */
export function formatResetDate(month) {
  return formatDate(moment(month, 'YYYY-MM').add(1, 'month'));
}
