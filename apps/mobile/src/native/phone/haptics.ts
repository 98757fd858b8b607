import { trigger, type HapticFeedbackTypes } from 'react-native-haptic-feedback';
import type { HapticKind } from '../capabilities';

const FEEDBACK_TYPES: Record<HapticKind, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
};

export function playHaptic(kind: HapticKind): void {
  trigger(FEEDBACK_TYPES[kind]);
}
