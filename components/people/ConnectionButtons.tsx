import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { useTheme } from '@/context/ThemeContext';
import { useConnectionButtons } from '@/hooks/useConnectionButtons';

interface ConnectionButtonsProps {
  eventId: string;
  attendee: ApiSchema<'Attendee'>;
}

/** The main action of a profile whose member is not yet connected. */
export function ConnectionButtons({ eventId, attendee }: ConnectionButtonsProps) {
  const { tw } = useTheme();
  const getButtonProps = useConnectionButtons(eventId, attendee);

  if (attendee.connectionStatus === 'requested') {
    return (
      <AppButton
        size="large"
        variant="neutral"
        label="Withdraw request"
        {...getButtonProps('remove')}
      />
    );
  }
  if (attendee.connectionStatus === 'incoming') {
    return (
      <View style={tw`flex-row gap-3`}>
        <AppButton
          size="large"
          variant="neutral"
          label="Decline"
          style={tw`flex-1`}
          {...getButtonProps('decline')}
        />
        <AppButton size="large" label="Accept" style={tw`flex-1`} {...getButtonProps('accept')} />
      </View>
    );
  }
  return (
    <AppButton size="large" icon="person-add" label="Connect" {...getButtonProps('request')} />
  );
}
