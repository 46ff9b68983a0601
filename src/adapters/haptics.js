import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const haptics = {
  playLightImpact() {
    // A phone without a haptic engine is not an error.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
  },
};

export default haptics;
