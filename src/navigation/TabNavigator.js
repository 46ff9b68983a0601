import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Layer from '../components/Layer';
import { ROUTES } from '../constants/routes';
import GuidanceScreen from '../screens/GuidanceScreen';
import HomeScreen from '../screens/HomeScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

/** An unselected tab stays mounted, and must not take keyboard focus. */
const TabLayer = ({ children }) => (
  <Layer isCovered={!useIsFocused()} style={StyleSheet.absoluteFill}>
    {children}
  </Layer>
);

const TabNavigator = () => (
  <Tabs.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={({ children }) => <TabLayer>{children}</TabLayer>}
    tabBar={(props) => <TabBar {...props} />}
  >
    <Tabs.Screen name={ROUTES.HOME} component={HomeScreen} />
    <Tabs.Screen name={ROUTES.GUIDANCE} component={GuidanceScreen} />
    <Tabs.Screen name={ROUTES.SETTINGS} component={SettingsScreen} />
  </Tabs.Navigator>
);

export default TabNavigator;
