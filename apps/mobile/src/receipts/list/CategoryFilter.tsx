import { RECEIPT_CATEGORIES } from '@wardroom/contracts/receipts';
import { Pill, PillRow } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReceiptFilter } from '../receipt-filter';

export function CategoryFilter(): ReactElement {
  const { t } = useTranslation();
  const [filter, updateFilter] = useReceiptFilter();
  return (
    <View role="radiogroup" aria-label={t('receipts.fields.category')}>
      <PillRow>
        {[null, ...RECEIPT_CATEGORIES].map(category => (
          <Pill
            key={category ?? 'all'}
            label={t(`receipts.categories.${category ?? 'all'}`)}
            isSelected={category === filter.category}
            onPress={() => updateFilter({ category })}
          />
        ))}
      </PillRow>
    </View>
  );
}
