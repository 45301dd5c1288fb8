import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  onPress(): void;
  /** When set, the chip is one of a group of radio buttons. */
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** A 36-point pill inside a 44-point target. */
export function ChoiceChip({
  label,
  onPress,
  isSelected,
  trailingIcon,
  accessibilityLabel = label,
}: ChoiceChipProps) {
  const { tw } = useTheme();
  const color = isSelected ? 'onPrimaryFixed' : 'onSurface';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={accessibilityLabel}
      onPress={() => onPress()}
      style={tw`max-w-full py-1`}
    >
      <View
        style={tw.style(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3.5',
          isSelected ? 'bg-primaryFixed' : 'bg-surfaceVariant',
        )}
      >
        <AppText variant="label" color={color} numberOfLines={1} style={tw`shrink text-[13px]`}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}
