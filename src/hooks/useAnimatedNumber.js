import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useAdapters } from '../contexts/DependenciesContext';

const DURATION_MS = 220;

/** Returns an Animated.Value that eases to `targetValue`, or jumps there under reduced motion. */
const useAnimatedNumber = (targetValue, initialValue = targetValue) => {
  const { accessibility } = useAdapters();
  const [animatedValue] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    const animation = Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: accessibility.isMotionReduced.getValue() ? 0 : DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [accessibility, animatedValue, targetValue]);

  return animatedValue;
};

export default useAnimatedNumber;
