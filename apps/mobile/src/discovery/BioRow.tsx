import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  BIO_LENGTH,
  bioSchema,
  getBioEndpoint,
  setBioEndpoint,
  type Bio,
} from '@wardroom/contracts/discovery';
import { Column, ListRow, Text, useShowToast } from '@wardroom/design';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../services/context';
import { FormSheet } from '../shell/FormSheet';
import { FormTextField } from '../shell/FormTextField';
import { useStoredForm } from '../shell/use-stored-form';
import { formatCharacterCount } from './person/format-character-count';
import { discoveryQueryKeys } from './use-relationships';

const storedFormSchema = z.object({ bio: z.string() });

/** The user's own bio in Settings, with the sheet that edits it. */
export function BioRow(): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const showToast = useShowToast();
  const [isEditing, setIsEditing] = useState(false);
  const queryKey = discoveryQueryKeys.bio;
  const savedBio = useQuery({ queryKey, queryFn: () => api.request(getBioEndpoint) }).data?.bio;
  const mutation = useMutation({
    mutationFn: (body: Bio) => api.request(setBioEndpoint, { body }),
    onSuccess(_result, body) {
      queryClient.setQueryData(queryKey, body);
      setIsEditing(false);
      showToast(t('discovery.bio.saved'));
    },
  });
  const form = useForm({
    resolver: zodResolver(bioSchema),
    values: { bio: savedBio ?? '' },
    // A bio that loads late, or changes on another device, must not replace what is being typed.
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
  });
  useStoredForm(form, isEditing ? 'bio' : null, storedFormSchema);
  const characterCount = formatCharacterCount(form.watch('bio'), BIO_LENGTH);
  const resetForm = (values?: Bio): void => form.reset(values, { keepDirtyValues: false });
  const submitForm = form.handleSubmit(body =>
    mutation.mutate(body, { onSuccess: () => resetForm(body) }),
  );

  return (
    <>
      <ListRow
        icon={PenLine}
        tone="accent"
        title={t('discovery.bio.title')}
        subtitle={savedBio === '' ? t('discovery.bio.none') : savedBio}
        subtitleLineCount={2}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      <FormSheet
        isOpen={isEditing}
        label={t('discovery.bio.title')}
        submitLabel={t('common.save')}
        mutation={mutation}
        onSubmit={() => void submitForm()}
        onCancel={() => resetForm()}
        onClose={() => setIsEditing(false)}
      >
        <Column gap="xs">
          <Text role="heading" variant="title">
            {t('discovery.bio.title')}
          </Text>
          <Text color="muted">{t('discovery.bio.message')}</Text>
        </Column>
        <FormTextField
          control={form.control}
          name="bio"
          label={t('discovery.bio.label')}
          placeholder={t('discovery.bio.placeholder')}
          hint={characterCount}
          invalidMessage={t('discovery.tooLong', { characterCount })}
          autoFocus
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={() => void submitForm()}
        />
      </FormSheet>
    </>
  );
}
