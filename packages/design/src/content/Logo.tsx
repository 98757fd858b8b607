import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { darkColors } from '../theme/colors';

interface LogoProps {
  size?: number;
}

/** The app icon. Its colours are the same in both themes. */
export function Logo({ size = 64 }: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={17} fill={darkColors.outgoingMessage} />
      <Path
        d="M32 11 50 17.5V31C50 42 42.5 50 32 54 21.5 50 14 42 14 31V17.5Z"
        fill={darkColors.accent}
      />
      <Path
        d="M22.5 25 27 39 32 28.5 37 39 41.5 25"
        fill="none"
        stroke={darkColors.onAccent}
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
