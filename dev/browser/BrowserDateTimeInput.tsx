import type { DateTimeInputProps } from '@/adapters/DateTimeInput';
import { TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

export function BrowserDateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const { colors, isDark } = useTheme();
  const [date, time] = value.split('T');
  return (
    <input
      type={mode}
      aria-label={label}
      value={mode === 'date' ? date : time}
      max={mode === 'date' ? '2099-12-31' : undefined}
      onChange={({ target }) => {
        if (target.value)
          onChange(mode === 'date' ? `${target.value}T${time}` : `${date}T${target.value}`);
      }}
      style={{
        ...TEXT_STYLES.input,
        boxSizing: 'border-box',
        width: '100%',
        height: 56,
        padding: '0 12px',
        borderRadius: 12,
        border: `1px solid ${colors.outline}`,
        background: colors.surface,
        color: colors.onSurface,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
