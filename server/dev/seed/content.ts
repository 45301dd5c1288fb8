import type { Context } from '../../src/context.ts';
import { seedAnnouncements } from './content/announcements.ts';
import { seedDocuments } from './content/documents.ts';
import { seedAcademyPage, seedPages } from './content/pages.ts';
import { seedSponsors } from './content/sponsors.ts';
import type { Demo } from './events.ts';

export async function seedContent(context: Context, demo: Demo): Promise<void> {
  await seedSponsors(context, demo.convention.id);
  await seedDocuments(context, demo.convention.id);
  await seedAnnouncements(context, demo, await seedPages(context, demo.convention));
  await seedAcademyPage(context, demo.academy);
}
