import { LINE_ITEM_MAX_COUNT, type ReceiptDetails } from '@wardroom/contracts/receipts';
import { ListGroup, spacing, Text, TextButton, Touchable } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LineItemRow } from '../../LineItemRow';
import { getIssueMessage } from '../issue-message';
import { LineItemSheet } from './LineItemSheet';

interface LineItemsFieldProps {
  control: Control<ReceiptDetails>;
}

const NO_INDEX = -1;

export function LineItemsField({ control }: LineItemsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fields: items, append, update, remove } = useFieldArray({ control, name: 'items' });
  const { errors } = useFormState({ control, name: 'items' });
  const currency = useWatch({ control, name: 'currency' });
  const [isAdding, setIsAdding] = useState(false);
  const [editedIndex, setEditedIndex] = useState(NO_INDEX);

  return (
    <>
      <ListGroup
        title={t('receipts.fields.items')}
        accessory={
          items.length < LINE_ITEM_MAX_COUNT && (
            <TextButton label={t('receipts.items.add')} onPress={() => setIsAdding(true)} />
          )
        }
      >
        {items.length === 0 && (
          <Text color="muted" style={styles.noItems}>
            {t('receipts.items.none')}
          </Text>
        )}
        {items.map((item, index) => {
          const error = getIssueMessage(errors.items?.[index]?.amount, item.amount, currency);
          return (
            <Touchable
              key={item.id}
              accessibilityHint={t('receipts.items.edit')}
              onPress={() => setEditedIndex(index)}
            >
              <LineItemRow item={item} currency={currency} />
              {error !== undefined && (
                <Text variant="caption" color="danger" role="alert" style={styles.error}>
                  {error}
                </Text>
              )}
            </Touchable>
          );
        })}
      </ListGroup>
      <LineItemSheet
        isOpen={isAdding}
        currency={currency}
        onClose={() => setIsAdding(false)}
        onSubmit={item => append(item, { shouldFocus: false })}
      />
      <LineItemSheet
        isOpen={editedIndex in items}
        currency={currency}
        item={items[editedIndex]}
        onClose={() => setEditedIndex(NO_INDEX)}
        onSubmit={item => update(editedIndex, item)}
        onRemove={() => remove(editedIndex)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  noItems: { paddingVertical: spacing.md },
  error: { marginTop: -spacing.sm, paddingBottom: spacing.md },
});
