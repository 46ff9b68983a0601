import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, useTheme } from 'react-native-paper';
import ErrorBoundary from '../components/ErrorBoundary';
import Layer from '../components/Layer';
import { ROUTES } from '../constants/routes';
import { useAdapters, useServices } from '../contexts/DependenciesContext';
import { useIsCoveredByOverlay } from '../contexts/OverlayContext';
import useAppLifecycle from '../hooks/useAppLifecycle';
import useObservableValue from '../hooks/useObservableValue';
import { useSetting } from '../hooks/useSettings';
import WelcomeScreen from '../screens/WelcomeScreen';
import { STACK_SCREENS } from './stackScreens';
import useReminderTapRouting from './useReminderTapRouting';

const Stack = createStackNavigator();

const RootStack = ({ hasAcceptedDisclaimer }) => {
  const isMotionReduced = useObservableValue(useAdapters().accessibility.isMotionReduced);
  const screens = hasAcceptedDisclaimer ? STACK_SCREENS : { [ROUTES.WELCOME]: WelcomeScreen };

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: styles.fill,
        animation: isMotionReduced ? 'none' : undefined,
      }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};

/** Hides the screens from screen readers while a sheet or dialog is open. */
const ScreenLayer = ({ children }) => (
  <Layer isCovered={useIsCoveredByOverlay()} style={styles.fill}>
    {children}
  </Layer>
);

const AppLifecycle = () => {
  useAppLifecycle();
  return null;
};

const ReminderTapRouter = ({ navigationRef }) => {
  useReminderTapRouting(navigationRef);
  return null;
};

const RootNavigator = () => {
  const { colors, dark } = useTheme();
  const { logService } = useServices();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const hasAcceptedDisclaimer = useSetting('disclaimerAcceptedAt') !== null;
  const navigationTheme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <ErrorBoundary onError={(error) => logService.logError('render', error)}>
        <Portal.Host>
          <ScreenLayer>
            <RootStack hasAcceptedDisclaimer={hasAcceptedDisclaimer} />
          </ScreenLayer>
        </Portal.Host>
      </ErrorBoundary>
      <AppLifecycle />
      {isReady && hasAcceptedDisclaimer && <ReminderTapRouter navigationRef={navigationRef} />}
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default RootNavigator;
