import * as Clipboard from 'expo-clipboard';
import { Share, View } from 'react-native';
import { IconAction } from '@/components/buttons/IconAction';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createJoinLink } from '@/navigators/linking';
import { useRotateEventCode } from '@/services/events';
import { requestConfirmation } from '@/store/confirmation';
import { showToast } from '@/utils/toast';

interface EventCodeCardProps {
  eventId: string;
  eventName: string;
  code: string;
}

export function EventCodeCard({ eventId, eventName, code }: EventCodeCardProps) {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  const rotateCode = useRotateEventCode(eventId);

  async function copyCode() {
    await Clipboard.setStringAsync(code);
    showToast('success', 'Event code copied');
  }

  function shareCode() {
    const message = `Join ${eventName} on Conclave with the event code ${code}.\n${createJoinLink(code)}`;
    Share.share({ message }).catch(() =>
      showToast('error', "Sharing isn't available", 'Copy the code instead.'),
    );
  }

  async function confirmRotation() {
    const isConfirmed = await requestConfirmation({
      title: 'Replace the event code?',
      message: `${code} stops working at once. Members who have already joined stay in.`,
      confirmLabel: 'Replace code',
      isDestructive: true,
    });
    if (isConfirmed) rotateCode.mutate();
  }

  return (
    <Card style={tw`flex-row flex-wrap items-center py-3 pr-2`}>
      <View style={tw`grow`}>
        <AppText variant="overline">Event code</AppText>
        <AppText variant="heading" selectable style={tw`tracking-[3px]`}>
          {code}
        </AppText>
      </View>
      <IconAction
        icon="copy-outline"
        size={22}
        color="primary"
        label="Copy event code"
        onPress={copyCode}
      />
      <IconAction
        icon="share-outline"
        size={22}
        color="primary"
        label="Share event code"
        onPress={shareCode}
      />
      <IconAction
        icon="refresh-outline"
        size={22}
        color="primary"
        label="Replace event code"
        isDisabled={!isOnline || rotateCode.isPending}
        onPress={confirmRotation}
      />
    </Card>
  );
}
