import {
  createGame,
  finishGame,
  saveAttendance,
  setRsvp,
} from '../../server/test/factories/games.js';
import {
  createCoCaptain,
  createGroup,
  createGuest,
  createMember,
} from '../../server/test/factories/groups.js';
import { getStartTime } from './games.js';

const MEMBER_NAMES = [
  'Arjun Nair',
  'Imran Shaikh',
  'Karthik Iyer',
  'Harpreet Gill',
  'Nikhil Joshi',
  'Tejas Patil',
  'Farhan Qureshi',
  'Aditya Deshmukh',
  'Pranav Bhosale',
  'Sameer Khan',
  'Yash Agarwal',
  'Dhruv Mehta',
  'Venkatanarasimha Subramaniam Krishnamurthy',
];
const GUEST_NAMES = ['Omkar Jadhav', 'Joel D’Souza', 'Manish Yadav'];
const PAST_GAME_COUNT = 4;

/** Creates a group of 15 members and 3 guests, with four past games and a weekly game tomorrow. */
export async function createSampleGroup(server, plan = 'captain') {
  const { group, captain } = await createGroup(server, { owner: { plan } });
  const members = [captain, await createCoCaptain(server, captain, group)];
  for (const displayName of MEMBER_NAMES) {
    members.push(await createMember(server, group, { displayName }));
  }
  const playerIds = members.map((member) => member.membershipId);
  for (const guestName of GUEST_NAMES) playerIds.push(await createGuest(captain, group, guestName));

  for (let weekCount = 1; weekCount <= PAST_GAME_COUNT; weekCount += 1) {
    const game = await createGame(captain, group, {
      startsAt: getStartTime(1 - 7 * weekCount),
      totalCostPaise: 210000,
    });
    await saveAttendance(captain, game, playerIds.slice(0, 23 - 5 * weekCount));
    await finishGame(captain, game);
  }
  const nextGame = await createGame(captain, group, {
    startsAt: getStartTime(1),
    totalCostPaise: 210000,
    playerCap: 14,
    isRepeating: true,
  });
  for (const member of members.slice(0, 12)) await setRsvp(member, nextGame);
  return { group, captain, members };
}
