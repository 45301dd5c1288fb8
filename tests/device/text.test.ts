import { normalizeSearchText } from '@/utils/search';
import { getInitials } from '@/utils/text';
import { listTimeZoneOptions } from '@/utils/timeZones';

it.each([
  ['Dr. Marcus T. Reed', 'MR'],
  ['Christopher Abernathy III', 'CA'],
  ['Élias', 'É'],
])('gives %s the initials %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it.each(['José O’Neil', 'Jose\u0301 O’Neil'])('normalizes %j for a search', (text) => {
  expect(normalizeSearchText(text)).toBe("jose o'neil");
});

it('offers a zone that the zone list folds into another', () => {
  expect(listTimeZoneOptions('UTC')).toContainEqual(expect.objectContaining({ label: 'Detroit' }));
});
