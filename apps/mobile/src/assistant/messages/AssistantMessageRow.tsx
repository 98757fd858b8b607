import { controlSize, Icon, Row, Touchable } from '@wardroom/design';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextBubble, type LocalMessage } from '../../chat';
import { useServices } from '../../services/context';
import { getLongPressActionProps } from '../../shell/long-press-action';
import { useCopyText } from '../../shell/use-copy-text';
import { Markdown } from '../markdown/Markdown';
import { getPlainText } from '../markdown/plain-text';
import { EarlierReplyNotice } from './ReplyNotice';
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

  if (message.senderId !== null)
    return <TextBubble message={message} onLongPress={selectMessage} />;
  if (message.state === 'pending')
    return (
      <TextBubble
        message={message}
        renderText={() => <StreamingReply clientId={message.clientId} />}
      />
    );
  return (
    <>
      <Row align="flex-end">
        <TextBubble
          message={message}
          renderText={spacer => <Markdown text={message.body} trailing={spacer} />}
          onLongPress={selectMessage}
        />
        <Touchable
          aria-label={t('assistant.copyReply')}
          onPress={() => copyText(getPlainText(message))}
          {...getLongPressActionProps(t('chat.actions.open'), selectMessage)}
          style={styles.copyButton}
        >
          <Icon glyph={Copy} size={16} color="muted" />
        </Touchable>
      </Row>
      <EarlierReplyNotice reply={message} />
    </>
  );
}

const styles = StyleSheet.create({
  copyButton: {
    width: controlSize.touchTarget,
    height: controlSize.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
