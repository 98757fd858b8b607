import { zodResolver } from '@hookform/resolvers/zod';
import type { PublicProfile } from '@wardroom/contracts/common';
import { newChatRequestSchema, REQUEST_NOTE_LENGTH } from '@wardroom/contracts/discovery';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '../shell/FormSheet';
import { FormTextField } from '../shell/FormTextField';
import { useLastValue } from '../shell/use-last-value';
import { useStoredForm } from '../shell/use-stored-form';
import { formatCharacterCount } from './person/format-character-count';
import { PersonHeading } from './person/PersonHeading';
import { useSendRequest } from './requests/use-request-changes';

interface SendRequestSheetProps {
  profile: PublicProfile | null;
  /** From the person's contact link. */
  contactToken?: string;
  onClose: () => void;
}

interface RequestFormProps extends Omit<SendRequestSheetProps, 'profile'> {
  recipient: PublicProfile;
  isOpen: boolean;
}

const formSchema = newChatRequestSchema.pick({ note: true }).required();
const storedFormSchema = z.object({ note: z.string() });

/** Keeps an unsent note until the sheet is opened for another user. */
export function SendRequestSheet({
  profile,
  ...formProps
}: SendRequestSheetProps): ReactElement | null {
  const recipient = useLastValue(profile);
  if (!recipient) return null;
  return (
    <RequestForm
      key={recipient.id}
      recipient={recipient}
      isOpen={profile !== null}
      {...formProps}
    />
  );
}

function RequestForm({ recipient, contactToken, isOpen, onClose }: RequestFormProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useSendRequest(recipient, contactToken);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: '' },
    mode: 'onChange',
  });
  useStoredForm(form, isOpen ? `request:${recipient.id}` : null, storedFormSchema);
  const characterCount = formatCharacterCount(form.watch('note'), REQUEST_NOTE_LENGTH);
  const submitForm = form.handleSubmit(({ note }) => mutation.mutate(note, { onSuccess: onClose }));

  return (
    <FormSheet
      isOpen={isOpen}
      label={t('discovery.send.title')}
      submitLabel={t('discovery.send.title')}
      mutation={mutation}
      onSubmit={() => void submitForm()}
      onClose={onClose}
    >
      <PersonHeading profile={recipient} subtitle={t('discovery.send.message')} />
      <FormTextField
        control={form.control}
        name="note"
        label={t('discovery.send.note')}
        placeholder={t('discovery.send.placeholder')}
        hint={characterCount}
        invalidMessage={t('discovery.tooLong', { characterCount })}
        multiline
      />
    </FormSheet>
  );
}
