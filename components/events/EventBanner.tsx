import { type PropsWithChildren, useId } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { useTheme } from '@/context/ThemeContext';

const COLUMN_OFFSETS = [26, 47, 68, 89, 110];

function Gradient({
  from,
  to,
  opacities,
}: {
  from: string;
  to: string;
  opacities: [number, number];
}) {
  const { tw } = useTheme();
  const id = useId();
  return (
    <Svg style={tw`absolute inset-0`} width="100%" height="100%" aria-hidden>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0.5" x2="1" y2="0.5">
          <Stop offset="0" stopColor={from} stopOpacity={opacities[0]} />
          <Stop offset="1" stopColor={to} stopOpacity={opacities[1]} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

function DefaultArtwork() {
  const { tw, colors } = useTheme();
  return (
    <>
      <Gradient from={colors.brand} to={colors.brandGlow} opacities={[1, 1]} />
      <Svg
        style={tw`absolute inset-0`}
        width="100%"
        height="100%"
        viewBox="0 0 150 150"
        preserveAspectRatio="xMaxYMid meet"
        aria-hidden
      >
        <G fill={colors.primaryFixed}>
          <Circle cx={73} cy={58} r={72} opacity={0.16} />
          <Path d="M73 22 L132 56 H14 Z M17 58 H129 V63 H17 Z" opacity={0.6} />
          {COLUMN_OFFSETS.map((x) => (
            <Rect key={x} x={x} y={66} width={10} height={52} rx={3} opacity={0.42} />
          ))}
          <Rect x={14} y={122} width={118} height={6} rx={3} opacity={0.42} />
        </G>
        <Circle cx={73} cy={43} r={5} fill={colors.tertiaryFixed} />
      </Svg>
    </>
  );
}

interface EventBannerProps {
  bannerUrl: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The event's banner over the default artwork. A scrim keeps `children` legible on any image. */
export function EventBanner({ bannerUrl, style, children }: PropsWithChildren<EventBannerProps>) {
  const { tw, colors } = useTheme();
  return (
    <View style={[tw`overflow-hidden bg-brand`, style]}>
      <DefaultArtwork />
      {bannerUrl && <RemoteImage url={bannerUrl} style={tw`absolute inset-0`} />}
      {children && bannerUrl && (
        <Gradient from={colors.brand} to={colors.brand} opacities={[0.92, 0.3]} />
      )}
      {children}
    </View>
  );
}
