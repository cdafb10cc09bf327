import { useRefetchOnChange } from '../../sync/useRefetchOnChange';
import { useGetHomeQuery } from './homeApi';

/** For a screen: keeps the user's groups, upcoming games and dues fresh with one request. */
export function useHomeQuery() {
  const query = useGetHomeQuery();
  useRefetchOnChange(query, ['account', 'game', 'group', 'notification']);
  return query;
}
