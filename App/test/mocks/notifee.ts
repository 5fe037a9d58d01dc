// The library's own mock, with state, and with the library's own argument checks.
import { notificationListeners, phone } from '../phone';

const shipped = jest.requireActual('@notifee/react-native/jest-mock');
const validator = name =>
  jest.requireActual(`@notifee/react-native/dist/validators/${name}`).default;
export const { AlarmType, AuthorizationStatus, EventType, TriggerType } =
  shipped;

const STATUS = {
  notAsked: AuthorizationStatus.NOT_DETERMINED,
  granted: AuthorizationStatus.AUTHORIZED,
  denied: AuthorizationStatus.DENIED,
};
const getNotificationSettings = async () => ({
  authorizationStatus: STATUS[phone.notificationPermission],
});

export default {
  ...shipped.default,
  getNotificationSettings,
  async requestPermission() {
    if (phone.notificationPermission === 'notAsked') {
      phone.notificationPermission = phone.notificationsAllowed
        ? 'granted'
        : 'denied';
    }
    return getNotificationSettings();
  },
  createChannel: async channel =>
    validator('validateAndroidChannel')(channel).id,
  cancelTriggerNotifications: async () => phone.scheduled.clear(),
  async createTriggerNotification(notification, trigger) {
    const { id, title, body, data } = validator('validateNotification')(
      notification,
    );
    const { timestamp } = validator('validateTrigger')(trigger);
    phone.scheduled.set(id, { title, body, data, at: new Date(timestamp) });
    return id;
  },
  getInitialNotification: jest.fn(async () => null),
  onForegroundEvent(observer) {
    notificationListeners.clear();
    notificationListeners.add(data =>
      observer({ type: EventType.PRESS, detail: { notification: { data } } }),
    );
  },
};
