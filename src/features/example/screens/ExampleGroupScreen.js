import { PendingScreen } from '../../../components';
import { useRefetchOnChange } from '../../../sync/useRefetchOnChange';
import { GroupDetail } from '../../groups/screens/GroupDetailScreen';
import { ExampleBannerProvider } from '../components/ExampleBannerProvider';
import { useGetExampleGroupQuery } from '../exampleApi';

export function ExampleGroupScreen() {
  const query = useGetExampleGroupQuery();
  useRefetchOnChange(query, []);

  if (!query.data) {
    return (
      <PendingScreen title="Example group" errorTitle="Couldn’t load the example" query={query} />
    );
  }
  const { groupId } = query.data;
  return (
    <ExampleBannerProvider groupId={groupId}>
      <GroupDetail groupId={groupId} />
    </ExampleBannerProvider>
  );
}
