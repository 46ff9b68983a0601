import { createContext, useCallback, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import AppText from '../components/AppText';
import { RADIUS, SPACING } from '../styles/tokens';
import { useAdapters } from './DependenciesContext';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 72;

const ShowSnackbarContext = createContext(null);
const SnackbarVisibleContext = createContext(false);

export const SnackbarProvider = ({ children }) => {
  const { accessibility } = useAdapters();
  const [snackbar, setSnackbar] = useState(null);

  const showSnackbar = useCallback(
    (message, action) => {
      accessibility.announceMessage(message);
      setSnackbar({ message, action });
    },
    [accessibility],
  );

  return (
    <ShowSnackbarContext.Provider value={showSnackbar}>
      <SnackbarVisibleContext.Provider value={snackbar !== null}>
        {children}
      </SnackbarVisibleContext.Provider>
      {snackbar && (
        <Snackbar
          key={snackbar.message}
          visible
          action={snackbar.action}
          duration={snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          onDismiss={() => setSnackbar(null)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          <AppText color="inverseOnSurface">{snackbar.message}</AppText>
        </Snackbar>
      )}
    </ShowSnackbarContext.Provider>
  );
};

/** Returns `showSnackbar(message, action)`, where `action` is an optional `{ label, onPress }`. */
export const useSnackbar = () => useContext(ShowSnackbarContext);

export const useIsSnackbarVisible = () => useContext(SnackbarVisibleContext);

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.control },
});
