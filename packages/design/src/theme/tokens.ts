export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = {
  field: 12,
  button: 14,
  card: 16,
  message: 18,
  sheet: 24,
  full: 999,
} as const;

export const controlSize = { touchTarget: 44, height: 50 } as const;

export const MIN_REGULAR_WINDOW_WIDTH = 360;

export const motionDurationMs = { fast: 120, normal: 200, slow: 320 } as const;

/** Inter's PostScript names. Each weight is a family, because Android selects a font by file name. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  message: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
} as const;

export const MAX_FONT_SCALE = 2;
/** For text that does not scroll away, or that shares its line with more important text. */
export const MAX_COMPACT_FONT_SCALE = 1.4;
