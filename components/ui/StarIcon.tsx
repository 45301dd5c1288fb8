import { View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { Icon } from './Icon';

/** A filled star is gold with a darker edge, which keeps its contrast on a white card. */
export function StarIcon({ isFilled, size }: { isFilled: boolean; size: number }) {
  const { tw } = useTheme();
  return (
    <View>
      {isFilled && (
        <View style={tw`absolute`}>
          <Icon name="star" size={size} color="tertiaryFixed" />
        </View>
      )}
      <Icon name="star-outline" size={size} color={isFilled ? 'tertiary' : 'onSurfaceVariant'} />
    </View>
  );
}
