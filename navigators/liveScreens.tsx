import { ConsolePollsScreen } from '@/screens/console/ConsolePollsScreen';
import { ConsoleSurveysScreen } from '@/screens/console/ConsoleSurveysScreen';
import { ModerationScreen } from '@/screens/console/ModerationScreen';
import { PollFormScreen } from '@/screens/console/PollFormScreen';
import { PollResultsScreen } from '@/screens/console/PollResultsScreen';
import { SurveyFormScreen } from '@/screens/console/SurveyFormScreen';
import { SurveyResultsScreen } from '@/screens/console/SurveyResultsScreen';
import { BlockedMembersScreen } from '@/screens/live/BlockedMembersScreen';
import { PageCommentsScreen } from '@/screens/live/PageCommentsScreen';
import { SurveyScreen } from '@/screens/live/SurveyScreen';
import { SurveysScreen } from '@/screens/live/SurveysScreen';
import { VirtualRoomScreen } from '@/screens/live/VirtualRoomScreen';
import { Stack } from './stack';
import type { EventParams } from './types';

export type LiveParamList = {
  VirtualRoom: EventParams & { sessionId: string };
  PageComments: EventParams & { pageId: string };
  Surveys: EventParams;
  Survey: EventParams & { surveyId: string };
  BlockedMembers: undefined;
  Moderation: EventParams;
  ConsolePolls: EventParams;
  PollForm: EventParams & { pollId?: string; sessionId?: string };
  PollResults: EventParams & { pollId: string; sessionId: string };
  ConsoleSurveys: EventParams;
  SurveyForm: EventParams & { surveyId?: string; sessionId?: string };
  SurveyResults: EventParams & { surveyId: string };
};

export const liveScreens = (
  <>
    <Stack.Screen name="VirtualRoom" component={VirtualRoomScreen} />
    <Stack.Screen name="PageComments" component={PageCommentsScreen} />
    <Stack.Screen name="Surveys" component={SurveysScreen} />
    <Stack.Screen name="Survey" component={SurveyScreen} />
    <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
  </>
);

export const liveStaffScreens = (
  <>
    <Stack.Screen name="Moderation" component={ModerationScreen} />
    <Stack.Screen name="ConsolePolls" component={ConsolePollsScreen} />
    <Stack.Screen name="PollForm" component={PollFormScreen} />
    <Stack.Screen name="PollResults" component={PollResultsScreen} />
    <Stack.Screen name="ConsoleSurveys" component={ConsoleSurveysScreen} />
    <Stack.Screen name="SurveyForm" component={SurveyFormScreen} />
    <Stack.Screen name="SurveyResults" component={SurveyResultsScreen} />
  </>
);
