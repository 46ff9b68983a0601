import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppLoader from './src/components/AppLoader';
import { AppLockProvider } from './src/contexts/AppLockContext';
import { AdaptersProvider } from './src/contexts/DependenciesContext';
import { DialogProvider } from './src/contexts/DialogContext';
import { OverlayProvider } from './src/contexts/OverlayContext';
import { SnackbarProvider } from './src/contexts/SnackbarContext';
import { TimeProvider } from './src/contexts/TimeContext';
import RootNavigator from './src/navigation/RootNavigator';
import { DARK_THEME, LIGHT_THEME } from './src/styles/theme';

const App = ({ adapters }) => {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

  // Sheets, dialogs and snackbars render inside AppLockProvider, so that the lock covers them.
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AdaptersProvider value={adapters}>
          <PaperProvider theme={theme}>
            <StatusBar style="auto" />
            <OverlayProvider>
              <AppLoader>
                <TimeProvider>
                  <AppLockProvider>
                    <SnackbarProvider>
                      <DialogProvider>
                        <RootNavigator />
                      </DialogProvider>
                    </SnackbarProvider>
                  </AppLockProvider>
                </TimeProvider>
              </AppLoader>
            </OverlayProvider>
          </PaperProvider>
        </AdaptersProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
