import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'scriptReader';

const keepAwake = {
  /** Returns the release function. Both calls reject on Android once the activity is destroyed. */
  acquireWakeLock() {
    activateKeepAwakeAsync(TAG).catch(() => {});
    return () => {
      deactivateKeepAwake(TAG).catch(() => {});
    };
  },
};

export default keepAwake;
