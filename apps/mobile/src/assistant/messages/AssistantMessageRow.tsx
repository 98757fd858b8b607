import { controlSize, Icon, Row, Touchable } from '@wardroom/design';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bubble, InlineStatus, MessageText, type LocalMessage } from '../../chat';
import { useServices } from '../../services/context';
import { useCopyText } from '../../shell/use-copy-text';
import { Markdown } from '../markdown/Markdown';
import { getPlainText } from '../markdown/plain-text';
import { useAssistantConversation } from '../use-assistant-conversation';
import { IncompleteNotice } from './ReplyNotice';
import { StreamingReply } from './StreamingReply';

interface AssistantMessageRowProps {
  message: LocalMessage;
  onSelectMessage: (message: LocalMessage) => void;
}

export function AssistantMessageRow({
  message,
  onSelectMessage,
}: AssistantMessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { capabilities } = useServices();
  const copyText = useCopyText();

  function selectMessage(): void {
    capabilities.playHaptic('impact');
    onSelectMessage(message);
  }

  if (message.senderId !== null) {
    return (
      <Bubble isOutgoing onLongPress={selectMessage}>
        <MessageText message={message} isOutgoing onLongPress={selectMessage} />
      </Bubble>
    );
  }
  if (message.state === 'pending') {
    return (
      <Bubble isOutgoing={false}>
        <StreamingReply />
      </Bubble>
    );
  }
  return (
    <>
      <Row align="flex-end">
        <Bubble isOutgoing={false} onLongPress={selectMessage}>
          <InlineStatus
            message={message}
            isOutgoing={false}
            renderText={spacer => <Markdown text={message.body} trailing={spacer} />}
          />
        </Bubble>
        <Touchable
          aria-label={t('assistant.copyReply')}
          onPress={() => copyText(getPlainText(message))}
          style={styles.copyButton}
        >
          <Icon glyph={Copy} size={16} color="muted" />
        </Touchable>
      </Row>
      <EarlierReplyNotice reply={message} />
    </>
  );
}

/** The list's footer has the notice of the last reply, with Retry. */
function EarlierReplyNotice({ reply }: { reply: LocalMessage }): ReactElement | null {
  const { localId, replyOutcome = 'completed' } = reply;
  const isLast = useAssistantConversation(({ lastMessage }) => lastMessage?.localId === localId);
  if (isLast || replyOutcome === 'completed') return null;
  return <IncompleteNotice outcome={replyOutcome} hasText />;
}

const styles = StyleSheet.create({
  copyButton: {
    width: controlSize.touchTarget,
    height: controlSize.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
