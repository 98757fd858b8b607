import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';
import { fontFamilies, MAX_FONT_SCALE, typography } from '../theme/tokens';

type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fontFamilies;
  /** Defaults to left, because iOS would align a right-to-left name to the right of its row. */
  align?: 'left' | 'center' | 'right';
  /** Fixed-width digits, for numbers that change. */
  isTabular?: boolean;
}

/** Large styles grow less than body text, as they do in iOS and Android. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.6 };

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align = 'left',
  isTabular,
  'aria-live': ariaLive,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      // React Native maps `aria-live` for a View, but not for a Text.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
