import { UNSENT_VERSION } from '../../sync/documentVersion';
import { useRefetchOnChange } from '../../sync/useRefetchOnChange';
import { useGetGameCountsQuery } from './groupsApi';

/** Returns `{ gameCount, gameCountsById }` for the games played in `group`, once it is loaded. */
export function useGameCounts(group) {
  const query = useGetGameCountsQuery(group.id, { skip: group.version === UNSENT_VERSION });
  useRefetchOnChange(query, ['game']);
  return query.currentData;
}
