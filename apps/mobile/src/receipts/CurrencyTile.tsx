import { createThemedStyles, getTileFrame, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCurrencySymbol } from './format';

interface CurrencyTileProps {
  currency: string;
}

const TILE_SIZE = 40;

export function CurrencyTile({ currency }: CurrencyTileProps): ReactElement {
  const styles = useStyles();
  const symbol = getCurrencySymbol(currency);
  return (
    <View aria-hidden style={styles.tile}>
      <Text
        variant={symbol.length > 2 ? 'micro' : 'heading'}
        weight="semibold"
        color="muted"
        numberOfLines={1}
        allowFontScaling={false}
      >
        {symbol}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    ...getTileFrame(TILE_SIZE, 'square'),
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mutedSubtle,
  },
}));
