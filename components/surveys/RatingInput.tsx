import { View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StarIcon } from '@/components/ui/StarIcon';
import { RATING_LABELS } from '@/constants/labels';
import { useTheme } from '@/context/ThemeContext';
import { playHaptic } from '@/utils/haptics';
import { formatCount } from '@/utils/text';

const STAR_SIZE = 32;

interface RatingInputProps {
  label: string;
  /** One of `RATING_LABELS`, or empty. */
  value: string;
  onChange(value: string): void;
}

export function RatingInput({ label, value, onChange }: RatingInputProps) {
  const { tw } = useTheme();
  const selectedIndex = RATING_LABELS.indexOf(value);
  return (
    <Card style={tw`items-center px-2 py-3`}>
      <View role="radiogroup" aria-label={label} style={tw`flex-row`}>
        {RATING_LABELS.map((ratingLabel, index) => (
          <Touchable
            key={ratingLabel}
            role="radio"
            aria-checked={index === selectedIndex}
            label={`${formatCount(index + 1, 'star')}, ${ratingLabel}`}
            onPress={() => {
              playHaptic('selection');
              onChange(ratingLabel);
            }}
            style={tw`h-12 w-12 items-center justify-center`}
          >
            <StarIcon isFilled={index <= selectedIndex} size={STAR_SIZE} />
          </Touchable>
        ))}
      </View>
      <AppText variant="metadata">{selectedIndex >= 0 ? value : 'Tap a star'}</AppText>
    </Card>
  );
}
