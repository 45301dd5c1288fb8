import type { ApiSchema } from '@/api/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type ConnectionAction, useConnectionAction } from '@/services/connections';

/** Returns a function that gives an action's button its handler and pending and disabled states. */
export function useConnectionButtons(eventId: string, attendee: ApiSchema<'Attendee'>) {
  const isOnline = useIsOnline();
  const { pendingAction, runAction } = useConnectionAction(eventId, attendee);
  return (action: ConnectionAction) => ({
    isPending: pendingAction === action,
    isDisabled: !isOnline || pendingAction !== undefined,
    onPress: () => runAction(action),
  });
}
