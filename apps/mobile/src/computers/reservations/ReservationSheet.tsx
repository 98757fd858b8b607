import { zodResolver } from '@hookform/resolvers/zod';
import { HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';
import {
  RESERVATION_NOTE_LENGTH,
  reservationInputSchema,
  type Computer,
  type Reservation,
  type ReservationInput,
} from '@wardroom/contracts/computers';
import { Column, Pill, PillRow, Text } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { useAccount } from '../../account/use-account';
import { formatRelativeTime } from '../../i18n/format-time';
import { FormSheet } from '../../shell/FormSheet';
import { FormTextField } from '../../shell/FormTextField';
import { useStoredForm } from '../../shell/use-stored-form';
import { useServerNow } from '../server-time';
import { useSubmitReservation, type ReservationPurpose } from './use-submit-reservation';

interface ReservationSheetProps {
  purpose: ReservationPurpose;
  computer: Computer;
  isOpen: boolean;
  onClose: () => void;
}

const DURATION_HOURS = [1, 2, 4, 8, 24];
const DEFAULT_DURATION_MINUTES = 120;

const formSchema = reservationInputSchema.required();
const storedFormSchema = z.object({ durationMinutes: z.number(), note: z.string() });

/** Submitting these unchanged keeps the note of `ownReservation`, and does not shorten it. */
function getInitialValues(ownReservation: Reservation | null, nowMs: number): ReservationInput {
  if (!ownReservation) return { durationMinutes: DEFAULT_DURATION_MINUTES, note: '' };
  // `nowMs` is up to a minute old.
  const remainingMs = Date.parse(ownReservation.endsAt) - nowMs - MINUTE_MS;
  const durationHours = DURATION_HOURS.find(hours => hours * HOUR_MS >= remainingMs) ?? 24;
  return { durationMinutes: durationHours * 60, note: ownReservation.note };
}

export function ReservationSheet({
  purpose,
  computer,
  isOpen,
  onClose,
}: ReservationSheetProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerNow(MINUTE_MS);
  const isHolder = useAccount().id === computer.reservation?.holder.id;
  const mutation = useSubmitReservation(purpose, computer.id);
  // A retry keeps the id, so a lost response creates no second reservation or request.
  const [id, setId] = useState(() => generateUuid());
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: getInitialValues(isHolder ? computer.reservation : null, nowMs),
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
  });
  useStoredForm(form, isOpen ? `${purpose}:${computer.id}` : null, storedFormSchema);
  const { control, handleSubmit } = form;
  const duration = useController({ control, name: 'durationMinutes' }).field;
  const submitForm = handleSubmit(input =>
    mutation.mutate({ ...input, id }, { onSuccess: finishForm }),
  );
  const title = t(`reservations.${purpose}.title`, { name: computer.name });

  function closeSheet(): void {
    setId(generateUuid());
    onClose();
  }

  function discardInput(): void {
    form.reset(undefined, { keepDirtyValues: false });
  }

  function finishForm(): void {
    discardInput();
    closeSheet();
  }

  return (
    <FormSheet
      isOpen={isOpen}
      label={title}
      submitLabel={t(`reservations.${purpose}.submit`)}
      mutation={mutation}
      onSubmit={() => void submitForm()}
      onCancel={discardInput}
      onClose={closeSheet}
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">{t(`reservations.${purpose}.message`)}</Text>
      </Column>
      <Column gap="sm">
        <Text variant="caption" weight="semibold" color="muted">
          {t(`reservations.${purpose}.duration`, {
            time: formatRelativeTime(nowMs + duration.value * MINUTE_MS, nowMs),
          })}
        </Text>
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
