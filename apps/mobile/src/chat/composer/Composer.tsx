import { MESSAGE_MAX_LENGTH } from '@wardroom/contracts/chat';
import { countCharacters } from '@wardroom/contracts/common';
import { Column, createThemedStyles, IconButton, Input, Row, spacing } from '@wardroom/design';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { deleteLocalAttachment } from '../../attachments/attachment-cache';
import type { LocalAttachment } from '../../database/stored-attachment';
import { useServices } from '../../services/context';
import { useShowError } from '../../shell/use-show-error';
import { EMPTY_DRAFT, isEmptyDraft, type Draft } from '../draft';
import { AttachButton } from './AttachButton';
import { CharacterCounter } from './CharacterCounter';
import { PickedAttachments } from '../../attachments/PickedAttachments';
import { StopButton } from './StopButton';
import { useDraft } from './use-draft';

interface ComposerProps {
  /** Identifies the stored draft. It must not change while the composer is mounted. */
  draftKey: string;
  /** When the composer is disabled, it gives the reason. */
  placeholder: string;
  isDisabled?: boolean;
  canAttach?: boolean;
  /** The draft returns to the composer when the result is false or a rejection. */
  onSend: (draft: Draft) => boolean | Promise<boolean>;
  /** While it is set, Stop replaces Send. */
  onStop?: () => void;
}

export function Composer({
  draftKey,
  placeholder,
  isDisabled,
  canAttach,
  onSend,
  onStop,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const showError = useShowError();
  const { draft, updateDraft, addAttachments, restoreDraft } = useDraft(draftKey);
  const characterCount = countCharacters(draft.text.trim());

  async function sendDraft(): Promise<void> {
    // Cleared first, so that a second tap cannot send it twice.
    updateDraft(EMPTY_DRAFT);
    try {
      if (!(await onSend(draft))) restoreDraft(draft);
    } catch (error) {
      restoreDraft(draft);
      showError(error);
    }
  }

  function removeAttachment(attachment: LocalAttachment): void {
    deleteLocalAttachment(services, attachment).catch(services.capabilities.reportError);
    updateDraft({ attachments: draft.attachments.filter(other => other !== attachment) });
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <Column gap="xs" style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>
        <PickedAttachments attachments={draft.attachments} onRemove={removeAttachment} />
        <CharacterCounter count={characterCount} />
        <Row gap="sm" align="flex-end">
          {canAttach && (
            <AttachButton pickedCount={draft.attachments.length} onPicked={addAttachments} />
          )}
          <Input
            multiline
            aria-label={t('chat.composer.placeholder')}
            placeholder={
              draft.attachments.length > 0 ? t('chat.composer.captionPlaceholder') : placeholder
            }
            value={draft.text}
            onChangeText={text => updateDraft({ text })}
            readOnly={isDisabled}
            hitSlop={2}
            style={styles.input}
          />
          {onStop ? (
            <StopButton onPress={onStop} />
          ) : (
            <IconButton
              icon={ArrowUp}
              variant="primary"
              label={t('chat.composer.send')}
              isDisabled={isDisabled || isEmptyDraft(draft) || characterCount > MESSAGE_MAX_LENGTH}
              onPress={() => void sendDraft()}
            />
          )}
        </Row>
      </Column>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  // A multiline input grows with its text between these heights, and then scrolls.
  input: {
    minHeight: 40,
    maxHeight: 132,
    paddingHorizontal: 14,
    paddingTop: 9,
    paddingBottom: 9,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
