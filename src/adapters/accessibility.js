import { AccessibilityInfo, PixelRatio } from 'react-native';
import ObservableValue from '../utils/ObservableValue';

/** A view cannot take focus until the native accessibility tree reflects the last commit. */
const FOCUS_DELAY_MS = 150;

const createAccessibility = () => {
  const isMotionReduced = new ObservableValue(false);
  AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced.setValue);
  AccessibilityInfo.addEventListener('reduceMotionChanged', isMotionReduced.setValue);

  return {
    isMotionReduced,
    getFontScale: () => PixelRatio.getFontScale(),
    announceMessage: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    moveFocus(element) {
      setTimeout(() => {
        if (element.isConnected) AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
      }, FOCUS_DELAY_MS);
    },
  };
};

export default createAccessibility;
