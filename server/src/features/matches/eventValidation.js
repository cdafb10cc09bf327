import { isCorrection } from '@toli/domain';
import { ApiError } from '../../apiError.js';
import { findPayloadError } from './scoringSchemas.js';

const PLAYER_KEY_PATTERN = /Ids?$/;

/** In an engine's payload, every key that ends in `Id` or `Ids` names players, at any depth. */
function listPlayerReferences(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    PLAYER_KEY_PATTERN.test(key) ? (child ?? []) : listPlayerReferences(child),
  );
}

function isMatchPlayer({ match, log }, membershipId) {
  return (
    match.players.some((player) => player.membershipId === membershipId) ||
    log.some(
      ({ type, payload }) => type === 'player_added' && payload.membershipId === membershipId,
    )
  );
}

function findPlayerError(scope, payload) {
  const unknownId = listPlayerReferences(payload).find((id) => !isMatchPlayer(scope, id));
  return unknownId ? `membership ${unknownId} is not a player of the match` : null;
}

function findAmendmentError(scope, { eventId, replacement }) {
  const target = scope.log.findLast((event) => event.id === eventId);
  if (!target || isCorrection(target)) return `eventId ${eventId} is not an amendable event`;
  return findEventError(scope, { type: target.type, payload: replacement });
}

function findVoidError({ log }, { eventIds }) {
  const earlierIds = new Set(log.map((event) => event.id));
  const unknownId = eventIds.find((id) => !earlierIds.has(id));
  return unknownId ? `eventIds has ${unknownId}, which is not an earlier event` : null;
}

/** `scope` is `{ match, log }`, where `log` holds the events before this one. */
function findEventError(scope, { type, payload }) {
  const payloadError = findPayloadError(scope.match.sport, type, payload);
  if (payloadError) return payloadError;
  if (type === 'amend') return findAmendmentError(scope, payload);
  if (type === 'void') return findVoidError(scope, payload);
  // A foreign key of match_players checks that a late arrival is in the group.
  return type === 'player_added' ? null : findPlayerError(scope, payload);
}

/** Throws status 422 if one of `newEvents` has a bad schema, or names an unknown player or event. */
export function requireValidEvents(match, storedEvents, newEvents) {
  const log = [...storedEvents];
  for (const event of newEvents) {
    const error = findEventError({ match, log }, event);
    if (error) {
      throw new ApiError(422, 'invalid_event', `event.seq ${event.seq}: ${error}`, {
        seq: event.seq,
      });
    }
    log.push(event);
  }
}
