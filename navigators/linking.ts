import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import type { StackParamList } from './types';

export function createLinkingOptions(): LinkingOptions<StackParamList> {
  return {
    prefixes: [Linking.createURL('/')],
    config: {
      initialRouteName: 'EventList',
      screens: {
        EventList: '',
        JoinEvent: 'join/:code?',
        Notifications: 'events/:eventId/notifications',
        SessionDetail: 'events/:eventId/sessions/:sessionId',
        PageDetail: 'events/:eventId/pages/:pageId',
        SponsorDetail: 'events/:eventId/sponsors/:sponsorId',
      },
    },
  };
}

/** A link that opens the app with the event code filled in. */
export function createJoinLink(code: string): string {
  return Linking.createURL(`join/${code}`);
}
