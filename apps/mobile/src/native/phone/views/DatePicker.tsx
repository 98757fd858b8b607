import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Button, Sheet, Text, useColors } from '@wardroom/design';
import { DateTime } from 'luxon';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DatePickerProps } from '../../views';

/** The native pickers work in local time, and `new Date('2024-09-01')` is midnight in UTC. */
function parseCalendarDate(date: string): Date {
  return DateTime.fromISO(date).toJSDate();
}

function parseEndOfDay(date: string): Date {
  return DateTime.fromISO(date).endOf('day').toJSDate();
}

/** The phone's own locale can have other digits. */
function formatCalendarDate(date: Date): string {
  return DateTime.fromJSDate(date).toFormat('yyyy-MM-dd', { locale: 'en-US' });
}

function AndroidDialog({ date, maximumDate, onConfirm, onClose }: DatePickerProps): null {
  const confirmDate = useEffectEvent((selectedDate: Date) => {
    onConfirm(formatCalendarDate(selectedDate));
    onClose();
  });
  const closeDialog = useEffectEvent(onClose);

  // The library's component resets the selection whenever a callback prop changes.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(date),
      maximumDate: parseEndOfDay(maximumDate),
      onValueChange: (_event, selectedDate) => confirmDate(selectedDate),
      onDismiss: () => closeDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [date, maximumDate]);

  return null;
}

function IosCalendar({
  title,
  confirmLabel,
  date,
  maximumDate,
  onConfirm,
  onClose,
}: DatePickerProps): ReactElement {
  const colors = useColors();
  const [selectedDate, setSelectedDate] = useState(date);

  function confirmDate(): void {
    onConfirm(selectedDate);
    onClose();
  }

  return (
    <>
      <Text variant="title">{title}</Text>
      <DateTimePicker
        mode="date"
        display="inline"
        value={parseCalendarDate(selectedDate)}
        maximumDate={parseEndOfDay(maximumDate)}
        onValueChange={(_event, value) => setSelectedDate(formatCalendarDate(value))}
        accentColor={colors.accent}
        style={styles.calendar}
      />
      <Button label={confirmLabel} onPress={confirmDate} />
    </>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement | null {
  if (Platform.OS === 'android') return props.isOpen ? <AndroidDialog {...props} /> : null;
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} label={props.title}>
      <IosCalendar {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
