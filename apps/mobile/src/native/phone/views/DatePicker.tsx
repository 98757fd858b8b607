import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Button, Sheet, Text, useColors } from '@wardroom/design';
import { DateTime } from 'luxon';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DatePickerProps, PickerProps, TimePickerProps } from '../../views';

interface NativePickerProps extends PickerProps {
  mode: 'date' | 'time';
  value: string;
  maximumDate?: string;
}

/** The native pickers work in local time, and `new Date('2024-09-01')` is midnight in UTC. */
function parseValue(value: string): Date {
  return DateTime.fromISO(value).toJSDate();
}

function parseEndOfDay(date: string | undefined): Date | undefined {
  return date === undefined ? undefined : DateTime.fromISO(date).endOf('day').toJSDate();
}

/** The phone's own locale can have other digits. */
function formatValue(date: Date, mode: NativePickerProps['mode']): string {
  const format = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  return DateTime.fromJSDate(date).toFormat(format, { locale: 'en-US' });
}

function AndroidDialog({ mode, value, maximumDate, onConfirm, onClose }: NativePickerProps): null {
  const confirmValue = useEffectEvent((selectedDate: Date) => {
    onConfirm(formatValue(selectedDate, mode));
    onClose();
  });
  const closeDialog = useEffectEvent(onClose);

  // The library's component resets the selection whenever a callback prop changes.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(value),
      maximumDate: parseEndOfDay(maximumDate),
      onValueChange: (_event, selectedDate) => confirmValue(selectedDate),
      onDismiss: () => closeDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value, maximumDate]);

  return null;
}

function IosPicker({
  title,
  confirmLabel,
  mode,
  value,
  maximumDate,
  onConfirm,
  onClose,
}: NativePickerProps): ReactElement {
  const colors = useColors();
  const [selectedDate, setSelectedDate] = useState(() => parseValue(value));

  function confirmValue(): void {
    onConfirm(formatValue(selectedDate, mode));
    onClose();
  }

  return (
    <>
      <Text variant="title">{title}</Text>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        maximumDate={parseEndOfDay(maximumDate)}
        onValueChange={(_event, date) => setSelectedDate(date)}
        accentColor={colors.accent}
        style={styles.picker}
      />
      <Button label={confirmLabel} onPress={confirmValue} />
    </>
  );
}

function NativePicker(props: NativePickerProps): ReactElement | null {
  if (Platform.OS === 'android') return props.isOpen ? <AndroidDialog {...props} /> : null;
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} label={props.title}>
      <IosPicker {...props} />
    </Sheet>
  );
}

export function DatePicker({ date, ...pickerProps }: DatePickerProps): ReactElement {
  return <NativePicker {...pickerProps} mode="date" value={date} />;
}

/** The date is fixed, because a daylight-saving change can remove an hour from today. */
export function TimePicker({ time, ...pickerProps }: TimePickerProps): ReactElement {
  return <NativePicker {...pickerProps} mode="time" value={`2025-01-01T${time}`} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
