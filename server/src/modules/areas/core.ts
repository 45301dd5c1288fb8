import { agendaRoutes } from '../agenda/routes.ts';
import { authRoutes } from '../auth/routes.ts';
import { authCleanupJob } from '../auth/service.ts';
import { eventRoutes } from '../events/routes.ts';
import { eventDeleteMessage, eventUpdateMessage } from '../events/schemas.ts';
import { exportRoutes } from '../exports/routes.ts';
import type { Area } from '../index.ts';
import { printRoutes } from '../print/routes.ts';
import { registrationRoutes } from '../registrations/routes.ts';
import { registrationUpdateMessage } from '../registrations/schemas.ts';
import { scheduleUpdateMessage } from '../schedule/schemas.ts';
import { sessionRoutes } from '../schedule/sessionRoutes.ts';
import { speakerRoutes } from '../schedule/speakerRoutes.ts';
import { scheduleImportRoutes } from '../scheduleImport/routes.ts';
import { systemRoutes } from '../system/routes.ts';
import { userRoutes } from '../users/routes.ts';

export const coreArea: Area = {
  routes: [
    ...systemRoutes,
    ...sessionRoutes,
    ...speakerRoutes,
    ...scheduleImportRoutes,
    ...agendaRoutes,
    ...eventRoutes,
    ...registrationRoutes,
    ...userRoutes,
    ...authRoutes,
    ...printRoutes,
    ...exportRoutes,
  ],
  socketMessages: [
    eventUpdateMessage,
    eventDeleteMessage,
    registrationUpdateMessage,
    scheduleUpdateMessage,
  ],
  jobs: [authCleanupJob],
};
