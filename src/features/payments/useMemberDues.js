import { computeShares, isSplitEstimated, sumField } from '@toli/domain';
import { useSelector } from 'react-redux';
import { selectGamesById } from '../../sync/documentSelectors';
import { useNow } from '../../utils/useNow';
import { useGetMemberDuesQuery } from './paymentsApi';

/** Returns a player's `{ owedPaise, gameCount }`, from the cached games until the server answers. */
export function useMemberDues(groupId, membershipId) {
  const now = useNow();
  const gamesById = useSelector(selectGamesById);
  const query = useGetMemberDuesQuery({ groupId, membershipId });
  if (query.isSuccess && !query.isFetching) return query.data;

  const owedShares = Object.values(gamesById)
    .filter((game) => game.groupId === groupId && !isSplitEstimated(game, now))
    .flatMap(computeShares)
    .filter((share) => share.membershipId === membershipId && share.balancePaise > 0);
  return { owedPaise: sumField(owedShares, 'balancePaise'), gameCount: owedShares.length };
}
