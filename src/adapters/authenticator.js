import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

const authenticator = {
  /** isEnrolledAsync would ignore a phone that has only a passcode. */
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Resolves to 'success', 'cancelled' or 'failed'. */
  async authenticateUser(promptMessage) {
    const { success, error } = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
    });
    if (success) return 'success';
    return CANCELLATION_ERRORS.includes(error) ? 'cancelled' : 'failed';
  },
};

export default authenticator;
