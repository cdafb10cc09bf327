import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Icon, Indicator, Row, Text, Touchable } from '../components';
import { createStyles, sizes } from '../theme';
import { TAB_SCREENS } from './screens';

const Tab = createBottomTabNavigator();

function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <Row role="tablist" gap="none" style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {TAB_SCREENS.map(({ name, icon }, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'accentText' : 'textSubtle';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
            <Indicator isActive={isActive} width={18} />
            <Text variant="label" weight={isActive ? 600 : 500} color={color}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_SCREENS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = createStyles((colors) => ({
  tabBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, minHeight: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 1 },
}));
