import { createContext, useContext, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Layer from '../components/Layer';
import LockCover from '../components/LockCover';
import useObservableValue from '../hooks/useObservableValue';
import { useSetting } from '../hooks/useSettings';
import { useAdapters, useServices } from './DependenciesContext';

const AppLockContext = createContext(false);

/** Covers `children` while locked or in the app switcher. They stay mounted, so forms survive. */
export const AppLockProvider = ({ children }) => {
  const { appState, screenCapture } = useAdapters();
  const { appLockService, logService } = useServices();
  const isLockEnabled = useSetting('appLock');
  const isLocked = useObservableValue(appLockService.isLocked);
  const isActive = useObservableValue(appState) === 'active';
  const isConcealed = isLocked || (isLockEnabled && !isActive);

  useEffect(
    () => appState.addListener(() => appLockService.updateLockState()),
    [appState, appLockService],
  );

  useEffect(() => {
    screenCapture
      .setCaptureBlocked(isLockEnabled)
      .catch((error) => logService.logError('setCaptureBlocked', error));
  }, [screenCapture, logService, isLockEnabled]);

  return (
    <AppLockContext.Provider value={isConcealed}>
      <Layer isCovered={isConcealed} style={[styles.content, isConcealed && styles.concealed]}>
        {children}
      </Layer>
      {isConcealed && <LockCover isLocked={isLocked} isActive={isActive} />}
    </AppLockContext.Provider>
  );
};

/** A native modal draws above the cover, so its owner closes it while this is true. */
export const useIsAppConcealed = () => useContext(AppLockContext);

const styles = StyleSheet.create({
  content: { flex: 1 },
  concealed: { opacity: 0, pointerEvents: 'none' },
});
