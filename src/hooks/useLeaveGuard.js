import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import useStableCallback from './useStableCallback';

/** While `hasUnsavedChanges()`, the screen is removed only if `confirmLeave()` resolves true. */
const useLeaveGuard = ({ hasUnsavedChanges, confirmLeave }) => {
  const navigation = useNavigation();

  const handleBeforeRemove = useStableCallback(async (event) => {
    if (!hasUnsavedChanges()) return;
    event.preventDefault();
    if (await confirmLeave()) navigation.dispatch(event.data.action);
  });

  useEffect(
    () => navigation.addListener('beforeRemove', handleBeforeRemove),
    [navigation, handleBeforeRemove],
  );
};

export default useLeaveGuard;
