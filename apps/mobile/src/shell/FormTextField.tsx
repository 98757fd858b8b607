import { TextField, type TextFieldProps } from '@wardroom/design';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shown when the contract's schema rejects the value. Without it, the resolver's message is shown. */
  invalidMessage?: string;
}

/** A `TextField` bound to react-hook-form. Pass a failure from the server as `error`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error ? (invalidMessage ?? fieldState.error.message) : error}
    />
  );
}
