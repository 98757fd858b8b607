import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';
import { fontFamilies, MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, typography } from '../theme/tokens';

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

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the growth of all text below it, for content that does not scroll away. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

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
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? maxFontScale}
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
