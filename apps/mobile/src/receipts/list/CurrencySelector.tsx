import { findCurrency } from '@wardroom/contracts/receipts';
import {
  createThemedStyles,
  Icon,
  MAX_COMPACT_FONT_SCALE,
  MenuSheet,
  radius,
  spacing,
  Text,
  Touchable,
} from '@wardroom/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencyTile } from '../CurrencyTile';

interface CurrencySelectorProps {
  currencies: string[];
  currency: string;
  onSelect: (currency: string) => void;
}

export function CurrencySelector({
  currencies,
  currency,
  onSelect,
}: CurrencySelectorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('receipts.summary.currencyButton', { currency })}
        hitSlop={spacing.sm}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text
          variant="caption"
          weight="semibold"
          color="muted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {currency}
        </Text>
        <Icon glyph={ChevronDown} size={15} color="muted" />
      </Touchable>
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('receipts.summary.currencyTitle')}
        message={t('receipts.summary.currencyMessage')}
        items={currencies.map(code => ({
          leading: <CurrencyTile currency={code} />,
          label: code,
          description: findCurrency(code)?.name,
          isSelected: code === currency,
          onPress: () => onSelect(code),
        }))}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: 30,
    marginTop: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
