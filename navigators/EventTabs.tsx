import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MeScreen } from '@/screens/account/MeScreen';
import { EventHomeScreen } from '@/screens/events/EventHomeScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { ScanScreen } from '@/screens/scan/ScanScreen';
import { ScheduleScreen } from '@/screens/schedule/ScheduleScreen';
import { useIncomingRequestCount } from '@/services/connections';
import { EventTabBar } from './EventTabBar';
import type { EventTabParamList, StackScreenProps } from './types';

const Tabs = createBottomTabNavigator<EventTabParamList>();

export function EventTabs({ route }: StackScreenProps<'EventTabs'>) {
  const params = { eventId: route.params.eventId };
  const requestCount = useIncomingRequestCount(params.eventId);
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <EventTabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={EventHomeScreen} initialParams={params} />
      <Tabs.Screen name="Schedule" component={ScheduleScreen} initialParams={params} />
      <Tabs.Screen name="Scan" component={ScanScreen} initialParams={params} />
      <Tabs.Screen
        name="People"
        component={PeopleScreen}
        initialParams={params}
        options={{ tabBarBadge: requestCount || undefined }}
      />
      <Tabs.Screen name="Me" component={MeScreen} initialParams={params} />
    </Tabs.Navigator>
  );
}
