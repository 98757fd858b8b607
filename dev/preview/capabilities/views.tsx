import { Button, Sheet, Text } from '@wardroom/design';
import type {
  DatePickerProps,
  PickerProps,
  TimePickerProps,
  VideoPlayerProps,
} from '@wardroom/mobile/src/native/views';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

interface InputPickerProps extends PickerProps {
  type: 'date' | 'time';
  defaultValue: string;
  max?: string;
}

function InputPicker({
  isOpen,
  title,
  confirmLabel,
  onConfirm,
  onClose,
  ...inputProps
}: InputPickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue(): void {
    onConfirm(inputRef.current?.value || inputProps.defaultValue);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={title}>
      <Text variant="title">{title}</Text>
      <input
        ref={inputRef}
        {...inputProps}
        aria-label={title}
        style={{
          padding: 14,
          border: '1px solid var(--border)',
          borderRadius: 12,
          background: 'none',
          font: '16px Inter-Regular',
        }}
      />
      <Button label={confirmLabel} onPress={confirmValue} />
    </Sheet>
  );
}

export function DatePicker({ date, maximumDate, ...pickerProps }: DatePickerProps): ReactElement {
  return <InputPicker {...pickerProps} type="date" defaultValue={date} max={maximumDate} />;
}

export function TimePicker({ time, ...pickerProps }: TimePickerProps): ReactElement {
  return <InputPicker {...pickerProps} type="time" defaultValue={time} />;
}

export function VideoPlayer({ uri, onError, style }: VideoPlayerProps): ReactElement {
  return (
    <View style={style}>
      <video
        src={uri}
        onError={onError}
        controls
        autoPlay
        style={{ width: '100%', height: '100%' }}
      />
    </View>
  );
}
