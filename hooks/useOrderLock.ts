import { useEffect, useRef, useState } from 'react';

/** Long enough to see an upvote register, or to start the next swipe. */
const UNLOCK_DELAY_MS = 1500;

/** Keeps `items` in their current order from `lockOrder` until shortly after `unlockOrder`. */
export function useOrderLock<Item extends { id: string }>(items: Item[]) {
  const [indexById, setIndexById] = useState<Map<string, number>>();
  const unlockTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(unlockTimer.current), []);

  // An item that arrives during the lock goes last, where it moves nothing.
  const getLockedIndex = ({ id }: Item) => indexById?.get(id) ?? Number.MAX_SAFE_INTEGER;

  return {
    orderedItems: indexById
      ? [...items].sort((left, right) => getLockedIndex(left) - getLockedIndex(right))
      : items,
    lockOrder() {
      clearTimeout(unlockTimer.current);
      setIndexById((locked) => locked ?? new Map(items.map(({ id }, index) => [id, index])));
    },
    unlockOrder() {
      clearTimeout(unlockTimer.current);
      unlockTimer.current = setTimeout(() => setIndexById(undefined), UNLOCK_DELAY_MS);
    },
  };
}
