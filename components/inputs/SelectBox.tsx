import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';

interface SelectBoxProps {
  label: string;
  value: string;
  placeholder?: string;
  icon?: IconName;
  hasError?: boolean;
  onPress(): void;
}

/** Looks like a text box, and opens a picker. */
export function SelectBox({
  label,
  value,
  placeholder = 'Choose',
  icon = 'chevron-down',
  hasError,
  onPress,
}: SelectBoxProps) {
  const { tw } = useTheme();
  return (
    <Touchable
      label={`${label}: ${value || placeholder}`}
      onPress={() => onPress()}
      style={tw.style(
        'min-h-14 flex-row items-center gap-2 rounded-xl border bg-surface px-4 py-2',
        hasError ? 'border-error' : 'border-outline',
      )}
    >
      <AppText
        variant="input"
        color={value ? 'onSurface' : 'onSurfaceVariant'}
        numberOfLines={2}
        style={tw`flex-1`}
      >
        {value || placeholder}
      </AppText>
      <Icon name={icon} size={18} color="onSurfaceVariant" />
    </Touchable>
  );
}
