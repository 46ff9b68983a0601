import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const screenCapture = {
  /** Blanks Android's app switcher. On iOS the app draws its own cover when inactive. */
  async setCaptureBlocked(isBlocked) {
    if (Platform.OS !== 'android') return;
    // The library skips a repeated prevent call, but a recreated activity has lost its flag.
    await allowScreenCaptureAsync();
    if (isBlocked) await preventScreenCaptureAsync();
  },
};

export default screenCapture;
