import { AccountScreen } from '@/screens/account/AccountScreen';
import { ProfileFormScreen } from '@/screens/account/ProfileFormScreen';
import { SettingsScreen } from '@/screens/account/SettingsScreen';
import { ConsoleExportsScreen } from '@/screens/console/ConsoleExportsScreen';
import { ConsoleHomeScreen } from '@/screens/console/ConsoleHomeScreen';
import { ConsolePrintScreen } from '@/screens/console/ConsolePrintScreen';
import { ConsoleSessionsScreen } from '@/screens/console/ConsoleSessionsScreen';
import { ConsoleSpeakersScreen } from '@/screens/console/ConsoleSpeakersScreen';
import { EventFormScreen } from '@/screens/console/EventFormScreen';
import { ScheduleImportScreen } from '@/screens/console/ScheduleImportScreen';
import { SessionFormScreen } from '@/screens/console/SessionFormScreen';
import { SpeakerFormScreen } from '@/screens/console/SpeakerFormScreen';
import { EventListScreen } from '@/screens/events/EventListScreen';
import { JoinEventScreen } from '@/screens/events/JoinEventScreen';
import { AgendaScreen } from '@/screens/schedule/AgendaScreen';
import { SessionDetailScreen } from '@/screens/schedule/SessionDetailScreen';
import { SpeakerDetailScreen } from '@/screens/schedule/SpeakerDetailScreen';
import { SpeakersScreen } from '@/screens/schedule/SpeakersScreen';
import { useEventUpdates } from '@/services/events';
import { useScheduleUpdates } from '@/services/sessions';
import { EventTabs } from './EventTabs';
import { Stack } from './stack';
import type { EventParams, EventTabParamList } from './types';

export type CoreParamList = {
  ProfileSetup: undefined;
  EventList: undefined;
  JoinEvent: { code?: string } | undefined;
  Account: undefined;
  ProfileEdit: undefined;
  Settings: undefined;
  EventTabs: EventParams & { screen?: keyof EventTabParamList; params?: object };
  Agenda: EventParams;
  SessionDetail: EventParams & { sessionId: string };
  Speakers: EventParams;
  SpeakerDetail: EventParams & { speakerId: string };
  Console: EventParams;
  EventForm: Partial<EventParams>;
  ConsoleSessions: EventParams;
  SessionForm: EventParams & { sessionId?: string };
  ScheduleImport: EventParams;
  ConsoleSpeakers: EventParams;
  SpeakerForm: EventParams & { speakerId?: string };
  ConsolePrint: EventParams;
  ConsoleExports: EventParams;
};

export const coreScreens = (
  <>
    <Stack.Screen name="EventList" component={EventListScreen} />
    <Stack.Screen name="JoinEvent" component={JoinEventScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="ProfileEdit" component={ProfileFormScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="EventTabs" component={EventTabs} getId={({ params }) => params.eventId} />
    <Stack.Screen name="Agenda" component={AgendaScreen} />
    <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
    <Stack.Screen name="Speakers" component={SpeakersScreen} />
    <Stack.Screen name="SpeakerDetail" component={SpeakerDetailScreen} />
  </>
);

export const coreStaffScreens = (
  <>
    <Stack.Screen name="Console" component={ConsoleHomeScreen} />
    <Stack.Screen name="EventForm" component={EventFormScreen} />
    <Stack.Screen name="ConsoleSessions" component={ConsoleSessionsScreen} />
    <Stack.Screen name="SessionForm" component={SessionFormScreen} />
    <Stack.Screen name="ScheduleImport" component={ScheduleImportScreen} />
    <Stack.Screen name="ConsolePrint" component={ConsolePrintScreen} />
    <Stack.Screen name="ConsoleExports" component={ConsoleExportsScreen} />
    <Stack.Screen name="ConsoleSpeakers" component={ConsoleSpeakersScreen} />
    <Stack.Screen name="SpeakerForm" component={SpeakerFormScreen} />
  </>
);

/** Mounted for as long as the account is signed in, whichever screen is open. */
export function CoreListeners() {
  useEventUpdates();
  useScheduleUpdates();
  return null;
}
