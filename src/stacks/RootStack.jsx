import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { HabitDetailScreen } from '../screens/habits/HabitDetailScreen';
import { HabitEditorScreen } from '../screens/habits/HabitEditorScreen';
import { HabitOrderScreen } from '../screens/habits/HabitOrderScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { AddBlockScreen } from '../screens/stats/AddBlockScreen';
import { SessionLogScreen } from '../screens/stats/SessionLogScreen';
import { TagEditorScreen } from '../screens/tags/TagEditorScreen';
import { TagsScreen } from '../screens/tags/TagsScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

export const RootStack = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Tabs" component={MainTabs} />
    <Stack.Screen name="HabitDetail" component={HabitDetailScreen} />
    <Stack.Screen name="HabitEditor" component={HabitEditorScreen} />
    <Stack.Screen name="HabitOrder" component={HabitOrderScreen} />
    <Stack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="AddBlock" component={AddBlockScreen} />
    <Stack.Screen name="SessionLog" component={SessionLogScreen} />
    <Stack.Screen name="TagEditor" component={TagEditorScreen} />
    <Stack.Screen name="Tags" component={TagsScreen} />
  </Stack.Navigator>
);
