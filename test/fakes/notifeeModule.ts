// Notifee's own Jest mock, with its real validators behind createTriggerNotification.
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import notifee from '@notifee/react-native/jest-mock';

export * from '@notifee/react-native/jest-mock';

export default {
  ...notifee,
  openAlarmPermissionSettings: jest.fn(),
  getPowerManagerInfo: jest.fn(async () => ({ activity: null })),
  getInitialNotification: jest.fn(async () => null),
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    validateNotification(notification);
    validateTrigger(trigger);
  }),
};
