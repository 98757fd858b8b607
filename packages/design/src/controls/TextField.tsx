import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { Field, type FieldLabels } from './Field';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends FieldLabels, InputProps {
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isFocused={isFocused}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { alignSelf: 'stretch', paddingHorizontal: 14, paddingVertical: spacing.md },
  multiline: { minHeight: 96, maxHeight: 168, textAlignVertical: 'top' },
});
