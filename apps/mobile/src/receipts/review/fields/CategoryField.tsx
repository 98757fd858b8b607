import { RECEIPT_CATEGORIES, type ReceiptDetails } from '@wardroom/contracts/receipts';
import { Column, Pill, PillRow } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface CategoryFieldProps {
  control: Control<ReceiptDetails>;
}

export function CategoryField({ control }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, formState } = useController({ control, name: 'category' });
  // The stored or newly read category comes first, where it is visible without scrolling.
  const firstCategory = formState.defaultValues?.category ?? field.value;
  const categories = [...new Set([firstCategory, ...RECEIPT_CATEGORIES])];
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
