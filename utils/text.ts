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
  // A word that ends in a period is a title or a middle initial, such as "Dr.".
  const words = name.split(/\s+/).filter((word) => !word.endsWith('.'));
  const initials = words.flatMap((word) => /\p{L}/u.exec(word) ?? []);
  const [first = '', ...rest] = initials;
  return `${first}${rest.pop() ?? ''}`.toUpperCase();
}
