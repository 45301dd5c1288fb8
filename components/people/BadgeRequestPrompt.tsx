import { useState } from 'react';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { Sheet } from '@/components/ui/Sheet';
import { useSocketMessage } from '@/context/RealtimeContext';
import { useConnectionButtons } from '@/hooks/useConnectionButtons';
import { useConnections } from '@/services/connections';
import { playHaptic } from '@/utils/haptics';
import { MemberHeader } from './MemberHeader';

type Connection = ApiSchema<'Connection'>;

function RequestSheet({ request, onClose }: { request: Connection; onClose(): void }) {
  const { eventId, attendee } = request;
  const getButtonProps = useConnectionButtons(eventId, attendee);
  const connections = useConnections(eventId).data ?? [request];
  const isUnanswered = connections.some(
    ({ id, status }) => id === request.id && status === 'pending',
  );
  return (
    <Sheet title="Your badge was scanned" isOpen={isUnanswered} onClose={onClose}>
      <MemberHeader member={attendee} />
      <AppButton size="large" label="Accept" {...getButtonProps('accept')} />
      <AppButton variant="text" label="Not now" onPress={onClose} />
    </Sheet>
  );
}

/** Offers a one-tap Accept, over any screen, when another member scans this member's badge. */
export function BadgeRequestPrompt() {
  const [request, setRequest] = useState<Connection>();
  useSocketMessage('connection.update', (connection) => {
    if (connection.method !== 'badge' || connection.attendee.connectionStatus !== 'incoming')
      return;
    playHaptic('success');
    setRequest(connection);
  });
  return request && <RequestSheet request={request} onClose={() => setRequest(undefined)} />;
}
