import MockNativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { deleteTemporaryDirectories } from '../fakes/FakeFileSystem';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Recorded and checked after each test, because the app could catch a thrown error.
const violations = [];

for (const apiName of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
  global[apiName] = function rejectNetworkCall() {
    violations.push(`Network call through ${apiName}`);
    throw new Error(`${apiName} is not allowed`);
  };
}

/** React Native logs this when @react-navigation/stack first renders. */
const LIBRARY_DEPRECATION = 'InteractionManager has been deprecated';

for (const level of ['warn', 'error']) {
  console[level] = (...args) => {
    const message = args.join(' ');
    if (!message.startsWith(LIBRARY_DEPRECATION)) violations.push(`console.${level}: ${message}`);
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  // react-native-select-dropdown opens only after its button has been measured.
  MockNativeMethods.measure.mockImplementation((callback) => callback(0, 0, 200, 52, 0, 0));
});

afterEach(() => {
  jest.clearAllTimers();
  expect(violations.splice(0)).toEqual([]);
});

afterAll(deleteTemporaryDirectories);
