import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MeScreen } from '@/screens/account/MeScreen';
import { EventHomeScreen } from '@/screens/events/EventHomeScreen';
import { ScheduleScreen } from '@/screens/schedule/ScheduleScreen';
import { EventTabBar } from './EventTabBar';
import type { EventTabParamList, StackScreenProps } from './types';

const Tabs = createBottomTabNavigator<EventTabParamList>();

export function EventTabs({ route }: StackScreenProps<'EventTabs'>) {
  const params = { eventId: route.params.eventId };
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <EventTabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={EventHomeScreen} initialParams={params} />
      <Tabs.Screen name="Schedule" component={ScheduleScreen} initialParams={params} />
      <Tabs.Screen name="Me" component={MeScreen} initialParams={params} />
    </Tabs.Navigator>
  );
}
