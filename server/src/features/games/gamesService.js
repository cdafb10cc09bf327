import { normalizeText, parseUpiId } from '@toli/domain';
import { parseField } from '../../parseField.js';
import { lockGroup, requireCaptain } from '../groups/groupAccess.js';
import { storeShares } from '../payments/shareStore.js';
import { propagateUpiIdCorrection, requireValidCollector } from './collectorChanges.js';
import { lockGameAsCaptain, requireNotCancelled } from './gameAccess.js';
import { addGame } from './gameCreation.js';
import { notifyGameCancelled, notifyGameChanged } from './gameNotifications.js';
import * as queries from './gamesQueries.js';
import { continueSeries, storeSeries } from './seriesService.js';
import { notifyPromotedPlayers } from './waitlist.js';

function parseGameFields(fields) {
  return {
    ...fields,
    venue: parseField(fields, 'venue', normalizeText),
    collectorUpiId: parseField(fields, 'collectorUpiId', parseUpiId),
  };
}

export async function createGame(context, groupId, { isRepeating, ...fields }) {
  const group = await lockGroup(context, groupId);
  requireCaptain(group.actor);
  const game = await addGame(context, group, {
    ...parseGameFields(fields),
    createdBy: context.user.id,
  });
  if (isRepeating) await storeSeries(context, game);
}

export async function updateGame(context, gameId, { sponsors, ...changes }) {
  const { database, now } = context;
  const previousGame = await lockGameAsCaptain(context, gameId);
  requireNotCancelled(previousGame);
  const game = parseGameFields({ ...previousGame, ...changes });
  await requireValidCollector(context, previousGame, changes);

  await queries.updateGame(database, game, now);
  await propagateUpiIdCorrection(context, previousGame, game);
  if (sponsors) {
    await queries.deleteSponsors(database, gameId);
    await queries.insertSponsors(database, game, sponsors);
  }
  await storeShares(context, gameId);
  await notifyGameChanged(context, previousGame, game);
  if (game.playerCap !== previousGame.playerCap) {
    await notifyPromotedPlayers(context, previousGame, ({ rsvps }) => ({ ...game, rsvps }));
  }
}

/** Cancelling a cancelled game changes nothing. */
export async function cancelGame(context, gameId) {
  const game = await lockGameAsCaptain(context, gameId);
  if (game.status === 'cancelled') return;
  await queries.updateGameStatus(context.database, gameId, 'cancelled');
  await storeShares(context, gameId);
  await notifyGameCancelled(context, game);
  if (game.seriesId) await continueSeries(context, game.seriesId);
}

export async function finishGame(context, gameId) {
  requireNotCancelled(await lockGameAsCaptain(context, gameId));
  await queries.updateGameStatus(context.database, gameId, 'completed');
}
