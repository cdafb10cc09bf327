import { yupResolver } from '@hookform/resolvers/yup';
import { computeNextOccurrence, getIndiaFields, listActiveMemberships } from '@toli/domain';
import moment from 'moment';
import { object } from 'yup';
import { buildTextField } from '../../utils/formFields';
import { buildCostDefaults, convertCostValues, costFieldSchemas } from '../payments/costForm';

const MAX_VENUE_LENGTH = 120;
const FIRST_GAME_HOUR = 7;

export const gameResolver = yupResolver(
  object({
    venue: buildTextField('Say where you’re playing.', MAX_VENUE_LENGTH),
    ...costFieldSchemas,
  }),
);

/** Returns the form's values for `game`. */
export function buildGameValues(game, group) {
  return {
    sport: game.sport,
    venue: game.venue,
    startsAt: game.startsAt,
    playerCap: game.playerCap,
    isRepeating: Boolean(game.series),
    shouldUpdateSeries: false,
    ...buildCostDefaults(game, group),
  };
}

function suggestFirstGame(group, now) {
  const startsAt = moment(now).add(1, 'day').hour(FIRST_GAME_HOUR).startOf('hour').toISOString();
  return { sport: group.sport, venue: '', startsAt, playerCap: null };
}

function suggestNextGame(lastGame, group, now) {
  const { sport, venue, playerCap, totalCostPaise } = lastGame;
  const { date, ...schedule } = getIndiaFields(lastGame.startsAt);
  const { startsAt } = computeNextOccurrence({ ...schedule, latestOccurrenceDate: date }, now);
  const activeIds = listActiveMemberships(group).map((membership) => membership.id);
  const sponsors = lastGame.sponsors.filter((sponsor) => activeIds.includes(sponsor.membershipId));
  return { sport, venue, startsAt, playerCap, totalCostPaise, sponsors };
}

/** Returns the values for a new game: those of `lastGame`, if any, on its next weekday. */
export function buildNewGameValues(lastGame, group, now) {
  const game = lastGame ? suggestNextGame(lastGame, group, now) : suggestFirstGame(group, now);
  return buildGameValues(game, group);
}

/** Returns the game's API fields from the form's validated `values`. */
export function convertGameValues(values) {
  const { sport, venue, startsAt, playerCap } = values;
  return { sport, venue, startsAt, playerCap, ...convertCostValues(values) };
}
