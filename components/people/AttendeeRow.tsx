import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { Tag, type TagProps } from '@/components/ui/Tag';
import { useTheme } from '@/context/ThemeContext';
import { useConnectionButtons } from '@/hooks/useConnectionButtons';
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
  const { tw } = useTheme();
  const getButtonProps = useConnectionButtons(eventId, attendee);
  const name = attendee.displayName;

  if (attendee.connectionStatus === 'requested') {
    return (
      <AppButton
        variant="neutral"
        label="Withdraw"
        size="small"
        accessibilityLabel={`Withdraw request to ${name}`}
        {...getButtonProps('remove')}
      />
    );
  }
  if (!isGrouped)
    return (
      <AppButton
        label="Accept"
        size="small"
        accessibilityLabel={`Accept ${name}`}
        {...getButtonProps('accept')}
      />
    );
  return (
    <>
      <AppButton
        variant="neutral"
        label="Decline"
        style={tw`flex-1`}
        size="small"
        accessibilityLabel={`Decline ${name}`}
        {...getButtonProps('decline')}
      />
      <AppButton
        label="Accept"
        style={tw`flex-1`}
        size="small"
        accessibilityLabel={`Accept ${name}`}
        {...getButtonProps('accept')}
      />
    </>
  );
}

/** Memoized, so that typing in the search field does not render the rows. */
export const AttendeeRow = memo(function AttendeeRow(props: AttendeeRowProps) {
  const { eventId, attendee, isGrouped } = props;
  const navigation = useNavigation();
  const status = attendee.connectionStatus;
  const hasActions = status === 'incoming' || (isGrouped && status === 'requested');
  const actions = hasActions && <RequestActions {...props} />;
  const hasFooter = isGrouped && status === 'incoming';
  const tag = isGrouped ? undefined : CONNECTION_TAGS[status];
  return (
    <MemberRow
      member={attendee}
      trailing={tag && <Tag {...tag} />}
      trailingIcon={tag ? null : undefined}
      action={!hasFooter && actions}
      footer={hasFooter && actions}
      onPress={() => navigation.navigate('AttendeeProfile', { eventId, userId: attendee.id })}
    />
  );
});
