import {
  createMatchState,
  getStatusForMatches,
  normalizeText,
  summarizeMatch,
  summarizePlayers,
  TEAMS,
} from '@toli/domain';
import { ApiError, createNotFoundError } from '../../apiError.js';
import { parseField } from '../../parseField.js';
import { lockGameAsCaptain, requireNotCancelled } from '../games/gameAccess.js';
import { updateGameStatus } from '../games/gamesQueries.js';
import * as queries from './matchesQueries.js';
import { findRulesError } from './scoringSchemas.js';

// Bounds the game document. It is not a plan limit.
const MAX_MATCH_COUNT = 100;

function requireValidSetup({ sport, rulesJson, players }) {
  const rulesError = findRulesError(sport, rulesJson);
  if (rulesError) throw new ApiError(422, 'invalid_rules', rulesError);
  const emptyTeam = TEAMS.find((team) => !players.some((player) => player.team === team));
  if (emptyTeam) {
    throw new ApiError(400, 'invalid_field', `players has nobody in team ${emptyTeam}`, {
      field: 'players',
    });
  }
}

async function storeGameStatus(database, game, hasMatches) {
  const status = getStatusForMatches(game.status, hasMatches);
  if (status !== game.status) await updateGameStatus(database, game.id, status);
}

export async function createMatch(context, gameId, fields) {
  const { database, now } = context;
  const game = await lockGameAsCaptain(context, gameId);
  requireNotCancelled(game);
  requireValidSetup(fields);

  const state = createMatchState(fields);
  const match = {
    ...fields,
    teamA: parseField(fields, 'teamA', normalizeText),
    teamB: parseField(fields, 'teamB', normalizeText),
    groupId: game.groupId,
    gameId,
    scores: summarizeMatch(fields, state).scores,
    scorerId: game.actor.id,
    scorerInstallationId: fields.installationId,
    createdAt: now,
  };
  if (!(await queries.insertMatch(database, match, MAX_MATCH_COUNT))) {
    const message = `game ${gameId} already has ${MAX_MATCH_COUNT} matches`;
    throw new ApiError(409, 'match_limit_reached', message, { maxCount: MAX_MATCH_COUNT });
  }
  await queries.upsertPlayers(database, match, summarizePlayers(state));
  await storeGameStatus(database, game, true);
}

/** Deleting a match that no longer exists changes nothing. */
export async function deleteMatch(context, gameId, matchId) {
  const { database } = context;
  // The same order as lockMatch, so that the two cannot deadlock.
  await queries.lockMatchRow(database, matchId);
  const game = await lockGameAsCaptain(context, gameId);
  await queries.deleteMatch(database, gameId, matchId);
  await storeGameStatus(database, game, (await queries.countMatches(database, gameId)) > 0);
}

export async function getMatchDefaults({ database, user }, groupId, sport) {
  const defaults = await queries.findMatchDefaults(database, { groupId, sport, userId: user.id });
  if (!defaults) throw createNotFoundError('groupId', groupId);
  return defaults;
}
