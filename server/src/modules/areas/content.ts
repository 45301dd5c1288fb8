import type { Area } from '../index.ts';
import { mediaCleanupJob } from '../media/cleanup.ts';
import { mediaRoutes } from '../media/routes.ts';
import { notificationMessage } from '../notifications/schemas.ts';

export const contentArea: Area = {
  routes: [...mediaRoutes],
  socketMessages: [notificationMessage],
  jobs: [mediaCleanupJob],
};
