const numberFormatter = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** "1 vote" or "1,284 votes" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinMetadata(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

export function getInitials(name: string): string {
  // Skips titles and middle initials, which end in a period, and generational suffixes.
  const words = name.split(/\s+/).filter((word) => !/\.$|^(Jr|Sr|II|III|IV)$/.test(word));
  const initials = words.flatMap((word) => /\p{L}/u.exec(word) ?? []);
  const [first = '', ...rest] = initials;
  return `${first}${rest.pop() ?? ''}`.toUpperCase();
}
