import { controlSize, CountBadge, Icon, Text, Touchable } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabDefinition } from '../modules/app-module';

interface TabBarItemProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ tab, isSelected, onPress }: TabBarItemProps): ReactElement {
  const { t } = useTranslation();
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

const styles = StyleSheet.create({
  item: { flex: 1, minHeight: controlSize.height, alignItems: 'center', gap: 3, paddingTop: 9 },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: 5 },
});
