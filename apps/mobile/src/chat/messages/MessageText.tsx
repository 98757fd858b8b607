import { spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import { useShowError } from '../../shell/use-show-error';
import { splitLinkSegments } from './link-segments';
import { estimateStatusWidth, MessageStatus, type MessageStatusProps } from './MessageStatus';

interface MessageTextProps extends MessageStatusProps {
  message: MessageStatusProps['message'] & { body: string };
  /** A link takes the touch from the bubble, so it needs the bubble's handler. */
  onLongPress?: () => void;
}

/** Hebrew to Arabic. Such a line ends on the left, so the status would cover its first words. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff]/;

/** A message's text with tappable links. Its status shares the last line when there is room. */
export function MessageText({ message, isOutgoing, onLongPress }: MessageTextProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices().capabilities;
  const showError = useShowError();
  const segments = splitLinkSegments(message.body).map(({ text, url }, index) =>
    url ? (
      <Text
        key={index}
        role="link"
        variant="message"
        color={isOutgoing ? 'white' : 'accent'}
        onPress={() => void links.openUrl(url).catch(showError)}
        onLongPress={onLongPress}
        style={styles.link}
      >
        {text}
      </Text>
    ) : (
      text
    ),
  );
  const isStatusInline = !RIGHT_TO_LEFT_CHARACTER.test(message.body);
  const statusWidth = spacing.sm + estimateStatusWidth({ message, isOutgoing });
  return (
    <View>
      <Text
        variant="message"
        color={isOutgoing ? 'white' : 'text'}
        accessibilityActions={
          onLongPress && [{ name: 'showActions', label: t('chat.actions.open') }]
        }
        onAccessibilityAction={onLongPress}
      >
        <NativeText>{segments}</NativeText>
        {/* Reserves the space that the status is drawn over. */}
        {isStatusInline && <View style={{ width: statusWidth, height: 1 }} />}
      </Text>
      <View style={isStatusInline && styles.inlineStatus}>
        <MessageStatus message={message} isOutgoing={isOutgoing} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  inlineStatus: { position: 'absolute', right: 0, bottom: 2 },
});
