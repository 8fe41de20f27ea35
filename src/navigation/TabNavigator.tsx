import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactNode } from 'react';

import { TabBar } from './TabBar';
import { CalendarScreen } from '../features/calendar/screens/CalendarScreen';
import { FriendsScreen } from '../features/friends/screens/FriendsScreen';
import { MapScreen } from '../features/map/screens/MapScreen';
import { PushListener } from '../features/notifications/components/PushListener';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen';
import { type TabParamList } from '../types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="Map" getComponent={() => MapScreen} />
        <Tab.Screen name="Calendar" getComponent={() => CalendarScreen} />
        <Tab.Screen name="Friends" getComponent={() => FriendsScreen} />
        <Tab.Screen name="Profile" getComponent={() => ProfileScreen} />
      </Tab.Navigator>
      <PushListener />
    </>
  );
}
