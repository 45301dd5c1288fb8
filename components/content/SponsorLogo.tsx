import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { PALETTES } from '@/constants/palette';
import { useTheme } from '@/context/ThemeContext';
import { getInitials } from '@/utils/text';

/** The tile is white in both modes, because logos are drawn for a light background. */
export function SponsorLogo({
  sponsor: { name, logoUrl },
  size = 48,
}: {
  sponsor: ApiSchema<'Sponsor'>;
  size?: number;
}) {
  const { tw } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden bg-secondaryContainer`,
        { width: size, height: size, borderRadius: size / 4 },
      ]}
    >
      <AppText
        variant="heading"
        color="secondary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
      {logoUrl && (
        <RemoteImage
          url={logoUrl}
          isThumbnail
          contentFit="contain"
          style={[tw`absolute inset-0`, { backgroundColor: PALETTES.light.surface }]}
        />
      )}
    </View>
  );
}
