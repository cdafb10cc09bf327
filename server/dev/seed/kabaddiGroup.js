import { playWeeklyGames } from '../../src/features/example/sampleData/sampleGames.js';
import { createSampleGroup } from '../../src/features/example/sampleData/sampleGroups.js';
import { updateGame } from '../../src/features/games/gamesService.js';
import { settleDifference } from '../../src/features/payments/paymentsService.js';

export const KABADDI_MEMBER_NAMES = [
  'Vikram Rathore',
  'Nikhil Joshi',
  'Tejas Patil',
  'Gaurav Shinde',
  'Harpreet Gill',
  'Mangesh Gaikwad',
  'Sandeep Hooda',
  'Balaji Murugan',
];
const GUEST_NAMES = ['Akash Kamble', 'Ravi Dahiya'];

const SLOT = { weekday: 2, timeOfDay: '18:30' };
const GAME = {
  sport: 'kabaddi',
  venue: 'Balewadi Sports Hall',
  totalCostPaise: 100_000,
  goingNames: [...KABADDI_MEMBER_NAMES, ...GUEST_NAMES],
};
const MATCH = {
  teamA: 'Maval Raiders',
  teamB: 'Mulshi Tigers',
  rulesJson: { periodMinutes: 10, playersPerSide: 5 },
};
const RAISED_COST_PAISE = 125_000;

/** Leaves each player, who has already paid, owing the difference. */
async function raiseGameCost(group, game) {
  const context = group.buildContext(group.now);
  const settlements = game.goingNames.slice(1).map((name) => ({
    membershipId: group.membershipIdsByName[name],
    settledPaise: RAISED_COST_PAISE / game.goingNames.length,
  }));
  await updateGame(context, game.id, { totalCostPaise: RAISED_COST_PAISE });
  await settleDifference(context, game.id, settlements);
}

export async function seedKabaddiGroup(context, usersByName) {
  const group = await createSampleGroup(context, usersByName, {
    name: 'Balewadi Kabaddi Club',
    sport: 'kabaddi',
    upiId: 'vikram.r@examplebank',
    memberNames: KABADDI_MEMBER_NAMES,
    guestNames: GUEST_NAMES,
  });
  const games = await playWeeklyGames(group, {
    slot: SLOT,
    defaults: { ...GAME, match: MATCH },
    definitions: [{ matchSeeds: [1] }, { matchSeeds: [2] }, { matchSeeds: [4] }],
  });
  await raiseGameCost(group, games.at(-1));
}
