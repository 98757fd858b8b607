import { Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { RIGHT_TO_LEFT_CHARACTER } from '../../i18n/i18n';
import { getTextAlignment } from '../../i18n/text-alignment';
import { useServices } from '../../services/context';
import { splitMessageSegments } from '../../shell/link-segments';
import { getLongPressActionProps } from '../../shell/long-press-action';
import { useShowError } from '../../shell/use-show-error';
import { InlineStatus, MessageStatus, type MessageStatusProps } from './MessageStatus';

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
  const accentColor = isOutgoing ? 'white' : 'accent';
  const segments = splitMessageSegments(message.body, message.mentions).map(
    ({ text, url, isMention }, index) => {
      if (isMention)
        return (
          <Text key={index} variant="message" weight="semibold" color={accentColor}>
            {text}
          </Text>
        );
      if (!url) return text;
      return (
        <Text
          key={index}
          role="link"
          variant="message"
          color={accentColor}
          onPress={() => void links.openUrl(url).catch(showError)}
          onLongPress={onLongPress}
          style={styles.link}
        >
          {text}
        </Text>
      );
    },
  );
  const renderText = (spacer?: ReactElement): ReactElement => (
    <Text
      variant="message"
      color={isOutgoing ? 'white' : 'text'}
      align={getTextAlignment(message.body)}
      {...getLongPressActionProps(t('chat.actions.open'), onLongPress)}
    >
      <NativeText>{segments}</NativeText>
      {spacer}
    </Text>
  );
  if (!RIGHT_TO_LEFT_CHARACTER.test(message.body))
    return <InlineStatus message={message} isOutgoing={isOutgoing} renderText={renderText} />;
  // A right-to-left line ends on the left, so an inline status would cover its first words.
  return (
    <View>
      {renderText()}
      <MessageStatus message={message} isOutgoing={isOutgoing} />
    </View>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
