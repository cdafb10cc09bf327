import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { ErrorBoundary, ToastProvider } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, useServices } from './services/ServicesContext';
import { createStore } from './store/createStore';
import { selectThemePreference } from './store/settingsSlice';
import { MotionProvider, ThemeProvider } from './theme';

function AppearanceProvider({ children }) {
  const { appearance } = useServices();
  const preference = useSelector(selectThemePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  // System dialogs, the keyboard and Android's navigation bar follow the native colour scheme.
  useEffect(() => {
    appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [appearance, preference]);

  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <MotionProvider>{children}</MotionProvider>
    </ThemeProvider>
  );
}

/** The entry point passes `services`. Any `children` render over the screens. */
export function App({ services, children }) {
  const [store] = useState(() => createStore(services));
  const [persistor] = useState(() => persistStore(store));

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <AppearanceProvider>
                <ToastProvider>
                  <ErrorBoundary>
                    <RootNavigator />
                    {children}
                  </ErrorBoundary>
                </ToastProvider>
              </AppearanceProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PersistGate>
      </Provider>
    </ServicesContext>
  );
}
