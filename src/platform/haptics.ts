import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from './services';

const FEEDBACK_TYPES = {
  tick: 'selection',
  success: 'notificationSuccess',
  alert: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  trigger: kind => trigger(FEEDBACK_TYPES[kind]),
};
