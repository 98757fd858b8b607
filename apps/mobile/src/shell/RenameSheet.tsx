import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { createSingleLineSchema, type LengthRange } from '@wardroom/contracts/common';
import { Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';
import { useStoredForm } from './use-stored-form';

interface RenameSheetProps {
  isOpen: boolean;
  /** The id of the object that is renamed. */
  id: string;
  title: string;
  label: string;
  name: string;
  nameLength: LengthRange;
  mutation: UseMutationResult<void, Error, { name: string }>;
  onClose: () => void;
}

const storedFormSchema = z.object({ name: z.string() });

/** Only Cancel discards the typed name. It survives a tap on the backdrop. */
export function RenameSheet({
  isOpen,
  id,
  title,
  label,
  name,
  nameLength,
  mutation,
  onClose,
}: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(z.object({ name: createSingleLineSchema(nameLength) })),
    values: { name },
    // A rename on another device must not replace what is being typed.
    resetOptions: { keepDirtyValues: true },
  });
  useStoredForm(form, isOpen ? `name:${id}` : null, storedFormSchema);
  const submitForm = form.handleSubmit(fields => {
    if (mutation.isPending) return;
    mutation.mutate(fields, {
      onSuccess() {
        form.reset(fields, { keepDirtyValues: false });
        onClose();
      },
    });
  });

  return (
    <FormSheet
      isOpen={isOpen}
      label={title}
      submitLabel={t('common.save')}
      mutation={mutation}
      onSubmit={() => void submitForm()}
      onCancel={() => form.reset(undefined, { keepDirtyValues: false })}
      onClose={onClose}
    >
      <Text role="heading" variant="title">
        {title}
      </Text>
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        invalidMessage={t('common.invalidName', { ...nameLength })}
        autoFocus
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </FormSheet>
  );
}
