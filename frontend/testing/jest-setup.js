// The native modules that jest-expo does not bring to life.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });
global.WebSocket = require('ws');

jest.mock('expo-crypto', () => ({
  ...require('./native-storage'),
  CryptoEncoding: {},
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash('sha256').update(text).digest('base64'),
}));
jest.mock('expo-file-system', () => require('./native-storage'));
jest.mock('expo-secure-store', () => require('./native-storage'));
jest.mock('expo-sqlite/kv-store', () => require('./native-storage'));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: {},
  default: { expoConfig: { scheme: 'metertracker', extra: { mapKeys: {} } } },
}));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-haptics', () => ({ notificationAsync: async () => {}, NotificationFeedbackType: {} }));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss() {} },
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(50),
  };
});

jest.mock('expo-location', () => require('./native-modules').location);
jest.mock('expo-linking', () => require('./native-modules').linking);
// As on iOS when the chosen app is cancelled, it never answers.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(() => new Promise(() => {})) }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
// As on Android when the user comes back by the app's icon.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(async () => ({ type: 'dismiss' })) }));

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  requestPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  dismissAllNotificationsAsync: async () => {},
}));

jest.mock('expo-camera', () => require('./native-modules').camera);
jest.mock('expo-image-manipulator', () => require('./native-modules').manipulator);
