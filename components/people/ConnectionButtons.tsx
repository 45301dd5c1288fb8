import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type ConnectionAction, useConnectionAction } from '@/services/connections';

interface ConnectionButtonsProps {
  eventId: string;
  attendee: ApiSchema<'Attendee'>;
}

/** The main action of a profile whose member is not yet connected. */
export function ConnectionButtons({ eventId, attendee }: ConnectionButtonsProps) {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  const { pendingAction, runAction } = useConnectionAction(eventId, attendee);
  const getButtonProps = (action: ConnectionAction) => ({
    size: 'large' as const,
    isPending: pendingAction === action,
    isDisabled: !isOnline || pendingAction !== undefined,
    onPress: () => runAction(action),
  });

  if (attendee.connectionStatus === 'requested') {
    return <AppButton variant="neutral" label="Withdraw request" {...getButtonProps('remove')} />;
  }
  if (attendee.connectionStatus === 'incoming') {
    return (
      <View style={tw`flex-row gap-3`}>
        <AppButton
          variant="neutral"
          label="Decline"
          style={tw`flex-1`}
          {...getButtonProps('decline')}
        />
        <AppButton label="Accept" style={tw`flex-1`} {...getButtonProps('accept')} />
      </View>
    );
  }
  return <AppButton icon="person-add" label="Connect" {...getButtonProps('request')} />;
}
