import { blockRoutes } from '../blocks/routes.ts';
import { commentRoutes } from '../comments/routes.ts';
import type { Area } from '../index.ts';
import { moderationRoutes } from '../moderation/routes.ts';
import { pollRoutes } from '../polls/routes.ts';
import { pollDeleteMessage, pollUpdateMessage } from '../polls/schemas.ts';
import { questionRoutes } from '../questions/routes.ts';
import {
  questionDeleteMessage,
  questionNewMessage,
  questionUpdateMessage,
} from '../questions/schemas.ts';
import { surveyRoutes } from '../surveys/routes.ts';
import { virtualRoomRoutes } from '../virtualRooms/routes.ts';

export const liveArea: Area = {
  routes: [
    ...pollRoutes,
    ...virtualRoomRoutes,
    ...questionRoutes,
    ...commentRoutes,
    ...surveyRoutes,
    ...moderationRoutes,
    ...blockRoutes,
  ],
  socketMessages: [
    pollUpdateMessage,
    pollDeleteMessage,
    questionNewMessage,
    questionUpdateMessage,
    questionDeleteMessage,
  ],
  jobs: [],
};
