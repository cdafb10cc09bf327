import { compareTimes } from '@toli/domain';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectGamesById } from '../../sync/documentSelectors';
import { useGetMatchDefaultsQuery } from './matchesApi';

function findNewestMatch(matches) {
  return matches
    .filter(Boolean)
    .sort((a, b) => compareTimes(a.createdAt, b.createdAt))
    .at(-1);
}

/** Covers matches that the server has not received, and a phone that has never fetched defaults. */
function selectLastCachedMatch(state, { groupId, sport }) {
  const groupMatches = Object.values(selectGamesById(state))
    .filter((game) => game.groupId === groupId)
    .flatMap((game) => game.matches);
  return findNewestMatch(groupMatches.filter((match) => match.sport === sport));
}

/** Fetches and stores the defaults of the game's next match, so that the toss needs no signal. */
export function usePrefetchMatchDefaults({ groupId, sport }) {
  return useGetMatchDefaultsQuery({ groupId, sport });
}

/** Returns `{ lastLineup, lastRules, recordsById }` for the game's group and sport, without waiting. */
export function useMatchDefaults(game) {
  const { data } = usePrefetchMatchDefaults(game);
  const cachedMatch = useSelector((state) => selectLastCachedMatch(state, game));
  const lastMatch =
    game.matches.findLast((match) => match.sport === game.sport) ??
    findNewestMatch([data?.lastMatch, cachedMatch]);

  return useMemo(
    () => ({
      lastLineup: lastMatch
        ? { teamA: lastMatch.teamA, teamB: lastMatch.teamB, players: lastMatch.players }
        : null,
      lastRules: lastMatch?.rulesJson ?? null,
      recordsById: data?.recordsById ?? {},
    }),
    [lastMatch, data],
  );
}
