import { zodResolver } from '@hookform/resolvers/zod';
import { MINUTE_MS } from '@wardroom/contracts/common';
import {
  RESERVATION_NOTE_LENGTH,
  reservationInputSchema,
  type Computer,
} from '@wardroom/contracts/computers';
import { Column, FieldLabel, Pill, PillRow, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatRelativeTime } from '../../i18n/format-time';
import { FormSheet } from '../../shell/FormSheet';
import { FormTextField } from '../../shell/FormTextField';
import { useServerNow } from '../server-time';
import { useSubmitReservation, type ReservationPurpose } from './use-reservations';

interface ReservationSheetProps {
  purpose: ReservationPurpose;
  computer: Computer;
  initialNote?: string;
  isOpen: boolean;
  onClose: () => void;
}

const DURATION_HOURS = [1, 2, 4, 8, 24];
const DEFAULT_DURATION_MINUTES = 120;

const formSchema = reservationInputSchema.required();

export function ReservationSheet({
  purpose,
  computer,
  initialNote = '',
  isOpen,
  onClose,
}: ReservationSheetProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerNow(MINUTE_MS);
  const mutation = useSubmitReservation(purpose, computer.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { durationMinutes: DEFAULT_DURATION_MINUTES, note: initialNote },
    mode: 'onChange',
  });
  const duration = useController({ control, name: 'durationMinutes' }).field;
  const submitForm = handleSubmit(input => mutation.mutate(input, { onSuccess: onClose }));
  const title = t(`reservations.${purpose}.title`, { name: computer.name });

  return (
    <FormSheet
      isOpen={isOpen}
      label={title}
      submitLabel={t(`reservations.${purpose}.submit`)}
      mutation={mutation}
      onSubmit={() => void submitForm()}
      onClose={onClose}
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">{t(`reservations.${purpose}.message`)}</Text>
      </Column>
      <Column gap="sm">
        <FieldLabel
          label={t(`reservations.${purpose}.duration`, {
            time: formatRelativeTime(nowMs + duration.value * MINUTE_MS, nowMs),
          })}
        />
        <PillRow canWrap>
          {DURATION_HOURS.map(hours => (
            <Pill
              key={hours}
              label={t('computers.units.shortHours', { hours })}
              isSelected={duration.value === hours * 60}
              onPress={() => duration.onChange(hours * 60)}
            />
          ))}
        </PillRow>
      </Column>
      <FormTextField
        control={control}
        name="note"
        label={t('reservations.note')}
        placeholder={t('reservations.notePlaceholder')}
        invalidMessage={t('reservations.noteTooLong', RESERVATION_NOTE_LENGTH)}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
