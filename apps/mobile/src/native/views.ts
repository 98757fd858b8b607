import type { StyleProp, ViewStyle } from 'react-native';

/** Dates are calendar dates in the form `YYYY-MM-DD`. */
export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  confirmLabel: string;
  date: string;
  maximumDate: string;
  /** Called before `onClose` when the user confirms a date. */
  onConfirm: (date: string) => void;
  onClose: () => void;
}

export interface VideoPlayerProps {
  uri: string;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}
