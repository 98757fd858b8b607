import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getIdentityTone } from '../theme/colors';
import { useColors } from '../theme/theme';
import { getTileFrame, type TileShape } from './IconTile';
import { Text } from './Text';

interface AvatarProps {
  /** Selects the tone. */
  id: string;
  name: string;
  imageUri?: string | null;
  size?: number;
  shape?: TileShape;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return (
    words
      .map(word => Array.from(word)[0])
      .join('')
      .toUpperCase() || '?'
  );
}

export function Avatar({
  id,
  name,
  imageUri,
  size = 40,
  shape = 'circle',
}: AvatarProps): ReactElement {
  const tone = getIdentityTone(id);
  const backgroundColor = useColors()[`${tone}Subtle`];
  return (
    <View aria-hidden style={[styles.avatar, getTileFrame(size, shape), { backgroundColor }]}>
      {imageUri ? (
        <Image source={{ uri: imageUri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          color={tone}
          weight="semibold"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
