import { createThemedStyles, radius, spacing, typography } from '@wardroom/design';
import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from '../../state/store';
import { Markdown } from '../markdown/Markdown';
import { useAssistantClient } from '../AssistantProvider';

const PULSE_DURATION_MS = 600;
/** One element for every render, so that `Markdown` can skip those that do not change its text. */
const CURSOR = <Cursor />;

/** The only subscriber to the reply's text, which streams only to the device that asked. */
export function StreamingReply({ clientId }: { clientId: string }): ReactElement {
  const { exchange, replyText } = useAssistantClient();
  const isOwnQuestion = useStore(exchange)?.question.clientId === clientId;
  const text = useStore(replyText);
  return <StreamingMarkdown text={isOwnQuestion ? text : ''} />;
}

export function StreamingMarkdown({ text: latestText }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // Tokens that arrive faster than the phone can parse and render them are shown together.
  const text = useDeferredValue(latestText);
  if (text.trim() !== '') return <Markdown text={text} trailing={CURSOR} />;
  return (
    <View accessible role="progressbar" aria-label={t('assistant.replying')} style={styles.line}>
      {CURSOR}
    </View>
  );
}

function Cursor(): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(withRepeat(withTiming(0.7, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View style={styles.cursor}>
      <Animated.View style={[styles.dot, pulse]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: { height: typography.message.lineHeight, justifyContent: 'center' },
  cursor: { width: 20, height: spacing.md, alignItems: 'center' },
  dot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.accentSecondary,
  },
}));
