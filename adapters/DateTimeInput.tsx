import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { SelectBox } from '@/components/inputs/SelectBox';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/context/ThemeContext';
import { formatDate, formatTime } from '@/utils/time';

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** A wall-clock time, yyyy-MM-ddTHH:mm. The input changes only the part that `mode` names. */
  value: string;
  onChange(value: string): void;
}

export function NativeDateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const { isDark, tw } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The picker runs in UTC, so that the device's own zone and DST gaps cannot shift the value.
  const instant = `${value}:00Z`;
  const pickerProps = {
    mode,
    value: new Date(instant),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(0, 16)),
  };

  function openPicker() {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <SelectBox
        label={label}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        value={(mode === 'date' ? formatDate : formatTime)(instant, 'UTC')}
        onPress={openPicker}
      />
      <Sheet title={label} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <DateTimePicker
          {...pickerProps}
          display="spinner"
          themeVariant={isDark ? 'dark' : 'light'}
          style={tw`self-center`}
        />
        <AppButton label="Done" onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}
