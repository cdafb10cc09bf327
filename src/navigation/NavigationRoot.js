import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { SheetProvider } from '../components';
import { useTheme } from '../theme';

/** A themed navigation container with the sheet host. Its sheets close when it unmounts. */
export function NavigationRoot({ linking, onReady, children }) {
  const { colors, scheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={theme} linking={linking} onReady={onReady}>
      <SheetProvider>{children}</SheetProvider>
    </NavigationContainer>
  );
}
