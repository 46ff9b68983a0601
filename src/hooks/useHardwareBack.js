import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import useStableCallback from './useStableCallback';

/** Gives Android's back button to `onBack` while the caller is mounted. */
const useHardwareBack = (onBack) => {
  const handleBackPress = useStableCallback(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [handleBackPress]);
};

export default useHardwareBack;
