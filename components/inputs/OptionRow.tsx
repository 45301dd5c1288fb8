import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Icon, IconDisc, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';

const MARK_ICONS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface OptionRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function OptionRow({
  label,
  description,
  icon,
  role = 'radio',
  isSelected,
  isDisabled,
  onPress,
}: OptionRowProps) {
  const { tw } = useTheme();
  return (
    <TouchableCard
      role={role}
      label={description ? `${label}, ${description}` : label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={tw.style('min-h-13 flex-row items-center gap-3 py-3', isSelected && 'border-primary')}
    >
      {icon && <IconDisc name={icon} />}
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="rowTitle">{label}</AppText>
        {!!description && <AppText variant="metadata">{description}</AppText>}
      </View>
      <Icon
        name={MARK_ICONS[role][isSelected ? 'on' : 'off']}
        size={22}
        color={isSelected ? 'primary' : 'outline'}
      />
    </TouchableCard>
  );
}
