import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = { light: 'impactLight', success: 'notificationSuccess' };

export const haptics = { trigger: kind => trigger(FEEDBACK_TYPES[kind]) };
