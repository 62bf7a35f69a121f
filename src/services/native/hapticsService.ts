import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';

import type {HapticKind, HapticsService} from '../deviceServices';

const FEEDBACK_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
  tick: HapticFeedbackTypes.impactLight,
  pulse: HapticFeedbackTypes.impactHeavy,
  success: HapticFeedbackTypes.notificationSuccess,
};

export function createHapticsService(): HapticsService {
  return {triggerHaptic: kind => trigger(FEEDBACK_TYPES[kind])};
}
