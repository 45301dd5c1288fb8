import { useQueryClient } from '@tanstack/react-query';
import { View } from 'react-native';
import { getLastSavedTime } from '@/context/queryPersistence';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { formatMonthDay, formatTime, getDayDifference } from '@/utils/time';
import { Notice } from './Notice';

function OfflineNotice() {
  const { tw } = useTheme();
  const nowMs = useCurrentTime();
  const timeZone = useDeviceTimeZone();
  const savedAtMs = getLastSavedTime(useQueryClient()) ?? nowMs;
  const isToday = getDayDifference(savedAtMs, nowMs, timeZone) === 0;
  const savedText = isToday
    ? `at ${formatTime(savedAtMs, timeZone)}`
    : `on ${formatMonthDay(savedAtMs, timeZone)}`;
  return (
    <View style={tw`px-5 pb-3`}>
      <Notice
        tone="tertiary"
        icon="cloud-offline-outline"
        title="Offline"
        message={`Showing what was saved ${savedText}`}
      />
    </View>
  );
}

export function OfflineBanner() {
  return useIsOnline() ? null : <OfflineNotice />;
}
