import {
  DEFAULT_ANALYTICS_GAME_COUNT,
  findFeatureUpgrade,
  findPeriodUpgrade,
  getEffectivePlan,
  getLongestPeriod,
  STATS_PERIOD_DAYS,
} from '@toli/domain';
import { ApiError, createNotFoundError } from '../../apiError.js';
import { addDuration, DAY_MS } from '../../clock.js';
import { findGroupAnalytics } from './analyticsQueries.js';
import * as queries from './statsQueries.js';

/** Throws status 403 unless `requiredPlan` is null. */
function requireNoUpgrade(requiredPlan, resourceName) {
  if (!requiredPlan) return;
  const message = `${resourceName} requires plan ${requiredPlan}`;
  throw new ApiError(403, 'plan_required', message, { requiredPlan });
}

function requireGroupFeature({ user, now }, group, featureName) {
  const plan = getEffectivePlan(user, now);
  requireNoUpgrade(findFeatureUpgrade(plan, featureName, group), `feature ${featureName}`);
}

/** Returns null for all time. */
function getPeriodStart(period, now) {
  const dayCount = STATS_PERIOD_DAYS[period];
  return dayCount === Infinity ? null : addDuration(now, -dayCount * DAY_MS);
}

export async function getPersonalStats({ database, user, now }, requestedPeriod) {
  const plan = getEffectivePlan(user, now);
  const period = requestedPeriod ?? getLongestPeriod(plan);
  requireNoUpgrade(findPeriodUpgrade(plan, period), `period ${period}`);
  const stats = await queries.findPersonalStats(database, user.id, getPeriodStart(period, now));
  return { period, ...stats };
}

export async function getGroupStats(context, groupId, { period = 'all_time', sport }) {
  const { database, user, now } = context;
  const startTime = getPeriodStart(period, now);
  const group = await queries.findGroupSports(database, { groupId, userId: user.id, startTime });
  if (!group) throw createNotFoundError('groupId', groupId);
  requireGroupFeature(context, group, 'hasGroupStats');

  const filter = { groupId, startTime, sport: sport ?? group.sports[0]?.sport ?? group.sport };
  const players = await queries.listPlayerTotals(database, filter);
  return { sport: filter.sport, sports: group.sports, players };
}

export async function getGroupAnalytics(
  context,
  groupId,
  gameCount = DEFAULT_ANALYTICS_GAME_COUNT,
) {
  const { database, user, now } = context;
  const group = await findGroupAnalytics(database, { groupId, userId: user.id, now, gameCount });
  if (!group) throw createNotFoundError('groupId', groupId);
  requireGroupFeature(context, group, 'hasAnalytics');
  return { playedGames: group.playedGames };
}
