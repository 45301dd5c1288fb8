import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';

const CENTER = { x: 53, y: 50 };
const RING_RADIUS = 25;
const DOT_ANGLES = [45, 90, 135, 180, 225, 270, 315].map((degrees) => (degrees * Math.PI) / 180);

/** Seven mint dots that form a C around a gold one. */
export function ConclaveLogo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={28} fill={colors.brand} />
      {DOT_ANGLES.map((angle) => (
        <Circle
          key={angle}
          cx={CENTER.x + RING_RADIUS * Math.cos(angle)}
          cy={CENTER.y + RING_RADIUS * Math.sin(angle)}
          r={7}
          fill={colors.primaryFixed}
        />
      ))}
      <Circle cx={CENTER.x} cy={CENTER.y} r={7.5} fill={colors.tertiaryFixed} />
    </Svg>
  );
}
