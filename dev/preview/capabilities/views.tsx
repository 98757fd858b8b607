import { Button, Sheet, Text } from '@wardroom/design';
import type { DatePickerProps, VideoPlayerProps } from '@wardroom/mobile/src/native/views';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

export function DatePicker({
  isOpen,
  title,
  confirmLabel,
  date,
  maximumDate,
  onConfirm,
  onClose,
}: DatePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    onConfirm(inputRef.current?.value || date);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={title}>
      <Text variant="title">{title}</Text>
      <input
        ref={inputRef}
        type="date"
        aria-label={title}
        defaultValue={date}
        max={maximumDate}
        style={{
          padding: 14,
          border: '1px solid var(--border)',
          borderRadius: 12,
          background: 'none',
          font: '16px Inter-Regular',
        }}
      />
      <Button label={confirmLabel} onPress={confirmDate} />
    </Sheet>
  );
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
