import { useNavigation } from '@react-navigation/native';
import { AppBar } from './AppBar';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen, ScreenBody, ScreenFooter } from './Screen';

/** Says why a screen cannot be used. The optional `exitAction` overrides its Button's props. */
export function UnavailableScreen({ exitAction, ...emptyStateProps }) {
  const navigation = useNavigation();
  return (
    <Screen header={<AppBar />}>
      <ScreenBody>
        <EmptyState {...emptyStateProps} />
      </ScreenBody>
      <ScreenFooter>
        <Button label="Go back" onPress={() => navigation.goBack()} {...exitAction} />
      </ScreenFooter>
    </Screen>
  );
}
