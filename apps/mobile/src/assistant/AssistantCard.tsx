import { useNavigation } from '@react-navigation/native';
import { Column, Icon, PressableCard, spacing, Text } from '@wardroom/design';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AssistantAvatar } from './AssistantAvatar';

/** The card that is pinned above the conversations. */
export function AssistantCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PressableCard onPress={() => navigation.navigate('Assistant')} style={styles.card}>
      <AssistantAvatar size={44} />
      <Column isFlexible>
        <Text variant="heading">{t('assistant.title')}</Text>
        <Text variant="caption" color="muted">
          {t('assistant.tagline')}
        </Text>
      </Column>
      <Icon glyph={Pin} size={16} color="muted" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
});
