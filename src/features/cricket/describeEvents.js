import { formatCount } from '@toli/domain';

export function describeEvents(events) {
  return { title: formatCount(events.length, 'score change') };
}
