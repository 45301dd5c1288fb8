/** Replaces the items whose ids match, and appends the others. */
export function upsertById<Item extends { id: string }>(
  items: Item[],
  changedItems: Item[],
): Item[] {
  const itemsById = new Map([...items, ...changedItems].map((item) => [item.id, item]));
  return [...itemsById.values()];
}

/** Null rather than undefined, which a query takes for data that has not loaded. */
export function findById<Item extends { id: string }>(
  items: Item[],
  id: string | undefined,
): Item | null {
  return items.find((item) => item.id === id) ?? null;
}

export function removeById<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  return items.filter((item) => !ids.includes(item.id));
}

/** Orders strings by code unit, which sorts ISO 8601 UTC instants chronologically. */
export function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

export function compareIgnoringCase(left: string, right: string): number {
  return compareStrings(left.toLowerCase(), right.toLowerCase());
}
