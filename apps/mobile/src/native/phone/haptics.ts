import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticKind } from '../capabilities';

const FEEDBACK_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export function playHaptic(kind: HapticKind): void {
  trigger(FEEDBACK_TYPES[kind]);
}
