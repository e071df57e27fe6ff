import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HabitsScreen } from '../screens/habits/HabitsScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { TimerScreen } from '../screens/timer/TimerScreen';
import { FloatingTabBar } from './components/FloatingTabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <FloatingTabBar {...props} />;

export const MainTabs = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Timer" component={TimerScreen} />
    <Tab.Screen name="Habits" component={HabitsScreen} />
    <Tab.Screen name="Stats" component={StatsScreen} />
    <Tab.Screen name="Insights" component={InsightsScreen} />
  </Tab.Navigator>
);
