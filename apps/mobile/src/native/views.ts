import type { StyleProp, ViewStyle } from 'react-native';

export interface PickerProps {
  isOpen: boolean;
  title: string;
  confirmLabel: string;
  /** Called before `onClose` when the user confirms a value. */
  onConfirm: (value: string) => void;
  onClose: () => void;
}

/** Dates are calendar dates in the form `YYYY-MM-DD`. */
export interface DatePickerProps extends PickerProps {
  date: string;
  maximumDate: string;
}

/** Times are times of day in the form `HH:mm`. */
export interface TimePickerProps extends PickerProps {
  time: string;
}

export interface VideoPlayerProps {
  uri: string;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}
