export function sumCounts(counts: number[] | null): number {
  return counts?.reduce((total, count) => total + count, 0) ?? 0;
}

/** `count` as a share of `total` from 0 to 1, and 0 when nothing has been counted. */
export function getShare(count: number, total: number): number {
  return total === 0 ? 0 : count / total;
}

export function formatPercent(share: number): string {
  return `${Math.round(share * 100)}%`;
}
