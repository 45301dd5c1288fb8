import { attendeeRoutes } from '../attendees/routes.ts';
import { challengeRoutes } from '../challenges/routes.ts';
import { challengeCompleteMessage, challengesChangeMessage } from '../challenges/schemas.ts';
import { connectionRoutes } from '../connections/routes.ts';
import { connectionDeleteMessage, connectionUpdateMessage } from '../connections/schemas.ts';
import { drawingRoutes } from '../drawings/routes.ts';
import { drawingDeleteMessage, drawingUpdateMessage } from '../drawings/schemas.ts';
import type { Area } from '../index.ts';
import { overviewRoutes } from '../overview/routes.ts';
import { memberRoutes } from '../registrations/memberRoutes.ts';
import { scanRoutes } from '../scan/routes.ts';

export const networkingArea: Area = {
  routes: [
    ...scanRoutes,
    ...attendeeRoutes,
    ...connectionRoutes,
    ...challengeRoutes,
    ...drawingRoutes,
    ...memberRoutes,
    ...overviewRoutes,
  ],
  socketMessages: [
    connectionUpdateMessage,
    connectionDeleteMessage,
    challengeCompleteMessage,
    challengesChangeMessage,
    drawingUpdateMessage,
    drawingDeleteMessage,
  ],
  jobs: [],
};
