import { useNavigation } from '@react-navigation/native';
import { AppBar, Button, EmptyState, Screen, ScreenBody, ScreenFooter } from '../../../components';

/** Says why a match cannot be opened or started. It takes EmptyState's props. */
export function UnavailableScreen(emptyStateProps) {
  const navigation = useNavigation();
  return (
    <Screen header={<AppBar />}>
      <ScreenBody>
        <EmptyState {...emptyStateProps} />
      </ScreenBody>
      <ScreenFooter>
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </Screen>
  );
}
