import { canWriteEvents, getEngine, removePostedCard } from '@toli/domain';
import { sportIcons } from '../../theme';
import { updateById } from '../../utils/collections';
import { describeEvents as describeCricketEvents } from '../cricket/describeEvents';
import { describeEvents as describeGoalEvents } from '../goals/describeEvents';
import { describeEvents as describeKabaddiEvents } from '../kabaddi/describeEvents';
import { describeEvents as describeRallyEvents } from '../rallies/describeEvents';

const MAX_RESENT_EVENT_COUNT = 100;

const DESCRIBERS_BY_ENGINE = {
  cricket: describeCricketEvents,
  goals: describeGoalEvents,
  kabaddi: describeKabaddiEvents,
  rallies: describeRallyEvents,
};

function listEvents(batch) {
  return batch.map((payload) => payload.event);
}

function buildEventsRequest({ matchId, writer, previousEventId }, events) {
  return {
    method: 'POST',
    url: `/matches/${matchId}/events`,
    data: { installationId: writer.installationId, previousEventId, events },
  };
}

/** After `sequence_gap`, returns a request with the missing events if this phone has them. */
function buildResendRequest(payload, error, documents) {
  if (error.code !== 'sequence_gap') return null;
  const storedEvents = documents.matchLog[payload.matchId]?.events ?? [];
  const startIndex = error.details.expectedSeq - 1;
  const missingEvents = storedEvents.slice(startIndex, startIndex + MAX_RESENT_EVENT_COUNT);
  if (missingEvents.length === 0) return null;
  const previousEventId = storedEvents[startIndex - 1]?.id;
  return buildEventsRequest({ ...payload, previousEventId }, missingEvents);
}

export const EVENT_WRITES = {
  // `changes` is the match's summary after `event`, so that a game shows it without the log.
  recordMatchEvent: {
    getBatchKey: ({ batchKey }) => batchKey,
    buildRequest: (payload, batch) => buildEventsRequest(payload, listEvents(batch)),
    buildResendRequest,
    describeWrite: ({ sport }, batch) => ({
      icon: sportIcons[sport],
      ...DESCRIBERS_BY_ENGINE[getEngine(sport).key](listEvents(batch)),
    }),
    applyToGame(game, { matchId, writer, event, changes }) {
      const match = game.matches.find(({ id }) => id === matchId);
      const isNextEvent = match?.lastSeq === event.seq - 1;
      if (!isNextEvent || !canWriteEvents(match, writer)) return game;
      const post = removePostedCard(match.post);
      return { ...game, matches: updateById(game.matches, matchId, { ...changes, post }) };
    },
  },
};
