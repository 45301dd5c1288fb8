import { useState } from 'react';
import type { ApiSchema } from '@/api/types';
import { IconAction } from '@/components/buttons/IconAction';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { confirmBlock, useBlockMember, useUnblockMember } from '@/services/blocks';
import { useConnectionAction } from '@/services/connections';
import { requestConfirmation } from '@/store/confirmation';

interface AttendeeMenuProps {
  eventId: string;
  attendee: ApiSchema<'AttendeeProfile'>;
}

export function AttendeeMenu({ eventId, attendee }: AttendeeMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isOnline = useIsOnline();
  const { pendingAction, runAction } = useConnectionAction(eventId, attendee);
  const blockMember = useBlockMember();
  const unblockMember = useUnblockMember();
  const isPending = pendingAction !== undefined || blockMember.isPending || unblockMember.isPending;

  async function blockAttendee() {
    if (await confirmBlock(attendee.displayName)) blockMember.mutate(attendee.id);
  }

  async function confirmDisconnect() {
    const isConfirmed = await requestConfirmation({
      title: `Disconnect from ${attendee.displayName}?`,
      message:
        "You stop seeing each other's links. He isn't notified, and you both keep your points.",
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) runAction('remove');
  }

  return (
    <>
      <IconAction
        icon="ellipsis-horizontal"
        label="More actions"
        isDisabled={!isOnline || isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={attendee.displayName}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          attendee.connectionStatus === 'connected' && {
            title: 'Disconnect',
            subtitle: 'Stop sharing links',
            icon: 'person-remove-outline',
            tone: 'error',
            onPress: confirmDisconnect,
          },
          attendee.isBlocked
            ? {
                title: 'Unblock',
                subtitle: 'See his posts and requests again',
                icon: 'eye-outline',
                onPress: () => unblockMember.mutate(attendee.id),
              }
            : {
                title: 'Block',
                subtitle: 'Hide his posts and requests',
                icon: 'ban-outline',
                tone: 'error',
                onPress: blockAttendee,
              },
        ]}
      />
    </>
  );
}
