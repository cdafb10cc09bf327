import { buildImage } from '../../factories/cards.js';
import {
  buildBatch,
  buildMatchFields,
  buildPlayers,
  INSTALLATION_ID,
} from '../../factories/matches.js';
import { buildGoal } from '../../factories/sampleMatch.js';
import { ANY_USER, CAPTAIN_WRITE, MEMBER_READ, MEMBER_WRITE, SCORER_WRITE } from './outcomes.js';

export const MATCH_ROWS = {
  createMatch: {
    expected: CAPTAIN_WRITE,
    buildInput({ membershipId, guestId }) {
      const players = buildPlayers({ A: [membershipId], B: [guestId] });
      const rulesJson = { periodMinutes: 20 };
      return { body: buildMatchFields({ sport: 'football' }, { players, rulesJson }) };
    },
  },
  deleteMatch: { expected: CAPTAIN_WRITE },
  getMatchDefaults: { expected: MEMBER_READ, buildInput: () => ({ query: { sport: 'football' } }) },
  getMatchLog: { expected: MEMBER_READ },
  appendMatchEvents: {
    expected: SCORER_WRITE,
    buildInput: ({ membershipId, guestId }) => ({
      body: buildBatch({ events: [], lastSeq: 0 }, [
        buildGoal('A', membershipId),
        { type: 'player_added', payload: { membershipId: guestId, team: 'A' } },
      ]),
    }),
  },
  handOverScoring: {
    expected: SCORER_WRITE,
    buildInput: ({ membershipId }) => ({ body: { membershipId, installationId: INSTALLATION_ID } }),
  },
  takeOverScoring: {
    expected: CAPTAIN_WRITE,
    buildInput: () => ({ body: { installationId: INSTALLATION_ID } }),
  },
  createLiveLink: { expected: CAPTAIN_WRITE },
  revokeLiveLink: { expected: CAPTAIN_WRITE },

  setPlayerOfMatch: {
    expected: CAPTAIN_WRITE,
    buildInput: ({ finishedMatchId, membershipId }) => ({
      params: { matchId: finishedMatchId },
      body: { membershipId },
    }),
  },
  postMatch: {
    expected: MEMBER_WRITE,
    buildInput: ({ finishedMatchId }) => ({ params: { matchId: finishedMatchId }, body: {} }),
  },
  uploadMedia: {
    expected: MEMBER_WRITE,
    buildInput: async ({ finishedMatchId }) => ({
      query: { matchId: finishedMatchId },
      contentType: 'image/png',
      body: await buildImage().png().toBuffer(),
    }),
  },

  listHistory: { expected: ANY_USER },
  getPersonalStats: { expected: ANY_USER },
  getGroupStats: { expected: MEMBER_READ },
  getGroupAnalytics: { expected: MEMBER_READ },
};
