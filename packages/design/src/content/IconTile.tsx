import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme';
import { Icon, type IconGlyph } from './Icon';

export type TileShape = 'square' | 'circle';

interface IconTileProps {
  icon: IconGlyph;
  tone?: Tone;
  size?: number;
  shape?: TileShape;
}

export function getTileFrame(
  size: number,
  shape: TileShape,
): { width: number; height: number; borderRadius: number } {
  return { width: size, height: size, borderRadius: size * (shape === 'circle' ? 0.5 : 0.3) };
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 40,
  shape = 'square',
}: IconTileProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Subtle`];
  return (
    <View style={[styles.tile, getTileFrame(size, shape), { backgroundColor }]}>
      <Icon glyph={icon} color={tone} size={Math.max(16, Math.round(size * 0.48))} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
