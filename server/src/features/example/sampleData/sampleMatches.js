import { randomUUID } from 'node:crypto';
import { getFirstName, getMatchOutcome, rankCandidates, reduceMatch, TEAMS } from '@toli/domain';
import { setPlayerOfMatch } from '../../cards/cardsService.js';
import { appendEvents } from '../../matches/eventsService.js';
import { createMatch } from '../../matches/matchesService.js';
import { createRandom } from './random.js';
import { simulateMatch } from './simulation/simulateMatch.js';

function pickSides(names, sideSize, random) {
  const shuffledNames = random.shuffleItems(names);
  return { A: shuffledNames.slice(0, sideSize), B: shuffledNames.slice(sideSize, 2 * sideSize) };
}

function formatSideName(names) {
  return names.map(getFirstName).join(' and ');
}

/**
 * Plays a match between the attendees of `game` and returns it. The same `seed` gives the same
 * sides and scores. The match stays live if `maxDurationMs` ends it early.
 */
export async function playSampleMatch(group, game, definition) {
  const { seed, startsAt, maxDurationMs, sideSize, ...fields } = definition;
  const random = createRandom(seed);
  const { goingNames, sport } = game;
  const sides = pickSides(goingNames, sideSize ?? Math.ceil(goingNames.length / 2), random);
  const match = {
    id: randomUUID(),
    installationId: randomUUID(),
    sport,
    teamA: formatSideName(sides.A),
    teamB: formatSideName(sides.B),
    rulesJson: {},
    enteredLive: true,
    players: TEAMS.flatMap((team) =>
      sides[team].map((name) => ({ membershipId: group.membershipIdsByName[name], team })),
    ),
    ...fields,
  };
  const events = simulateMatch(match, random, { startsAt, maxDurationMs });

  const context = group.buildContext(startsAt);
  await createMatch(context, game.id, match);
  await appendEvents(context, match.id, { installationId: match.installationId, events });
  const state = reduceMatch(match, events);
  if (getMatchOutcome(state)) await setPlayerOfMatch(context, match.id, rankCandidates(state)[0]);
  return match;
}
