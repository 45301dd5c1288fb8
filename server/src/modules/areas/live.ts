import type { Area } from '../index.ts';

export const liveArea: Area = { routes: [], socketMessages: [], jobs: [] };
