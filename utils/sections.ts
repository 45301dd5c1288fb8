export type SectionRow<Item> =
  { type: 'header'; key: string; label: string } | { type: 'item'; key: string; item: Item };

/** Groups items under their label. Groups keep the order of their first item. */
export function createSectionRows<Item extends { id: string }>(
  items: Item[],
  getLabel: (item: Item) => string,
): SectionRow<Item>[] {
  const rowsByLabel = new Map<string, SectionRow<Item>[]>();
  for (const item of items) {
    const label = getLabel(item);
    // Labels are shown in capitals, so "Food" and "food" are one group.
    const key = label.toLowerCase();
    const rows = rowsByLabel.get(key) ?? [{ type: 'header', key, label }];
    rows.push({ type: 'item', key: item.id, item });
    rowsByLabel.set(key, rows);
  }
  return [...rowsByLabel.values()].flat();
}
