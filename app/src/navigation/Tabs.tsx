import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useFamily } from '../hooks/data';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { FloatingTabs } from './FloatingTabs';
import { BARE } from './stack';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps) => <FloatingTabs {...props} />;

export function Tabs() {
  const hasProfiles = useFamily().profiles.length > 0;
  return (
    <Tab.Navigator initialRouteName={hasProfiles ? 'Scan' : 'Family'} screenOptions={BARE} tabBar={tabBar}>
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Family" component={FamilyScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
