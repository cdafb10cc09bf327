import { randomUUID } from 'node:crypto';
import { computeNextOccurrence, getIndiaFields } from '@toli/domain';
import { addDuration, DAY_MS, HOUR_MS } from '../../../clock.js';
import { createGame, finishGame } from '../../games/gamesService.js';
import { saveAttendance, setRsvp } from '../../games/rsvpService.js';
import { playSampleMatch } from './sampleMatches.js';
import { recordSamplePayments } from './samplePayments.js';

const WEEK_MS = 7 * DAY_MS;
// Longer than a month, so that a past game does not count toward the current month's quota.
const BOOKING_LEAD_MS = 5 * WEEK_MS;

/** Returns the first start of `slot` (`{ weekday, timeOfDay }`) after `now`, plus `weekOffset` weeks. */
export function getWeeklyStart(slot, now, weekOffset = 0) {
  const latestOccurrenceDate = getIndiaFields(addDuration(now, -DAY_MS)).date;
  const { startsAt } = computeNextOccurrence({ ...slot, latestOccurrenceDate }, now);
  return addDuration(startsAt, weekOffset * WEEK_MS);
}

/** Creates a game with replies in the order of `goingNames`. Returns `definition` with its `id`. */
export async function scheduleSampleGame(group, definition) {
  const {
    createdAt = addDuration(definition.startsAt, -BOOKING_LEAD_MS),
    goingNames,
    notGoingNames = [],
    sponsoredPaiseByName = {},
    ...fields
  } = definition;
  const id = randomUUID();
  const context = group.buildContext(createdAt);
  const sponsors = Object.entries(sponsoredPaiseByName).map(([name, amountPaise]) => ({
    membershipId: group.membershipIdsByName[name],
    mode: 'fixed',
    amountPaise,
  }));

  await createGame(context, group.id, { ...fields, id, sponsors });
  for (const name of [...goingNames, ...notGoingNames]) {
    await setRsvp(context, id, {
      membershipId: group.membershipIdsByName[name],
      response: goingNames.includes(name) ? 'going' : 'not_going',
    });
  }
  return { ...definition, id };
}

/** Plays `match` once for each of `matchSeeds`. A share that is not in `statusesByName` is paid. */
async function playSampleGame(group, { match, matchSeeds, statusesByName, ...definition }) {
  const game = await scheduleSampleGame(group, definition);
  const context = group.buildContext(game.startsAt);
  const attendeeIds = game.goingNames.map((name) => group.membershipIdsByName[name]);

  await saveAttendance(context, game.id, attendeeIds);
  for (const [index, seed] of matchSeeds.entries()) {
    const startsAt = addDuration(game.startsAt, index * HOUR_MS);
    await playSampleMatch(group, game, { ...match, seed, startsAt });
  }
  await finishGame(context, game.id);
  await recordSamplePayments(group, game, { statusesByName, defaultStatus: 'paid' });
  return game;
}

/**
 * Completes one game a week for each of `definitions`, which override `defaults`, and returns the
 * games. The last is at the latest start of `slot`.
 */
export async function playWeeklyGames(group, { slot, defaults, definitions }) {
  const games = [];
  for (const [index, definition] of definitions.entries()) {
    const startsAt = getWeeklyStart(slot, group.now, index - definitions.length);
    games.push(await playSampleGame(group, { ...defaults, ...definition, startsAt }));
  }
  return games;
}
