import { challengeCompleteMessage } from '../challenges/schemas.ts';
import type { Area } from '../index.ts';

export const networkingArea: Area = {
  routes: [],
  socketMessages: [challengeCompleteMessage],
  jobs: [],
};
