import {
  Column,
  MAX_COMPACT_FONT_SCALE,
  Row,
  spacing,
  Text,
  Touchable,
  type TouchableProps,
} from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

interface PreviewRowProps extends Omit<TouchableProps, 'style'> {
  leading: ReactElement;
  title: ReactNode;
  time: string;
  isUnread?: boolean;
  /** The second line. */
  children: ReactNode;
}

interface PreviewTextProps {
  lineCount: number;
  children: ReactNode;
}

export const ROW_AVATAR_SIZE = 52;
/** At the default text size. The time moves below a title that would be narrower. */
const MIN_TITLE_WIDTH = 90;

/** The layout of a conversation in Chats, and of a search result. */
export function PreviewRow({
  leading,
  title,
  time,
  isUnread,
  children,
  ...touchableProps
}: PreviewRowProps): ReactElement {
  const flexBasis = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {leading}
      <Column isFlexible>
        <Row style={styles.titleLine}>
          <Text variant="heading" numberOfLines={1} style={[styles.title, { flexBasis }]}>
            {title}
          </Text>
          <Text
            variant="caption"
            color={isUnread ? 'accent' : 'muted'}
            weight={isUnread ? 'semibold' : 'regular'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {time}
          </Text>
        </Row>
        <Row gap="xs" style={styles.secondLine}>
          {children}
        </Row>
      </Column>
    </Touchable>
  );
}

export function PreviewText({ lineCount, children }: PreviewTextProps): ReactElement {
  return (
    <Text color="muted" numberOfLines={lineCount} style={styles.preview}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  titleLine: { flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  preview: { flex: 1, marginRight: spacing.xs },
  secondLine: { paddingTop: 2 },
});
