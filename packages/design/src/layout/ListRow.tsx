import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconGlyph } from '../content/Icon';
import { IconTile } from '../content/IconTile';
import { Text } from '../content/Text';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import type { ColorName, Tone } from '../theme/colors';
import { controlSize, spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/use-is-large-text';
import { Column, Row } from './Stack';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'style'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Without it, the subtitle is never truncated. */
  subtitleLineCount?: number;
  /** For a setting or a command: a small tile and a regular title. */
  icon?: IconGlyph;
  tone?: Tone;
  /** For a person or an object: its avatar and a semibold title. */
  leading?: ReactNode;
  trailing?: ReactNode;
  hasCheckmark?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
}

/** At the default text size. `trailing` moves below text that would be narrower. */
const MIN_TEXT_WIDTH = 100;

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  icon,
  tone = 'muted',
  leading,
  trailing,
  hasCheckmark,
  hasChevron,
  onPress,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText ? <IconTile icon={icon} tone={tone} size={30} /> : leading}
      <Row isFlexible style={styles.content}>
        <Column style={[styles.text, { flexBasis }]}>
          <Text
            variant={leading === undefined ? 'message' : 'heading'}
            color={titleColor}
            numberOfLines={leading && onPress && !isLargeText ? 2 : 4}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="muted" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          )}
        </Column>
        {trailing}
      </Row>
      {hasCheckmark && <Icon glyph={Check} color="accent" />}
      {hasChevron && <Icon glyph={ChevronRight} size={18} color="muted" />}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable {...touchableProps} onPress={() => onPress()} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: controlSize.height,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  content: { flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
});
