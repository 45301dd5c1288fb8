import { useNavigation } from '@react-navigation/native';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { IconAction } from '@/components/buttons/IconAction';
import { Tag, type TagProps } from '@/components/ui/Tag';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useConnectionAction } from '@/services/connections';
import { MemberRow } from './MemberRow';

export const CONNECTION_TAGS: Partial<Record<ApiSchema<'ConnectionStatus'>, TagProps>> = {
  connected: { label: 'Connected', icon: 'checkmark' },
  requested: { label: 'Requested', tone: 'secondary' },
  self: { label: 'You', tone: 'neutral' },
};

interface AttendeeRowProps {
  eventId: string;
  attendee: ApiSchema<'Attendee'>;
  /** Under a heading that states the status, the row shows actions in place of a tag. */
  isGrouped?: boolean;
}

function RequestActions({ eventId, attendee, isGrouped }: AttendeeRowProps) {
  const { pendingAction, runAction } = useConnectionAction(eventId, attendee);
  const isDisabled = !useIsOnline() || pendingAction !== undefined;
  const name = attendee.displayName;
  if (attendee.connectionStatus === 'requested') {
    return (
      <AppButton
        size="small"
        variant="neutral"
        label="Withdraw"
        accessibilityLabel={`Withdraw request to ${name}`}
        isPending={pendingAction === 'remove'}
        isDisabled={isDisabled}
        onPress={() => runAction('remove')}
      />
    );
  }
  return (
    <>
      {isGrouped && (
        <IconAction
          icon="close"
          color="onSurfaceVariant"
          label={`Decline ${name}`}
          isDisabled={isDisabled}
          onPress={() => runAction('decline')}
        />
      )}
      <AppButton
        size="small"
        label="Accept"
        accessibilityLabel={`Accept ${name}`}
        isPending={pendingAction === 'accept'}
        isDisabled={isDisabled}
        onPress={() => runAction('accept')}
      />
    </>
  );
}

export function AttendeeRow(props: AttendeeRowProps) {
  const { eventId, attendee, isGrouped } = props;
  const navigation = useNavigation();
  const status = attendee.connectionStatus;
  const hasActions = status === 'incoming' || (isGrouped && status === 'requested');
  const tag = isGrouped ? undefined : CONNECTION_TAGS[status];
  return (
    <MemberRow
      member={attendee}
      trailing={tag && <Tag {...tag} />}
      trailingIcon={tag ? null : undefined}
      action={hasActions && <RequestActions {...props} />}
      onPress={() => navigation.navigate('AttendeeProfile', { eventId, userId: attendee.id })}
    />
  );
}
