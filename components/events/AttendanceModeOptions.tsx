import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { OptionRow } from '@/components/inputs/OptionRow';
import { ATTENDANCE_MODE_LABELS } from '@/constants/labels';
import { useTheme } from '@/context/ThemeContext';

type AttendanceMode = ApiSchema<'AttendanceMode'>;

const OPTIONS = [
  {
    mode: 'in_person',
    icon: 'location-outline',
    description: 'With a badge, maps and local guides',
  },
  { mode: 'remote', icon: 'videocam-outline', description: 'Join sessions, Q&A and polls online' },
] as const;

interface AttendanceModeOptionsProps {
  value: AttendanceMode | undefined;
  onChange(value: AttendanceMode): void;
}

export function AttendanceModeOptions({ value, onChange }: AttendanceModeOptionsProps) {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label="How you attend" style={tw`gap-3`}>
      {OPTIONS.map(({ mode, ...option }) => (
        <OptionRow
          key={mode}
          {...option}
          label={ATTENDANCE_MODE_LABELS[mode]}
          isSelected={value === mode}
          onPress={() => onChange(mode)}
        />
      ))}
    </View>
  );
}
