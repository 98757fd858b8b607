import { findCurrency } from '@wardroom/contracts/receipts';
import { TextField, type TextFieldProps } from '@wardroom/design';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { getIssueMessage } from '../issue-message';

interface AmountFieldProps<Values extends FieldValues> extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'placeholder'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Another field whose error this one can cause or resolve. */
  dependentName?: FieldPath<Values>;
  currency?: string;
  /** Set it when the value may be negative or have three decimals, whatever the currency. */
  needsPunctuation?: boolean;
}

/**
 * iOS's decimal pad has no minus, and in some regions a comma in place of the point. Before three
 * decimals a comma is ambiguous.
 */
function getKeyboardType(currency: string, needsPunctuation: boolean): KeyboardTypeOptions {
  if (!needsPunctuation && findCurrency(currency)?.decimalCount !== 3) return 'decimal-pad';
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
}

export function AmountField<Values extends FieldValues>({
  control,
  name,
  dependentName,
  currency = '',
  needsPunctuation = false,
  ...labels
}: AmountFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  return (
    <TextField
      {...labels}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={getIssueMessage(fieldState.error, field.value, currency)}
      keyboardType={getKeyboardType(currency, needsPunctuation)}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
