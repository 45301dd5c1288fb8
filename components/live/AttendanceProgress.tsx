import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { useTheme } from '@/context/ThemeContext';
import { formatDuration } from '@/utils/time';

export function AttendanceProgress({ attendance }: { attendance: ApiSchema<'VirtualAttendance'> }) {
  const { tw } = useTheme();
  const { attendedSeconds, requiredSeconds } = attendance;
  const remainingMs = (requiredSeconds - attendedSeconds) * 1000;
  const isComplete = remainingMs <= 0;
  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-1.5`}>
        <Icon
          name={isComplete ? 'checkmark-circle' : 'time-outline'}
          size={16}
          color={isComplete ? 'primary' : 'onSurfaceVariant'}
        />
        <AppText variant="metadata" color={isComplete ? 'primary' : undefined} style={tw`flex-1`}>
          {isComplete
            ? 'Attendance recorded'
            : `${formatDuration(remainingMs)} more to count as attended`}
        </AppText>
      </View>
      <ProgressTrack label="Attendance" progress={attendedSeconds / requiredSeconds} />
    </View>
  );
}
