import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  controlSize,
  CountBadge,
  createThemedStyles,
  Icon,
  spacing,
  Text,
  Touchable,
} from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { appModules } from '../modules';
import type { TabDefinition } from '../modules/app-module';
import type { TabParams } from '../screens/routes';
import { provideIllustration } from './provide-illustration';

interface TabBarItemProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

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

function TabBarItem({ tab, isSelected, onPress }: TabBarItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // An item's tab never changes, so this hook is called on every render or on none.
  const badgeCount = tab.useBadgeCount?.() ?? 0;
  const title = t(`tabs.${tab.name}`);
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('common.tabWithBadge', { title, count: badgeCount }) : title}
      onPress={onPress}
      style={styles.item}
    >
      <Icon glyph={tab.icon} size={24} color={color} />
      <Text variant="micro" color={color} numberOfLines={1} allowFontScaling={false}>
        {title}
      </Text>
      <View style={styles.badge}>
        <CountBadge count={badgeCount} tone={tab.badgeTone} />
      </View>
    </Touchable>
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
  item: { flex: 1, minHeight: controlSize.height, alignItems: 'center', gap: 3, paddingTop: 9 },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: 5 },
}));
