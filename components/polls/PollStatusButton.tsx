import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSetPollStatus } from '@/services/polls';

const TRANSITIONS = {
  draft: { label: 'Open poll', nextStatus: 'live' },
  live: { label: 'Close poll', nextStatus: 'closed' },
  closed: { label: 'Reopen poll', nextStatus: 'live' },
} as const;

export function PollStatusButton({
  poll,
  isMainAction,
}: {
  poll: ApiSchema<'Poll'>;
  isMainAction?: boolean;
}) {
  const isOnline = useIsOnline();
  const setStatus = useSetPollStatus(poll.id);
  const { label, nextStatus } = TRANSITIONS[poll.status];
  return (
    <AppButton
      label={label}
      accessibilityLabel={`${label}: ${poll.question}`}
      size={isMainAction ? 'large' : 'small'}
      variant={isMainAction ? 'primary' : 'tonal'}
      isPending={setStatus.isPending}
      isDisabled={!isOnline}
      onPress={() => setStatus.mutate(nextStatus)}
    />
  );
}
