import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from '../content/Icon';
import type { Tone } from '../theme/colors';
import { createThemedStyles, useColors } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

interface IllustrationProps {
  icon: IconGlyph;
  tone: Tone;
}

export function Illustration({ icon, tone }: IllustrationProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors[`${tone}Subtle`] }]}>
      <View style={styles.card}>
        <View style={styles.line} />
        <View style={[styles.line, styles.shortLine]} />
      </View>
      <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
        <Icon glyph={icon} size={26} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  disc: { width: 120, height: 120, borderRadius: radius.full },
  card: {
    position: 'absolute',
    top: 20,
    left: -14,
    width: 100,
    gap: 6,
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  line: { height: 6, borderRadius: radius.full, backgroundColor: colors.border },
  shortLine: { width: '60%' },
  badge: {
    position: 'absolute',
    top: 50,
    right: -8,
    width: 60,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.message,
  },
}));
