import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createThemedStyles, spacing } from '@wardroom/design';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { appModules } from '../modules';
import type { TabParams } from '../screens/routes';
import { provideIllustration } from './provide-illustration';
import { TabBarItem } from './TabBarItem';

const Tab = createBottomTabNavigator<TabParams>();
const tabs = appModules.flatMap(module => module.tab ?? []);

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={provideIllustration}
      tabBar={props => <TabBar {...props} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {tabs.map((tab, index) => (
        <TabBarItem
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
