import { useEffect } from 'react';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import type { StreamViewProps } from '@/adapters/StreamView';
import { PALETTES } from '@/constants/palette';
import { FONT_FAMILIES } from '@/constants/typography';

const { brand, brandGlow, onBrand, primaryFixed, tertiaryFixed, scrim, secondary } = PALETTES.dark;
const BAR_HEIGHTS = [18, 28, 42, 58];
const AUDIENCE_OFFSETS = [14, 58, 102, 146, 190, 234, 278, 322];

/** The browser has no WebView. This draws a stage in its stead and fetches nothing. */
export function DemoStreamView({ onLoad }: StreamViewProps) {
  useEffect(() => onLoad(), [onLoad]);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 180" role="img" aria-label="Demo stream">
      <Rect width={320} height={180} fill={brand} />
      <Path d="M62 0h24l46 150H16z" fill={brandGlow} opacity={0.55} />
      <Rect x={140} y={24} width={156} height={94} rx={6} fill={brandGlow} />
      <Text x={152} y={42} fill={onBrand} fontSize={10} fontFamily={FONT_FAMILIES.bold}>
        Demo stream
      </Text>
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={158 + index * 32}
          y={108 - height}
          width={22}
          height={height}
          rx={3}
          fill={index === BAR_HEIGHTS.length - 1 ? tertiaryFixed : primaryFixed}
        />
      ))}
      <Circle cx={74} cy={68} r={12} fill={secondary} />
      <Path d="M52 112c0-20 8-29 22-29s22 9 22 29z" fill={secondary} />
      <Path d="M48 106h52l-6 44H54z" fill={scrim} />
      <Circle cx={74} cy={124} r={5} fill={tertiaryFixed} />
      <Rect y={150} width={320} height={30} fill={brandGlow} opacity={0.35} />
      {AUDIENCE_OFFSETS.map((offset) => (
        <Circle key={offset} cx={offset} cy={176} r={15} fill={scrim} />
      ))}
    </Svg>
  );
}
