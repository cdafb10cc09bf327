import { advanceSnapshot, createSnapshot, summarizeWrite } from '@toli/domain';
import { buildEvents, buildMatch } from '../../packages/domain/test/matchFactories';
import { buildGame } from './games';

/**
 * Returns the response of `GET /matches/match-1/events` after `entries`: Rohan against Arjun, by
 * default at badminton. Any phone of `scorerId` can score.
 */
export function buildMatchReply({
  sport = 'badminton',
  entries = [],
  scorerId = 'rohan',
  rulesJson,
  enteredLive = true,
  version = 1,
} = {}) {
  const fields = buildMatch({ sport, rulesJson, players: { A: ['rohan'], B: ['arjun'] } });
  const snapshot = advanceSnapshot(createSnapshot(fields), buildEvents(entries));
  const match = {
    ...fields,
    ...summarizeWrite(fields, snapshot, { membershipId: scorerId, installationId: null }),
    id: 'match-1',
    enteredLive,
    playerOfMatchId: null,
    hasLiveLink: false,
    createdAt: '2027-04-25T01:30:00.000Z',
  };
  return {
    game: buildGame({ sport, version, status: 'live', matches: [match] }),
    matchLog: { id: match.id, gameId: 'game-1', events: snapshot.log },
  };
}
