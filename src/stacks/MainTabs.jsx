import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TimerScreen } from '../screens/timer/TimerScreen';
import { FloatingTabBar } from './components/FloatingTabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <FloatingTabBar {...props} />;

export const MainTabs = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Timer" component={TimerScreen} />
  </Tab.Navigator>
);
