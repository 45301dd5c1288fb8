import type { Context } from '../../../src/context.ts';
import type { Event } from '../../../src/db/schema/events.ts';
import { type ContentPage, contentPages } from '../../../src/db/schema/pages.ts';
import { storeArtwork } from '../artwork.ts';
import { getLocalDate } from '../timeShift.ts';
import { CONFERENCE_LEVEL_SVG, LOBBY_LEVEL_SVG } from './floorPlans.ts';

const WELCOME_BODY = `Brothers, welcome to Chicago. For three days we will elect our officers, set our course and **remember why we joined**.

## Make the most of it

- Star the sessions you want, and we will remind you ten minutes ahead
- Meet five brothers from other chapters
- Join the service project, where we pack 5,000 book bags

> Leave with more friends than you came with.

Questions? Visit the registration desk or [email the Conclave team](mailto:conclave@example.org).`;

const VOTING_BODY = `Each chapter in good standing has two votes.

## On the floor

1. Check in at the credentials desk
2. Sit with your province
3. Vote when the chair calls the question

| Motion | Needs |
| --- | --- |
| Resolution | A majority |
| Bylaw amendment | Two thirds |

Read the [standing rules](https://example.org/standing-rules) before the first session.`;

const HOTEL_BODY = `## Wifi

Join **Conclave-Guest**. No password is needed.

## Check-out

Check-out is at noon. The bell desk holds bags until the river cruise returns.

## Help at any hour

Call the duty officer on [312 555 0100](tel:+13125550100).`;

const ATTIRE = [
  [
    0,
    'Business casual',
    'Collared shirt and slacks for sessions. Add a **jacket and tie** for the ritual exemplification.',
  ],
  [
    1,
    'Badge attire',
    'Jacket, tie and badge for the business session. Bring a T-shirt for the service project.',
  ],
  [1, 'Black tie', "A tuxedo or dark suit for the Founders' Banquet and the Conclave photograph."],
  [
    2,
    'Chapter letters',
    'Wear your letters with pride. It gets cool on the river, so bring a layer.',
  ],
] as const;

const GUIDES = [
  [
    'Food',
    "Sal's Deep Dish",
    '4 min walk',
    'The classic. Call ahead for more than eight, and allow 45 minutes for the oven.',
  ],
  [
    'Food',
    'Wacker Street Tacos',
    '6 min walk',
    'Quick, cheap and open until 2 AM. **10% off** with your badge.',
  ],
  ['Food', 'The Stockyard Room', '0.8 mi', 'A steakhouse with private rooms for chapter dinners.'],
  [
    'Coffee',
    'Drawbridge Coffee',
    'Across the street',
    'Opens at 6 AM, with a shorter line than the lobby.',
  ],
  [
    'Essentials',
    'Loop Pharmacy',
    '3 min walk',
    'Open all night. Chargers, razors and pain relief.',
  ],
  [
    'Essentials',
    'Michigan Avenue Formalwear',
    '9 min walk',
    'Same-day tuxedo rental and pressing.',
  ],
] as const;

export async function seedPages(context: Context, convention: Event): Promise<ContentPage[]> {
  const storeMap = (svg: string) => storeArtwork(context, 'page_image', svg);
  const pages: Omit<typeof contentPages.$inferInsert, 'eventId'>[] = [
    {
      kind: 'page',
      title: 'Welcome from the Grand President',
      body: WELCOME_BODY,
      inPersonOnly: false,
    },
    { kind: 'page', title: 'How voting works', body: VOTING_BODY, inPersonOnly: false },
    { kind: 'page', title: 'Hotel and wifi', body: HOTEL_BODY },
    {
      kind: 'map',
      title: 'Lobby level',
      body: 'Registration, the Exhibit Hall and the State Room.',
      imageMediaId: await storeMap(LOBBY_LEVEL_SVG),
    },
    {
      kind: 'map',
      title: 'Second floor',
      body: 'The Grand Ballroom and the workshop rooms.',
      imageMediaId: await storeMap(CONFERENCE_LEVEL_SVG),
    },
    ...ATTIRE.map(([dayIndex, title, body]) => ({
      kind: 'attire' as const,
      title,
      body,
      day: getLocalDate(convention.startsAt, convention.timeZone, dayIndex),
    })),
    ...GUIDES.map(([category, title, distanceText, body]) => ({
      kind: 'guide' as const,
      category,
      title,
      distanceText,
      body,
    })),
  ];
  return context.database
    .insert(contentPages)
    .values(
      pages.map((page, sortOrder) => ({
        inPersonOnly: true,
        ...page,
        sortOrder,
        eventId: convention.id,
      })),
    )
    .returning();
}

export async function seedAcademyPage(context: Context, academy: Event): Promise<void> {
  await context.database.insert(contentPages).values({
    eventId: academy.id,
    kind: 'page',
    title: 'Before you join',
    body: "Have your chapter's **budget** and **calendar** at hand. We will work on both.",
  });
}
