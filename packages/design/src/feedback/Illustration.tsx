import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type IconGlyph } from '../content/Icon';
import { getFillColorName, type Tone } from '../theme/colors';
import { useColors } from '../theme/theme';
import { radius } from '../theme/tokens';
import { DRAWING_SIZE, DRAWINGS } from './drawings';

export type IllustrationName = keyof typeof DRAWINGS;

interface IllustrationProps {
  icon: IconGlyph;
  tone: Tone;
}

/** In hexadecimal. The border colour is too faint for a drawing in the dark theme. */
const LINE_ALPHA = '55';

/** Selects the drawing of every `EmptyState` below it. */
export const IllustrationContext = createContext<IllustrationName>('account');

/** The drawing shows the screen's subject, and the badge its state. */
export function Illustration({ icon, tone }: IllustrationProps): ReactElement {
  const colors = useColors();
  const tint = colors[getFillColorName(tone)];
  const Drawing = DRAWINGS[use(IllustrationContext)];
  return (
    <View aria-hidden>
      <Svg {...DRAWING_SIZE}>
        <Circle cx={88} cy={66} r={66} fill={colors[`${tone}Subtle`]} />
        <Drawing surface={colors.surface} line={colors.muted + LINE_ALPHA} tint={tint} />
      </Svg>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        <Icon glyph={icon} size={22} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: 10,
    bottom: 8,
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
