import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { type ColorRole, type Tone, TONES } from '@/constants/palette';
import { useTheme } from '@/context/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'onSurface' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ name, tone = 'primary', size = 40 }: IconDiscProps) {
  const { tw } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        tw`items-center justify-center rounded-full bg-${background}`,
        { width: size, height: size },
      ]}
    >
      <Icon name={name} size={size / 2} color={foreground} />
    </View>
  );
}
