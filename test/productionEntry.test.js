import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry, AppState, NativeModules } from 'react-native';
import { NOW, toSydneyInstant } from './fakes/records';
import { pressControls, settleApp } from './support/app';
import { buildMatterTables, createPhone } from './support/phone';

// jest-expo mocks most native modules. The ones below have no mock there, or one that returns no data.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/SQLite',
  openDatabaseAsync: jest.fn(),
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const NOTIFICATION_MODULES = {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { getNotificationChannelAsync: async () => ({ importance: 6 }) },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ status: 'granted' }),
    requestPermissionsAsync: async () => ({ status: 'granted' }),
  },
  ExpoNotificationPresenter: { getPresentedNotificationsAsync: async () => [] },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [],
    scheduleNotificationAsync: jest.fn(async (id) => id),
  },
  ExpoNotificationsEmitter: {
    addListener() {},
    removeListeners() {},
    getLastNotificationResponse: () => null,
  },
  ExpoTopicSubscriptionModule: {},
};

let Root;

beforeAll(() => {
  const expoModulesCore = jest.requireMock('expo-modules-core');
  const { requireNativeModule } = expoModulesCore;
  expoModulesCore.requireNativeModule = (name) =>
    NOTIFICATION_MODULES[name] ?? requireNativeModule(name);
  Object.assign(NativeModules, {
    RNCDatePicker: {},
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  });
  AppState.currentState = 'active';

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  Root = registerComponent.mock.lastCall[1]();
});

beforeEach(async () => {
  jest.setSystemTime(NOW);
  await AsyncStorage.clear();
  openDatabaseAsync.mockResolvedValue(
    (await createPhone({ tables: buildMatterTables() })).connection,
  );
  render(<Root />);
  await settleApp();
  await pressControls('Continue');
});

test('index.js reaches Home with its real adapters', () => {
  expect(screen.getByRole('heading', { name: 'Matters' })).toBeOnTheScreen();
});

test('a stored hearing reaches the native scheduler as a dated trigger', () => {
  const [, , trigger] =
    NOTIFICATION_MODULES.ExpoNotificationScheduler.scheduleNotificationAsync.mock.lastCall;

  expect(trigger).toEqual({
    type: 'date',
    timestamp: toSydneyInstant('2027-04-13T09:00'),
    channelId: 'reminders',
  });
});
