import type { ReceiptDetails } from '@wardroom/contracts/receipts';
import { SelectField } from '@wardroom/design';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/context';
import { getCalendarDate } from '../../../i18n/calendar-dates';
import { formatCalendarDate } from '../../format';
import { getIssueMessage } from '../issue-message';

interface DateFieldProps {
  control: Control<ReceiptDetails>;
}

export function DateField({ control }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clock, DatePicker } = useServices().capabilities;
  const { field, fieldState } = useController({ control, name: 'date' });
  const [isOpen, setIsOpen] = useState(false);
  const today = getCalendarDate(clock.now());
  return (
    <>
      <SelectField
        label={t('receipts.fields.date')}
        placeholder={t('receipts.review.choose')}
        icon={Calendar}
        value={field.value && formatCalendarDate(field.value, 'date')}
        error={getIssueMessage(fieldState.error)}
        onPress={() => setIsOpen(true)}
      />
      <DatePicker
        isOpen={isOpen}
        title={t('receipts.fields.date')}
        confirmLabel={t('common.done')}
        date={field.value || today}
        maximumDate={today}
        onConfirm={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
