import { spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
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

/** A message's text with tappable links. Its status shares the last line when there is room. */
export function MessageText({ message, isOutgoing, onLongPress }: MessageTextProps): ReactElement {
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
  return (
    <View>
      <Text variant="message" color={isOutgoing ? 'white' : 'text'}>
        <NativeText>{segments}</NativeText>
        {/* Reserves the space that the status is drawn over. */}
        <View
          style={{ width: spacing.sm + estimateStatusWidth({ message, isOutgoing }), height: 1 }}
        />
      </Text>
      <View style={styles.status}>
        <MessageStatus message={message} isOutgoing={isOutgoing} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  status: { position: 'absolute', right: 0, bottom: 2 },
});
