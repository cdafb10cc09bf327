import { getEngine } from './sportTable.js';

const ENDING_EVENT_TYPES = ['match_ended', 'result_entered'];

/**
 * Returns the ids that Undo voids in the resolved `events`: the last event that scored or ended the
 * match, and all after it. A late arrival stays in the match.
 */
export function listUndoEventIds(sport, events) {
  const { scoringEventTypes, undoExemptEventTypes = [] } = getEngine(sport);
  const undoableTypes = [...scoringEventTypes, ...ENDING_EVENT_TYPES];
  const exemptTypes = [...undoExemptEventTypes, 'player_added'];
  const startIndex = events.findLastIndex((event) => undoableTypes.includes(event.type));
  if (startIndex === -1) return [];
  return events
    .slice(startIndex)
    .filter((event) => !exemptTypes.includes(event.type))
    .map((event) => event.id);
}
