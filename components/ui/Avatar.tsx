import { View } from 'react-native';
import { TONES } from '@/constants/palette';
import { useTheme } from '@/context/ThemeContext';
import { getInitials } from '@/utils/text';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';

const AVATAR_TONES = [TONES.primary, TONES.secondary, TONES.tertiary];

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

/** The photo is drawn over the initials, which therefore show while it loads or if it fails. */
export function Avatar({ name, photoUrl, size = 48 }: AvatarProps) {
  const { tw } = useTheme();
  const initials = getInitials(name);
  const nameHash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { foreground, background } = AVATAR_TONES[nameHash % AVATAR_TONES.length] ?? TONES.primary;
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden rounded-full bg-${background}`,
        { width: size, height: size },
      ]}
    >
      {initials ? (
        <AppText
          variant="heading"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person-outline" size={size / 2} color={foreground} />
      )}
      {photoUrl && <RemoteImage url={photoUrl} isThumbnail style={tw`absolute inset-0`} />}
    </View>
  );
}
