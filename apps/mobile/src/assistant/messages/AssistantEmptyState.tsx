import { EmptyState, Icon, PressableCard, spacing, Text } from '@wardroom/design';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShowError } from '../../shell/use-show-error';
import type { AskAssistant } from '../use-ask-assistant';
import type { Availability } from '../use-assistant-status';

interface AssistantEmptyStateProps {
  availability: Availability;
  onAsk: AskAssistant;
}

const SUGGESTIONS = [
  { name: 'draft', icon: PencilLine },
  { name: 'explain', icon: Lightbulb },
  { name: 'plan', icon: ListChecks },
] as const;

export function AssistantEmptyState({
  availability,
  onAsk,
}: AssistantEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const showError = useShowError();
  if (availability === 'unavailable') {
    return (
      <EmptyState
        icon={Unplug}
        tone="muted"
        title={t('assistant.unavailable.title')}
        message={t('assistant.unavailable.message')}
      />
    );
  }
  return (
    <EmptyState
      icon={Sparkles}
      tone="accentSecondary"
      title={t('assistant.empty.title')}
      message={t('assistant.empty.message')}
    >
      {availability === 'available' &&
        SUGGESTIONS.map(({ name, icon }) => {
          const question = t(`assistant.suggestions.${name}`);
          return (
            <PressableCard
              key={name}
              onPress={() => void onAsk(question).catch(showError)}
              style={styles.suggestion}
            >
              <Icon glyph={icon} size={18} color="accentSecondary" />
              <Text style={styles.question}>{question}</Text>
            </PressableCard>
          );
        })}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  question: { flex: 1 },
});
