import { ChallengeCelebration } from '@/components/challenges/ChallengeCelebration';
import { BadgeRequestPrompt } from '@/components/people/BadgeRequestPrompt';
import { ChallengesScreen } from '@/screens/challenges/ChallengesScreen';
import { LeaderboardScreen } from '@/screens/challenges/LeaderboardScreen';
import { ChallengeFormScreen } from '@/screens/console/ChallengeFormScreen';
import { CheckInScannerScreen } from '@/screens/console/CheckInScannerScreen';
import { ConsoleChallengesScreen } from '@/screens/console/ConsoleChallengesScreen';
import { ConsoleDrawingsScreen } from '@/screens/console/ConsoleDrawingsScreen';
import { ConsoleMemberScreen } from '@/screens/console/ConsoleMemberScreen';
import { ConsoleMembersScreen } from '@/screens/console/ConsoleMembersScreen';
import { ConsoleStaffScreen } from '@/screens/console/ConsoleStaffScreen';
import { DrawingFormScreen } from '@/screens/console/DrawingFormScreen';
import { DrawingRunnerScreen } from '@/screens/console/DrawingRunnerScreen';
import { ScanCodeScreen } from '@/screens/console/ScanCodeScreen';
import { AttendeeProfileScreen } from '@/screens/people/AttendeeProfileScreen';
import { ConnectionsScreen } from '@/screens/people/PeopleScreen';
import { MyBadgeScreen } from '@/screens/scan/MyBadgeScreen';
import { useChallengeUpdates } from '@/services/challenges';
import { useConnectionUpdates } from '@/services/connections';
import { useDrawingUpdates } from '@/services/drawings';
import type { CodeOwner } from '@/services/scan';
import { Stack } from './stack';
import type { EventParams } from './types';

export type NetworkingParamList = {
  MyBadge: EventParams;
  AttendeeProfile: EventParams & { userId: string };
  Connections: EventParams;
  Challenges: EventParams;
  Leaderboard: EventParams;
  CheckInScanner: EventParams;
  ScanCode: CodeOwner & { name: string };
  ConsoleMembers: EventParams & { sessionId?: string };
  ConsoleMember: EventParams & { registrationId: string };
  ConsoleStaff: undefined;
  ConsoleChallenges: EventParams;
  ChallengeForm: EventParams & { challengeId?: string };
  ConsoleDrawings: EventParams;
  DrawingForm: EventParams & { drawingId?: string };
  DrawingRunner: EventParams & { drawingId: string };
};

export const networkingScreens = (
  <>
    <Stack.Screen name="MyBadge" component={MyBadgeScreen} />
    <Stack.Screen name="AttendeeProfile" component={AttendeeProfileScreen} />
    <Stack.Screen name="Connections" component={ConnectionsScreen} />
    <Stack.Screen name="Challenges" component={ChallengesScreen} />
    <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
  </>
);

export const networkingStaffScreens = (
  <>
    <Stack.Screen name="CheckInScanner" component={CheckInScannerScreen} />
    <Stack.Screen name="ScanCode" component={ScanCodeScreen} />
    <Stack.Screen name="ConsoleMembers" component={ConsoleMembersScreen} />
    <Stack.Screen name="ConsoleMember" component={ConsoleMemberScreen} />
    <Stack.Screen name="ConsoleStaff" component={ConsoleStaffScreen} />
    <Stack.Screen name="ConsoleChallenges" component={ConsoleChallengesScreen} />
    <Stack.Screen name="ChallengeForm" component={ChallengeFormScreen} />
    <Stack.Screen name="ConsoleDrawings" component={ConsoleDrawingsScreen} />
    <Stack.Screen name="DrawingForm" component={DrawingFormScreen} />
    <Stack.Screen name="DrawingRunner" component={DrawingRunnerScreen} />
  </>
);

/** Mounted for as long as the account is signed in, whichever screen is open. */
export function NetworkingListeners() {
  useConnectionUpdates();
  useChallengeUpdates();
  useDrawingUpdates();
  return (
    <>
      <BadgeRequestPrompt />
      <ChallengeCelebration />
    </>
  );
}
