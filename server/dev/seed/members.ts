import type { Context } from '../../src/context.ts';
import { type User, users } from '../../src/db/schema/users.ts';
import { createUserSearchText } from '../../src/modules/users/service.ts';
import { normalizeSearchText } from '../../src/utils/text.ts';
import { DEMO_LOGINS } from '../logins.ts';

const MEMBER_COUNT = 300;

const splitList = (list: string) => list.split(/,\s+/);

// The list lengths are pairwise coprime, so that cycling through them repeats no combination.
const FIRST_NAMES = splitList(`Caleb, Eli, Noah, Omar, Isaiah, Wyatt, Mateo, Darius, Owen, Rohan,
  Julian, Malik, Connor, Andrés, Felix, Grant, Hiro, Jonah, Kwame, Levi, Miles, Nikhil, Pierce,
  Quentin, Reid, Tobias, Victor, Xavier, Zane`);
const LAST_NAMES = splitList(`Nguyen, Park, Whitfield, Siddiqui, Coleman, Brandt, Álvarez, Okoye,
  Gallagher, Mehta, Fontaine, Jefferson, O'Donnell, Peña, Novak, Sutherland, Tanaka, Weiss, Boateng,
  Hargrove, Castillo, Raman, Lockhart, Dubois, Kowalski, Abernathy, Santos, Yilmaz, Thornton,
  Eriksen, Delgado`);
const CHAPTERS = splitList(`Alpha Mu, Beta Sigma, Zeta Rho, Theta Pi, Gamma Delta, Epsilon,
  Kappa Nu, Delta Omicron, Iota Tau, Lambda Xi, Omega Beta, Chicago Alumni, Atlanta Alumni`);
const POSITIONS = splitList(`Treasurer, Delegate, Secretary, Recruitment Chair, President,
  Alternate Delegate, Philanthropy Chair, Vice President, Historian, Alumni Advisor, House Manager`);
const INTERESTS = splitList(`Mentoring, Finance, Recruitment, Golf, Community service, Startups,
  Law, Engineering, Basketball, Music, Public speaking, Hiking, Medicine, Ritual, Photography,
  Cooking, Real estate`);

/** Returns the item at `index`, wrapping around. */
export function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export function createMemberValues(index: number, overrides: Partial<User> = {}) {
  const member = {
    authSubject: `member-${index}`,
    displayName: `${getCyclicItem(FIRST_NAMES, index)} ${getCyclicItem(LAST_NAMES, index)}`,
    chapter: getCyclicItem(CHAPTERS, index),
    position: getCyclicItem(POSITIONS, index),
    interests: [0, 2, 7].map((offset) => getCyclicItem(INTERESTS, index + offset)),
    isProfileComplete: true,
    ...overrides,
  };
  const handle = normalizeSearchText(member.displayName).replace(/\W+/g, '-');
  return {
    ...member,
    searchText: createUserSearchText(member),
    socialLinks: [{ type: 'website' as const, url: `https://example.org/${handle}` }],
  };
}

/** Inserts the members. The first four are the on-site, second on-site, remote and staff logins. */
export function seedMembers({ database }: Context): Promise<User[]> {
  const { onSite, secondOnSite, remote, staff } = DEMO_LOGINS;
  const loginOverrides: Partial<User>[] = [
    { login: onSite, chapter: 'Gamma Delta', position: 'Vice President' },
    { login: secondOnSite, chapter: 'Gamma Delta', position: 'President' },
    { login: remote, chapter: 'Epsilon', position: 'Alumni Advisor' },
    { login: staff, chapter: 'Headquarters', position: 'Events Director', role: 'staff' as const },
  ].map(({ login, ...fields }) => ({
    ...fields,
    authSubject: login.subject,
    displayName: login.name,
  }));
  const values = Array.from({ length: MEMBER_COUNT }, (_, index) =>
    createMemberValues(index * 2, loginOverrides[index]),
  );
  return database.insert(users).values(values).returning();
}
