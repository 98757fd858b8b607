import { createThemedStyles, radius, useColors } from '@wardroom/design';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

interface QrCodeProps {
  text: string;
  label: string;
}

export const QR_CODE_SIZE = 216;
/** The margin that the QR standard requires, in modules. */
const QUIET_ZONE_SIZE = 4;

/** Black on white in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ text, label }: QrCodeProps): ReactElement {
  const styles = useStyles();
  const { size, data } = useMemo(() => encode(text, { ecc: 'M', border: QUIET_ZONE_SIZE }), [text]);
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.background}>
      <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join('')} fill={useColors().black} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: { borderRadius: radius.card, backgroundColor: colors.white },
}));
