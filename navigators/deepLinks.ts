import type { NotificationTarget } from '@/adapters/localNotifier';
import { openExternalLink } from '@/utils/links';
import { navigationRef } from './stack';
import type { EventParams } from './types';

/** Opens the target above its event's home, so that Back leads there also after a cold start. */
export function openNotificationTarget({ eventId, link }: NotificationTarget): void {
  const isEventOpen = navigationRef
    .getRootState()
    ?.routes.some(
      ({ name, params }) => name === 'EventTabs' && (params as EventParams).eventId === eventId,
    );
  if (!isEventOpen) navigationRef.navigate('EventTabs', { eventId });

  switch (link?.type) {
    case 'session':
      return navigationRef.navigate('SessionDetail', { eventId, sessionId: link.id });
    case 'attendee':
      return navigationRef.navigate('AttendeeProfile', { eventId, userId: link.id });
    case 'page':
      return navigationRef.navigate('PageDetail', { eventId, pageId: link.id });
    case 'sponsor':
      return navigationRef.navigate('SponsorDetail', { eventId, sponsorId: link.id });
    case 'connections':
      return navigationRef.navigate('Connections', { eventId });
    case 'challenges':
      return navigationRef.navigate('Challenges', { eventId });
    case 'surveys':
      return navigationRef.navigate('Surveys', { eventId });
    case 'url':
      return void openExternalLink(link.url);
    default:
      return navigationRef.navigate('Notifications', { eventId });
  }
}
