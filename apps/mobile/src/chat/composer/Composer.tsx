import { MESSAGE_MAX_LENGTH } from '@wardroom/contracts/chat';
import { countCharacters, isBlankText, type PublicProfile } from '@wardroom/contracts/common';
import { Column, createThemedStyles, IconButton, Input, Row, spacing } from '@wardroom/design';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PickedAttachments } from '../../attachments/PickedAttachments';
import { useShowError } from '../../shell/use-show-error';
import { useChatEngine } from '../ChatProvider';
import { EMPTY_DRAFT, isEmptyDraft, type Draft, type DraftEdit } from '../draft';
import { editMessage } from '../engine/pending-changes';
import type { ConversationDetails } from '../local-conversation';
import type { LocalMessage } from '../local-message';
import { completeMention, suggestMembers } from '../mentions';
import { AttachButton } from './AttachButton';
import { CharacterCounter } from './CharacterCounter';
import { DraftQuote } from './DraftQuote';
import { MentionSuggestions } from './MentionSuggestions';
import { useDraft } from './use-draft';

export interface ComposerHandle {
  getText: () => string;
  setText: (text: string) => void;
  startReply: (message: LocalMessage) => void;
  startEdit: (message: LocalMessage) => void;
  /** Puts a draft before whatever the user has typed. */
  restoreDraft: (draft: Draft) => void;
}

interface ComposerProps {
  ref?: Ref<ComposerHandle>;
  /** Identifies the stored draft. It must not change while the composer is mounted. */
  draftKey: string;
  /** When the composer is disabled, it gives the reason. */
  placeholder: string;
  isDisabled?: boolean;
  /** Enables files, replies, edits and mentions. */
  conversation?: ConversationDetails;
  /** Drawn between the field and Send. */
  renderAccessory?: (text: string) => ReactNode;
  onType?: () => void;
  /** The draft returns to the composer when the result is false or a rejection. */
  onSend: (draft: Draft) => boolean | Promise<boolean>;
  /** While it is set, Stop replaces Send. */
  onStop?: () => void;
}

export function Composer({
  ref,
  draftKey,
  placeholder,
  isDisabled,
  conversation,
  renderAccessory,
  onType,
  onSend,
  onStop,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const engine = useChatEngine();
  const showError = useShowError();
  const inputRef = useRef<TextInput>(null);
  const [cursorIndex, setCursorIndex] = useState(Infinity);
  const { draft, updateDraft, addAttachments, removeAttachment, restoreDraft } = useDraft(draftKey);
  const { edit } = draft;
  const text = edit?.text ?? draft.text;
  const quotedId = edit?.serverId ?? draft.replyToId;
  const characterCount = countCharacters(text.trim());
  const isEmpty = edit ? isBlankText(text) && !edit.isCaption : isEmptyDraft(draft);
  const hasFiles = edit ? edit.isCaption : draft.attachments.length > 0;
  const suggestedMembers =
    conversation?.kind === 'group'
      ? suggestMembers(text, cursorIndex, conversation.members).filter(
          ({ id }) => id !== engine.userId,
        )
      : [];

  function setText(newText: string): void {
    updateDraft(edit ? { edit: { ...edit, text: newText } } : { text: newText });
  }

  function handleTextChange(newText: string): void {
    setText(newText);
    if (!edit && newText !== '') onType?.();
  }

  function mentionMember(member: PublicProfile): void {
    const newText = completeMention(text, cursorIndex, member);
    setCursorIndex(cursorIndex + newText.length - text.length);
    setText(newText);
  }

  useImperativeHandle(ref, () => ({
    getText: (): string => text,
    setText,
    restoreDraft,
    startReply({ serverId }): void {
      updateDraft({ replyToId: serverId ?? undefined, edit: undefined });
      inputRef.current?.focus();
    },
    startEdit({ localId, serverId, body, attachment }): void {
      if (!serverId) return;
      const isCaption = attachment !== null;
      updateDraft({ edit: { localId, serverId, initialText: body, text: body, isCaption } });
      inputRef.current?.focus();
    },
  }));

  async function sendDraft(): Promise<void> {
    // Cleared first, so that a second tap cannot send it twice.
    updateDraft({ ...EMPTY_DRAFT, replyToId: undefined });
    try {
      if (!(await onSend(draft))) restoreDraft(draft);
    } catch (error) {
      restoreDraft(draft);
      throw error;
    }
  }

  async function saveEdit({ localId, initialText }: DraftEdit): Promise<void> {
    // Saving the unchanged text would revert an edit made on another device in the meantime.
    if (text !== initialText)
      await editMessage(engine, { conversationId: draftKey, localId }, text);
    updateDraft({ edit: undefined });
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <Column gap="xs" style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>
        {suggestedMembers.length > 0 && (
          <MentionSuggestions members={suggestedMembers} onSelect={mentionMember} />
        )}
        {conversation && quotedId !== undefined && (
          <DraftQuote
            conversation={conversation}
            messageId={quotedId}
            kind={edit ? 'edit' : 'reply'}
            updateDraft={updateDraft}
          />
        )}
        {!edit && hasFiles && (
          <PickedAttachments attachments={draft.attachments} onRemove={removeAttachment} />
        )}
        <CharacterCounter count={characterCount} />
        <Row gap="sm" align="flex-end">
          {conversation && !edit && (
            <AttachButton pickedCount={draft.attachments.length} onPicked={addAttachments} />
          )}
          <Input
            ref={inputRef}
            multiline
            aria-label={t('chat.composer.placeholder')}
            placeholder={hasFiles ? t('chat.composer.captionPlaceholder') : placeholder}
            value={text}
            onChangeText={handleTextChange}
            onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
            readOnly={isDisabled}
            hitSlop={2}
            style={styles.input}
          />
          {renderAccessory?.(text)}
          {onStop ? (
            <IconButton
              icon={Square}
              variant="primary"
              label={t('chat.composer.stop')}
              onPress={onStop}
            />
          ) : (
            <IconButton
              icon={edit ? Check : ArrowUp}
              variant="primary"
              label={t(edit ? 'chat.composer.saveEdit' : 'chat.composer.send')}
              isDisabled={isDisabled || isEmpty || characterCount > MESSAGE_MAX_LENGTH}
              onPress={() => void (edit ? saveEdit(edit) : sendDraft()).catch(showError)}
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
