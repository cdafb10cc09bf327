import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ExampleBannerProvider } from '../features/example/components/ExampleBannerProvider';
import { usePlanEffects } from '../features/plans/usePlanEffects';
import { useAccountEffects } from '../features/profile/useAccountEffects';
import { useServices } from '../services/ServicesContext';
import { STACK_SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// Not `presentation: 'modal'`: iOS cannot present the sheet host over a native modal.
const MODAL_OPTIONS = { animation: 'slide_from_bottom' };

function renderScreenLayout({ route, children }) {
  return (
    <ExampleBannerProvider groupId={route.params?.groupId} gameId={route.params?.gameId}>
      {children}
    </ExampleBannerProvider>
  );
}

export function MainNavigator() {
  const { ads } = useServices();
  useAccountEffects();
  usePlanEffects();

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_SCREENS.map(({ name, component, isModal }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={isModal ? MODAL_OPTIONS : undefined}
          />
        ))}
      </Stack.Navigator>
      {ads.Host && <ads.Host />}
    </>
  );
}
