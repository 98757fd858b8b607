import type { AccessibilityProps } from 'react-native';

/** The props that offer a long press to screen readers as a named action. */
export function getLongPressActionProps(
  label: string,
  onLongPress: (() => void) | undefined,
): AccessibilityProps {
  if (!onLongPress) return {};
  return {
    accessibilityActions: [{ name: 'longpress', label }],
    onAccessibilityAction: onLongPress,
  };
}
