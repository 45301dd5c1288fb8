import type { ApiSchema } from '@/api/types';
import { AnnouncementFormScreen } from '@/screens/console/AnnouncementFormScreen';
import { ConsoleAnnouncementsScreen } from '@/screens/console/ConsoleAnnouncementsScreen';
import { ConsoleDocumentsScreen } from '@/screens/console/ConsoleDocumentsScreen';
import { ConsolePagesScreen } from '@/screens/console/ConsolePagesScreen';
import { ConsoleSponsorsScreen } from '@/screens/console/ConsoleSponsorsScreen';
import { DocumentFormScreen } from '@/screens/console/DocumentFormScreen';
import { PageFormScreen } from '@/screens/console/PageFormScreen';
import { SponsorFormScreen } from '@/screens/console/SponsorFormScreen';
import { GuidesScreen } from '@/screens/content/GuidesScreen';
import { MapsScreen } from '@/screens/content/MapsScreen';
import { PageDetailScreen } from '@/screens/content/PageDetailScreen';
import { PageImageScreen } from '@/screens/content/PageImageScreen';
import { PagesScreen } from '@/screens/content/PagesScreen';
import { SponsorDetailScreen } from '@/screens/content/SponsorDetailScreen';
import { SponsorsScreen } from '@/screens/content/SponsorsScreen';
import { NotificationFeedScreen } from '@/screens/notifications/NotificationFeedScreen';
import { Stack } from './stack';
import type { EventParams } from './types';

export { ContentListeners } from '@/components/notifications/ContentListeners';

export type ContentParamList = {
  Notifications: EventParams & { tab?: 'announcements' };
  Sponsors: EventParams;
  SponsorDetail: EventParams & { sponsorId: string };
  Pages: EventParams;
  PageDetail: EventParams & { pageId: string };
  PageImage: EventParams & { pageId: string };
  Maps: EventParams;
  Guides: EventParams;
  ConsoleAnnouncements: EventParams;
  AnnouncementForm: EventParams & { announcementId?: string };
  ConsoleSponsors: EventParams;
  SponsorForm: EventParams & { sponsorId?: string };
  ConsolePages: EventParams;
  PageForm: EventParams & { kind: ApiSchema<'PageKind'>; pageId?: string };
  ConsoleDocuments: EventParams;
  DocumentForm: EventParams & { documentId?: string };
};

export const contentScreens = (
  <>
    <Stack.Screen name="Notifications" component={NotificationFeedScreen} />
    <Stack.Screen name="Sponsors" component={SponsorsScreen} />
    <Stack.Screen name="SponsorDetail" component={SponsorDetailScreen} />
    <Stack.Screen name="Pages" component={PagesScreen} />
    <Stack.Screen name="PageDetail" component={PageDetailScreen} />
    <Stack.Screen name="PageImage" component={PageImageScreen} />
    <Stack.Screen name="Maps" component={MapsScreen} />
    <Stack.Screen name="Guides" component={GuidesScreen} />
  </>
);

export const contentStaffScreens = (
  <>
    <Stack.Screen name="ConsoleAnnouncements" component={ConsoleAnnouncementsScreen} />
    <Stack.Screen name="AnnouncementForm" component={AnnouncementFormScreen} />
    <Stack.Screen name="ConsoleSponsors" component={ConsoleSponsorsScreen} />
    <Stack.Screen name="SponsorForm" component={SponsorFormScreen} />
    <Stack.Screen name="ConsolePages" component={ConsolePagesScreen} />
    <Stack.Screen name="PageForm" component={PageFormScreen} />
    <Stack.Screen name="ConsoleDocuments" component={ConsoleDocumentsScreen} />
    <Stack.Screen name="DocumentForm" component={DocumentFormScreen} />
  </>
);
