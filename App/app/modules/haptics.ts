import { trigger } from 'react-native-haptic-feedback';

export function tapFeedback(): void {
  trigger('impactLight');
}

export function successFeedback(): void {
  trigger('notificationSuccess');
}
