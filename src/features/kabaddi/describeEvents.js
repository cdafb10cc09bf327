import { getEngine } from '@toli/domain';
import { describeTimedEvents } from '../timed/describeTimedEvents';

export function describeEvents(events) {
  return describeTimedEvents(events, {
    engine: getEngine('kabaddi'),
    entryTypes: ['raid', 'technical_point'],
  });
}
