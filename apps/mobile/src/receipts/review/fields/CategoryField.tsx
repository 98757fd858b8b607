import { RECEIPT_CATEGORIES, type ReceiptDetails } from '@wardroom/contracts/receipts';
import { Column, Pill, PillRow } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface CategoryFieldProps {
  control: Control<ReceiptDetails>;
}

export function CategoryField({ control }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'category' });
  // The initial category comes first, where it is visible without scrolling.
  const [categories] = useState(() => [...new Set([field.value, ...RECEIPT_CATEGORIES])]);
  return (
    <Column role="radiogroup" aria-label={t('receipts.fields.category')}>
      <PillRow>
        {categories.map(category => (
          <Pill
            key={category}
            label={t(`receipts.categories.${category}`)}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </PillRow>
    </Column>
  );
}
