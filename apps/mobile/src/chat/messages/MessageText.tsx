import { Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { RIGHT_TO_LEFT_CHARACTER } from '../../i18n/i18n';
import { useServices } from '../../services/context';
import { useShowError } from '../../shell/use-show-error';
import { splitMessageSegments } from '../../shell/link-segments';
import { MessageStatus, StatusSpacer, type MessageStatusProps } from './MessageStatus';
import { getTextAlignment } from '../../i18n/text-alignment';

interface MessageTextProps extends MessageStatusProps {
  message: MessageStatusProps['message'] & { body: string };
  /** A link takes the touch from the bubble, so it needs the bubble's handler. */
  onLongPress?: () => void;
}

/** A message's text with tappable links. Its status shares the last line when there is room. */
export function MessageText({ message, isOutgoing, onLongPress }: MessageTextProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices().capabilities;
  const showError = useShowError();
  const segments = splitMessageSegments(message.body, message.mentions).map(
    ({ text, url, isMention }, index) => {
      if (isMention)
        return (
          <Text
            key={index}
            variant="message"
            weight="semibold"
            color={isOutgoing ? 'white' : 'accent'}
          >
            {text}
          </Text>
        );
      return url ? (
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
      );
    },
  );
  // A right-to-left line ends on the left, so an inline status would cover its first words.
  const isStatusInline = !RIGHT_TO_LEFT_CHARACTER.test(message.body);
  return (
    <View>
      <Text
        variant="message"
        color={isOutgoing ? 'white' : 'text'}
        align={getTextAlignment(message.body)}
        accessibilityActions={
          onLongPress && [{ name: 'showActions', label: t('chat.actions.open') }]
        }
        onAccessibilityAction={onLongPress}
      >
        <NativeText>{segments}</NativeText>
        {isStatusInline && <StatusSpacer message={message} isOutgoing={isOutgoing} />}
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
