import {
  Icon,
  type IconGlyph,
  Row,
  spacing,
  Text,
  TextButton,
  useIsLargeText,
} from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type NoticeAction = false | { label: string; onPress: () => void };

interface InlineNoticeProps {
  text: string;
  color?: 'muted' | 'danger';
  icon?: IconGlyph;
  align?: keyof typeof JUSTIFICATIONS;
  action?: NoticeAction;
  secondaryAction?: NoticeAction;
}

const JUSTIFICATIONS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

/** A line between messages. With large text it has no icon, and its action wraps below it. */
export function InlineNotice({
  text,
  color = 'muted',
  icon,
  align = 'left',
  action,
  secondaryAction,
}: InlineNoticeProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row
      gap="sm"
      justify={JUSTIFICATIONS[align]}
      style={[styles.notice, isLargeText && styles.wrap]}
    >
      <Text variant="caption" color={color} align={align} style={styles.text}>
        {/* Inline, so that it stays beside the first word when centred text wraps. */}
        {icon && !isLargeText && (
          <View style={styles.icon}>
            <Icon glyph={icon} size={14} color={color} />
          </View>
        )}
        {text}
      </Text>
      {action && (
        <Row gap="xl">
          {secondaryAction && <TextButton {...secondaryAction} />}
          <TextButton {...action} />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.sm, paddingVertical: 6 },
  wrap: { flexWrap: 'wrap' },
  text: { flexShrink: 1 },
  icon: { paddingRight: 6, transform: [{ translateY: 2 }] },
});
