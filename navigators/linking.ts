import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { isSignInCallback } from '@/adapters/signInGateway';
import type { StackParamList } from './types';

/** The last link that arrived while there was no navigator to open it. */
let pendingUrl: Promise<string | null> | undefined;
let openUrl: ((url: string) => void) | undefined;

/**
 * Collects links from the start of the process. A new member's join link arrives before sign-in and
 * Profile Setup, where React Navigation's own listener would lose it.
 */
export function startLinkCapture(): () => void {
  pendingUrl = Linking.getInitialURL();
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (isSignInCallback(url)) return;
    if (openUrl) openUrl(url);
    else pendingUrl = Promise.resolve(url);
  });
  return () => subscription.remove();
}

export function createLinkingOptions(): LinkingOptions<StackParamList> {
  return {
    prefixes: [Linking.createURL('/')],
    // Consumes the link, so that it does not open again for the next account.
    async getInitialURL() {
      const url = pendingUrl;
      pendingUrl = undefined;
      return url;
    },
    subscribe(listener) {
      openUrl = listener;
      return () => (openUrl = undefined);
    },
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
