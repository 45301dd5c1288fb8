import { ActivityIndicator, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAnimatedWidth } from '@/components/ui/ProgressTrack';
import { useTheme } from '@/context/ThemeContext';
import { formatPercent } from '@/utils/results';

interface PollOptionProps {
  label: string;
  /** The option's share of the votes. Undefined while the results are withheld. */
  share: number | undefined;
  isSelected: boolean;
  isPending: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** A choice row that fills to its share of the votes. */
export function PollOption({
  label,
  share,
  isSelected,
  isPending,
  isDisabled,
  onPress,
}: PollOptionProps) {
  const { tw, colors } = useTheme();
  const widthStyle = useAnimatedWidth(share ?? 0);
  const percent = share === undefined ? undefined : formatPercent(share);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={percent ? `${label}, ${percent}` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={tw.style(
        'overflow-hidden rounded-2xl border bg-surface',
        isSelected ? 'border-primary' : 'border-outlineVariant',
      )}
    >
      <Animated.View
        style={[
          tw.style(
            'absolute bottom-0 left-0 top-0',
            isSelected ? 'bg-primaryContainer' : 'bg-surfaceVariant',
          ),
          widthStyle,
        ]}
      />
      <View style={tw`min-h-12 flex-row items-center gap-2 px-4 py-3`}>
        <AppText variant="label" style={tw`flex-1`}>
          {label}
        </AppText>
        {isPending && <ActivityIndicator color={colors.primary} />}
        {isSelected && !isPending && <Icon name="checkmark-circle" color="primary" />}
        {!isSelected && !percent && <Icon name="ellipse-outline" color="outline" />}
        {percent && <AppText variant="label">{percent}</AppText>}
      </View>
    </Touchable>
  );
}
