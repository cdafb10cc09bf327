import { useNavigation } from '@react-navigation/native';
import { PendingScreen, UnavailableScreen } from '../../../components';

/** A group's screen that the user cannot use, with the reason and a way out. */
export function GroupUnavailableScreen({ title, message }) {
  const navigation = useNavigation();
  const exitAction = {
    label: 'See your groups',
    onPress: () => navigation.popTo('Tabs', { screen: 'Groups' }),
  };
  return (
    <UnavailableScreen
      icon="lock-outline"
      title={title}
      message={message}
      exitAction={exitAction}
    />
  );
}

/** A group's screen whose `query`, from useGroupQuery, has no group. */
export function GroupPendingScreen({ query }) {
  if (query.error?.code === 'not_found') {
    return (
      <GroupUnavailableScreen
        title="You’re not in this group"
        message="It was deleted, or you’re no longer a member. A captain can invite you by email."
      />
    );
  }
  return <PendingScreen errorTitle="Couldn’t load this group" query={query} />;
}
