import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import ExpoScreenCapture from 'expo-screen-capture/build/ExpoScreenCapture';
import { Platform } from 'react-native';
import authenticator from '../../src/adapters/authenticator';
import screenCapture from '../../src/adapters/screenCapture';

jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  allowScreenCapture: jest.fn(),
  preventScreenCapture: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['nothing', 0, false],
  ['only a passcode', 1, true],
  ['biometrics', 3, true],
])('isEnrolled on a phone with %s (level %i) is %s', async (description, level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await authenticator.isEnrolled()).toBe(expected);
});

test('the prompt accepts the device passcode', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await authenticator.authenticateUser('Unlock');

  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

test.each([
  [{ success: true }, 'success'],
  [{ error: 'user_cancel' }, 'cancelled'],
  [{ error: 'lockout' }, 'failed'],
])('the result %j maps to %s', async (result, expected) => {
  authenticateAsync.mockResolvedValue(result);

  expect(await authenticator.authenticateUser('Unlock')).toBe(expected);
});

test('each request to block screen capture reaches Android', async () => {
  await screenCapture.setCaptureBlocked(true);
  await screenCapture.setCaptureBlocked(true);

  expect(ExpoScreenCapture.preventScreenCapture).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 2 : 0,
  );
});
