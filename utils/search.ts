function removeAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'");
}

/** Lower-cases `text`, removes its accents and straightens the apostrophe that iOS types. */
export function normalizeSearchText(text: string): string {
  // Only the runs outside ASCII are decomposed, which spares nearly all of a large schedule's text.
  return text.replace(/[\u0080-\uffff]+/g, removeAccents).toLowerCase();
}

/** Returns a test of whether normalized text contains every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

export function filterBySearch<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  if (query.trim() === '') return items;
  const isMatch = createSearchMatcher(query);
  return items.filter((item) => isMatch(normalizeSearchText(getText(item))));
}
