import type { Context } from '../../src/context.ts';
import type { Demo } from './events.ts';
import { seedPolls } from './polls.ts';
import { seedComments, seedQuestions } from './posts.ts';
import { seedSurveys } from './surveys.ts';

export async function seedLiveSessions(context: Context, demo: Demo): Promise<void> {
  await seedQuestions(context, demo);
  await seedComments(context, demo);
  await seedPolls(context, demo);
  await seedSurveys(context, demo);
}
