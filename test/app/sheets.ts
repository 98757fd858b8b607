import { fireEvent, screen } from '@testing-library/react-native';

/** Closes the sheet named `label` without pressing one of its buttons. */
export function dismissSheet(label) {
  fireEvent(screen.getByLabelText(label), 'accessibilityEscape');
}
