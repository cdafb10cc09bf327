import { formatFixture, getFirstName } from '@toli/domain';
import { ApiError } from '../../apiError.js';
import { requireCaptain } from '../groups/groupAccess.js';
import { notifyUsers } from '../notifications/notify.js';
import { buildWriter, lockMatch, requireScoringLock } from './matchAccess.js';
import * as queries from './matchesQueries.js';

function requireLive(match) {
  if (match.status !== 'live') {
    throw new ApiError(409, 'match_finished', `match ${match.id} has status ${match.status}`);
  }
}

export async function handOverScoring(context, matchId, { membershipId, installationId }) {
  const { database, user } = context;
  const { match, game } = await lockMatch(context, matchId);
  requireLive(match);
  await requireScoringLock(context, match, buildWriter(game.actor, installationId));
  const scorer = await queries.findPlayer(database, game.groupId, membershipId);
  if (!scorer?.userId || scorer.isArchived) {
    throw new ApiError(
      422,
      'scorer_unavailable',
      `membership ${membershipId} is not an active member`,
    );
  }

  await queries.updateScorer(database, matchId, {
    scorerId: membershipId,
    scorerInstallationId: null,
  });
  if (scorer.userId === user.id) return;
  await notifyUsers(context, [scorer.userId], {
    type: 'scoring_handed_over',
    groupId: game.groupId,
    authorId: user.id,
    title: `${getFirstName(user.displayName)} handed you the scoring`,
    body: `${formatFixture(match)} · ${game.groupName}`,
    subject: { gameId: game.id, matchId },
  });
}

export async function takeOverScoring(context, matchId, { installationId }) {
  const { match, game } = await lockMatch(context, matchId);
  requireCaptain(game.actor);
  requireLive(match);
  await queries.updateScorer(context.database, matchId, {
    scorerId: game.actor.id,
    scorerInstallationId: installationId,
  });
}
