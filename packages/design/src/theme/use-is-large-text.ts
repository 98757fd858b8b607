import { useWindowDimensions } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from './tokens';

/** Whether the system's text size needs the width that decorative icons would take. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
