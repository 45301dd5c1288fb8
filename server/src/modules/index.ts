import type { Route } from '../http/defineRoute.ts';
import type { Job } from '../jobs.ts';
import type { SocketMessage } from '../realtime/messages.ts';
import { contentArea } from './areas/content.ts';
import { coreArea } from './areas/core.ts';
import { liveArea } from './areas/live.ts';
import { networkingArea } from './areas/networking.ts';

/** A group of related modules, and what they contribute to the server. */
export interface Area {
  routes: Route[];
  socketMessages: SocketMessage[];
  jobs: Job[];
}

const areas = [coreArea, liveArea, networkingArea, contentArea];

export const routes = areas.flatMap((area) => area.routes);
export const socketMessages = areas.flatMap((area) => area.socketMessages);
export const jobs = areas.flatMap((area) => area.jobs);
