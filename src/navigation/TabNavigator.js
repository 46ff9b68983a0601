import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ROUTES } from '../constants/routes';
import GuidanceScreen from '../screens/GuidanceScreen';
import HomeScreen from '../screens/HomeScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const TabNavigator = () => (
  <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    <Tabs.Screen name={ROUTES.HOME} component={HomeScreen} />
    <Tabs.Screen name={ROUTES.GUIDANCE} component={GuidanceScreen} />
    <Tabs.Screen name={ROUTES.SETTINGS} component={SettingsScreen} />
  </Tabs.Navigator>
);

export default TabNavigator;
