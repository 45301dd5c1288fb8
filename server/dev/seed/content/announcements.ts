import { addMinutes } from 'date-fns';
import type { Context } from '../../../src/context.ts';
import { type Announcement, announcements } from '../../../src/db/schema/announcements.ts';
import type { ContentPage } from '../../../src/db/schema/pages.ts';
import { listRecipientIds } from '../../../src/modules/announcements/audience.ts';
import { createBannerSvg, storeArtwork } from '../artwork.ts';
import type { Demo } from '../events.ts';

type AnnouncementTemplate = Pick<Announcement, 'title' | 'body' | 'targetType'> &
  Partial<Announcement> & { minutesAfterStart: number };

/** All are sent on the first day, which stays in the past at whatever hour the demo is started. */
export async function seedAnnouncements(
  context: Context,
  { convention, sessions }: Demo,
  pages: ContentPage[],
): Promise<void> {
  const welcomePage = pages.find(({ kind }) => kind === 'page');
  const banquet = sessions.find(({ title }) => title === "Founders' Banquet");
  const templates: AnnouncementTemplate[] = [
    {
      minutesAfterStart: 15,
      targetType: 'all',
      title: 'Welcome to Grand Conclave',
      body: 'Thirteen chapters and alumni associations are here. Start with a word from the Grand President.',
      imageMediaId: await storeArtwork(context, 'announcement_image', createBannerSvg('#0B6B5D')),
      link: welcomePage && { type: 'page', id: welcomePage.id },
    },
    {
      minutesAfterStart: 100,
      targetType: 'remote',
      title: 'Streams open 10 minutes early',
      body: 'Open a session and tap Join. Questions and polls work just as they do in the room.',
    },
    {
      minutesAfterStart: 390,
      targetType: 'in_person',
      title: 'Found: a navy blazer',
      body: 'It was left in the Wabash Room, badge and all. Claim it at the registration desk.',
    },
    {
      minutesAfterStart: 800,
      targetType: 'all',
      title: 'Banquet doors open at 6:30 PM',
      body: 'Black tie. Find your table number at the foot of the Grand Staircase.',
      link: banquet && { type: 'session', id: banquet.id },
    },
  ];
  for (const { minutesAfterStart, ...fields } of templates) {
    const values = { ...fields, eventId: convention.id, targetId: null };
    await context.database.insert(announcements).values({
      ...values,
      recipientCount: (await listRecipientIds(context, values)).length,
      sentAt: addMinutes(convention.startsAt, minutesAfterStart),
    });
  }
}
