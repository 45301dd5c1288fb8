import { useQueryClient } from '@tanstack/react-query';
import { Linking, Platform } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '@/services/notificationPermission';
import { showToast } from '@/utils/toast';

/** Android 12, the first version that asks the member to allow exact alarms. */
const EXACT_ALARM_API_LEVEL = 31;

function openSystemSettings(intentAction?: string): void {
  const opening = intentAction ? Linking.sendIntent(intentAction) : Linking.openSettings();
  opening.catch(() => showToast('error', "Your phone's settings couldn't be opened"));
}

export function NotificationSettings() {
  const queryClient = useQueryClient();
  const permission = useNotificationPermission();
  const rowProps = {
    icon: 'notifications-outline',
    title: 'Alerts',
    subtitle: 'Reminders and announcements',
  } as const;

  if (permission === 'denied') {
    return (
      <Notice
        tone="tertiary"
        icon="notifications-off-outline"
        message="Notifications are off, so your phone won't alert you. Reminders and announcements still appear in the app's feed."
      >
        <AppButton size="small" label="Open phone settings" onPress={openSystemSettings} />
      </Notice>
    );
  }
  if (permission !== 'granted') {
    return (
      <ListRow
        {...rowProps}
        action={
          <AppButton
            size="small"
            label="Turn on"
            onPress={() => void requestNotificationPermission(queryClient)}
          />
        }
      />
    );
  }
  return (
    <>
      <ListRow
        {...rowProps}
        trailing={<Tag label="On" />}
        trailingIcon="open-outline"
        onPress={openSystemSettings}
      />
      {Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL && (
        <ListRow
          icon="alarm-outline"
          tone="tertiary"
          title="On-time reminders"
          subtitle="Allow alarms for Conclave, or Android may remind you late."
          trailingIcon="open-outline"
          onPress={() => openSystemSettings('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')}
        />
      )}
    </>
  );
}
