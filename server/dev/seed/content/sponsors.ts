import type { Context } from '../../../src/context.ts';
import { sponsors } from '../../../src/db/schema/sponsors.ts';
import { storeArtwork } from '../artwork.ts';

/** `mark` is SVG on a 100 by 100 grid, drawn in white on `color`. */
const SPONSORS = [
  {
    name: 'Lakeview Capital',
    tier: 'platinum',
    color: '#123C8C',
    mark: '<path d="M24 70V52h12v18zm20 0V40h12v30zm20 0V28h12v42z"/>',
    description:
      'Wealth management founded by two Gamma Delta alumni. Lakeview underwrites the scholarship luncheon and takes six summer analysts from our chapters each year.',
  },
  {
    name: 'Northlight Robotics',
    tier: 'platinum',
    color: '#0B6B5D',
    mark: '<path d="M50 20l8 22 22 8-22 8-8 22-8-22-22-8 22-8z"/>',
    description:
      'Warehouse robots, designed and built in Chicago. Bring your résumé to booth 2: engineers are interviewing all weekend.',
  },
  {
    name: 'Hale & Crest Jewelers',
    tier: 'gold',
    color: '#8A5A00',
    mark: '<path d="M34 30h32l12 15-28 31-28-31z"/>',
    description:
      'Official jeweler of the fraternity since 1921. Badges, rings and officer jewels, with free cleaning at booth 5.',
  },
  {
    name: 'Ironwood Insurance',
    tier: 'gold',
    color: '#7A1F3D',
    mark: '<path d="M50 22l24 9v19c0 15-11 24-24 29-13-5-24-14-24-29V31z"/>',
    description: 'Property and liability cover for chapter houses and their corporations.',
  },
  {
    name: 'Commons Kitchen',
    tier: 'silver',
    color: '#B4471B',
    mark: '<path d="M22 48h56a28 28 0 0 1-56 0z"/><circle cx="50" cy="32" r="8"/>',
    description: 'Chefs and meal plans for 140 chapter houses.',
  },
  {
    name: 'Letterman Supply Co.',
    tier: 'silver',
    color: '#47307F',
    mark: '<path d="M26 24h6v54h-6zm10 2l42 17-42 17z"/>',
    description: 'Licensed apparel, flags and banners. Conclave shirts are at booth 9.',
  },
  {
    name: 'Read Ahead Chicago',
    tier: 'partner',
    color: '#1F6FA8',
    mark: '<path d="M22 30l26 6v38l-26-6zm56 0l-26 6v38l26-6z"/>',
    description:
      'Our service partner. Every book bag that we pack goes to a Chicago public school pupil.',
  },
  {
    name: 'Steady Minds Foundation',
    tier: 'partner',
    color: '#3E7A35',
    mark: '<path d="M28 72c0-30 16-44 46-44 0 30-14 44-46 44z"/>',
    description: 'Free, confidential counseling for undergraduates, day and night.',
  },
] as const;

export async function seedSponsors(context: Context, eventId: string): Promise<void> {
  for (const { color, mark, ...sponsor } of SPONSORS) {
    const logoSvg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">
      <rect width="100" height="100" fill="${color}"/><g fill="#FFFFFF">${mark}</g></svg>`;
    const website = `https://example.org/${sponsor.name.split(' ')[0]?.toLowerCase()}`;
    await context.database.insert(sponsors).values({
      ...sponsor,
      eventId,
      logoMediaId: await storeArtwork(context, 'sponsor_logo', logoSvg),
      links: [
        { label: 'Website', url: website },
        { label: 'Careers and internships', url: `${website}/careers` },
      ],
    });
  }
}
