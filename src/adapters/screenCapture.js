import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const screenCapture = {
  /** Blanks Android's app switcher. On iOS the app draws its own cover when inactive. */
  async setCaptureBlocked(isBlocked) {
    if (Platform.OS !== 'android') return;
    await (isBlocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};

export default screenCapture;
