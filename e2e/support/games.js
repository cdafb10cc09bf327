import { getFirstName, getIndiaFields, parseIndiaTime } from '@toli/domain';
import { DAY_MS } from '../../server/src/clock.js';
import { createGame, setRsvp } from '../../server/test/factories/games.js';
import { createGroup, createGuest, createMember } from '../../server/test/factories/groups.js';

const MEMBER_NAMES = [
  'Arjun Nair',
  'Karthik Iyer',
  'Aditya Deshmukh',
  'Farhan Qureshi',
  'Pranav Shinde',
  'Vikram Rathore',
  'Imran Shaikh',
  'Harpreet Gill',
  'Nikhil Joshi',
  'Sameer Rane',
  'Tejas Patil',
  'Gaurav Sawant',
  'Rahul Bhosale',
  'Siddharth Menon',
];
const GUEST_NAMES = ['Omkar Jadhav', 'Joel D’Souza', 'Manish Yadav'];
const GOING_NAMES =
  'Arjun Aditya Farhan Pranav Omkar Joel Imran Vikram Harpreet Nikhil Karthik'.split(' ');

/** Returns the ISO time of `timeOfDay` in Asia/Kolkata, `dayOffset` days from today. */
export function getStartTime(dayOffset, timeOfDay = '07:00') {
  const { date } = getIndiaFields(Date.now() + dayOffset * DAY_MS);
  return parseIndiaTime(date, timeOfDay).toISOString();
}

/** Creates 18 players. `members` (accounts) and `ids` (membership ids) are keyed by first name. */
export async function createSampleRoster(server) {
  const { group, captain } = await createGroup(server, { owner: { plan: 'club' } });
  const members = {};
  const ids = { Rohan: captain.membershipId };
  for (const displayName of MEMBER_NAMES) {
    const firstName = getFirstName(displayName);
    members[firstName] = await createMember(server, group, { displayName });
    ids[firstName] = members[firstName].membershipId;
  }
  for (const name of GUEST_NAMES) ids[getFirstName(name)] = await createGuest(captain, group, name);
  return { group, captain, members, ids };
}

/** Replies as the captain for each of `firstNames`, in that order. */
export async function setReplies({ captain, ids }, game, response, firstNames) {
  for (const firstName of firstNames) await setRsvp(captain, game, response, ids[firstName]);
}

/** Creates tomorrow's sponsored game for 14, with 11 going. The captain has not replied. */
export async function createSampleGame(sampleRoster, overrides) {
  const { group, captain, ids } = sampleRoster;
  const game = await createGame(captain, group, {
    startsAt: getStartTime(1),
    playerCap: 14,
    totalCostPaise: 240000,
    sponsors: [{ membershipId: ids.Vikram, mode: 'fixed', amountPaise: 40000 }],
    ...overrides,
  });
  await setReplies(sampleRoster, game, 'going', GOING_NAMES);
  await setReplies(sampleRoster, game, 'not_going', ['Sameer', 'Tejas']);
  return game;
}
