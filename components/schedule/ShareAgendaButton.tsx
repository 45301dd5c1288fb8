import { ActivityIndicator } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { IconAction } from '@/components/buttons/IconAction';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShareDownload } from '@/services/files';
import { getAgendaChanges } from '@/store/agendaQueue';
import { showToast } from '@/utils/toast';

export function ShareAgendaButton({ event }: { event: ApiSchema<'Event'> }) {
  const { tw, colors } = useTheme();
  const isOnline = useIsOnline();
  const share = useShareDownload();

  function shareAgenda() {
    // The server writes the file, so it would lack the changes that are still queued.
    if (!isOnline || getAgendaChanges().length > 0) {
      showToast('info', 'Connect to share your agenda', 'It has to be in sync first.');
      return;
    }
    share.mutate({
      path: `/events/${event.id}/agenda.ics`,
      title: `${event.name} agenda`,
      mimeType: 'text/calendar',
    });
  }

  if (share.isPending)
    return (
      <ActivityIndicator
        aria-label="Preparing your agenda"
        color={colors.primary}
        style={tw`h-11 w-11`}
      />
    );
  return (
    <IconAction
      icon="share-outline"
      label="Share my agenda"
      color={isOnline ? undefined : 'outline'}
      onPress={shareAgenda}
    />
  );
}
