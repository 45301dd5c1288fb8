import type { Area } from '../index.ts';

export const networkingArea: Area = { routes: [], socketMessages: [], jobs: [] };
