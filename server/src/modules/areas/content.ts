import { reminderJob } from '../agenda/reminders.ts';
import { announcementRoutes } from '../announcements/routes.ts';
import { announcementMessage, announcementUpdateMessage } from '../announcements/schemas.ts';
import { contentDeleteMessage } from '../content/messages.ts';
import { documentRoutes } from '../documents/routes.ts';
import { documentUpdateMessage } from '../documents/schemas.ts';
import type { Area } from '../index.ts';
import { mediaCleanupJob } from '../media/cleanup.ts';
import { mediaRoutes } from '../media/routes.ts';
import { notificationRoutes } from '../notifications/routes.ts';
import { notificationMessage } from '../notifications/schemas.ts';
import { pageRoutes } from '../pages/routes.ts';
import { pageUpdateMessage } from '../pages/schemas.ts';
import { sponsorRoutes } from '../sponsors/routes.ts';
import { sponsorUpdateMessage } from '../sponsors/schemas.ts';

export const contentArea: Area = {
  routes: [
    ...notificationRoutes,
    ...announcementRoutes,
    ...sponsorRoutes,
    ...pageRoutes,
    ...documentRoutes,
    ...mediaRoutes,
  ],
  socketMessages: [
    notificationMessage,
    announcementMessage,
    announcementUpdateMessage,
    sponsorUpdateMessage,
    pageUpdateMessage,
    documentUpdateMessage,
    contentDeleteMessage,
  ],
  jobs: [reminderJob, mediaCleanupJob],
};
