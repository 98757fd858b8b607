import type { AiTask } from '@wardroom/contracts/assistant';
import { canChangeSettings, MESSAGE_MAX_LENGTH } from '@wardroom/contracts/chat';
import { countCharacters, isBlankText } from '@wardroom/contracts/common';
import {
  Chip,
  IconButton,
  spacing,
  Touchable,
  useShowToast,
  type MenuItem,
} from '@wardroom/design';
import Languages from 'lucide-react-native/icons/languages';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useCallback, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../account/use-account';
import type { ConversationDetails, LocalMessage } from '../../chat';
import { useAiProviderName } from '../use-assistant-status';
import { AiMenuButton } from './AiMenuButton';
import { AiTaskSheet } from './AiTaskSheet';

interface DraftEditor {
  getText: () => string;
  setText: (text: string) => void;
}

/** The contents of the conversation screen's slots. */
interface ConversationAi {
  headerButton: ReactNode;
  renderUnreadAction: (range: { firstMessage: LocalMessage }) => ReactNode;
  renderComposerAccessory: (draft: string) => ReactNode;
  getTranslateItem: (message: LocalMessage) => MenuItem | false;
  taskSheet: ReactNode;
}

export function useConversationAi(
  conversation: ConversationDetails,
  canWrite: boolean,
  composerRef: RefObject<DraftEditor | null>,
): ConversationAi {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const userId = useAccount().id;
  const hasModel = Boolean(useAiProviderName());
  const [task, setTask] = useState<AiTask | null>(null);
  const { id: conversationId, aiEnabledAt, sendPermission, expiryDays } = conversation;
  const isOn = aiEnabledAt !== null && sendPermission !== 'removed';
  const canTurnOn = hasModel && canWrite && !expiryDays && canChangeSettings(conversation, userId);

  function acceptDraft(text: string): void {
    const typedText = composerRef.current?.getText() ?? '';
    composerRef.current?.setText(text);
    setTask(null);
    if (isBlankText(typedText)) return;
    const onPress = (): void => composerRef.current?.setText(typedText);
    showToast(t('chatAi.draftReplaced'), 'success', { label: t('common.undo'), onPress });
  }

  return {
    headerButton: (isOn || canTurnOn) && (
      <AiMenuButton conversation={conversation} canWrite={canWrite} onStartTask={setTask} />
    ),
    renderUnreadAction: useCallback(
      ({ firstMessage }) => {
        const since = new Date(firstMessage.createdAtMs).toISOString();
        return (
          isOn && (
            <Touchable
              hitSlop={spacing.md}
              onPress={() => setTask({ kind: 'summarize', conversationId, since })}
            >
              <Chip
                tone="accentSecondary"
                icon={Sparkles}
                label={t('chatAi.tasks.summarize.action')}
              />
            </Touchable>
          )
        );
      },
      [isOn, conversationId, t],
    ),
    renderComposerAccessory: draft =>
      hasModel &&
      !isBlankText(draft) &&
      countCharacters(draft.trim()) <= MESSAGE_MAX_LENGTH && (
        <View style={styles.accessory}>
          <IconButton
            icon={WandSparkles}
            color="accentSecondary"
            label={t('chatAi.tasks.improve_draft.action')}
            onPress={() => setTask({ kind: 'improve_draft', draft })}
          />
        </View>
      ),
    getTranslateItem({ serverId: messageId, body, createdAtMs }) {
      if (!isOn || !messageId || body === '' || createdAtMs <= Date.parse(aiEnabledAt))
        return false;
      return {
        label: t('chatAi.tasks.translate.action'),
        icon: Languages,
        onPress: () => setTask({ kind: 'translate', conversationId, messageId }),
      };
    },
    taskSheet: (
      <AiTaskSheet
        task={task}
        canWrite={canWrite}
        onChangeTask={setTask}
        onAcceptDraft={acceptDraft}
      />
    ),
  };
}

// The button's touch area covers the gaps beside it, which leaves more width for the field.
const styles = StyleSheet.create({
  accessory: { marginHorizontal: -spacing.sm, marginVertical: -2 },
});
