export const STATS_PERIOD_LABELS = {
  month: 'Last 30 days',
  quarter: 'Last 90 days',
  year: 'Last 12 months',
  all_time: 'All time',
};
