import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import type { ColorRole } from '@/constants/palette';
import { useTheme } from '@/context/ThemeContext';
import { formatPercent, getShare, sumCounts } from '@/utils/results';
import { formatNumber } from '@/utils/text';

interface BarChartProps {
  labels: string[];
  counts: number[];
  color?: ColorRole;
}

/** One labelled bar per answer, with its count and share. */
export function BarChart({ labels, counts, color }: BarChartProps) {
  const { tw } = useTheme();
  const totalCount = sumCounts(counts);
  return labels.map((label, index) => {
    const count = counts[index] ?? 0;
    const share = getShare(count, totalCount);
    return (
      <View key={label} style={tw`gap-1.5`}>
        <View style={tw`flex-row items-end gap-2`}>
          <AppText style={tw`flex-1 leading-5`}>{label}</AppText>
          <AppText variant="metadata" style={tw`leading-5`}>
            {formatNumber(count)}
          </AppText>
          <AppText variant="label" style={tw`min-w-10 text-right`}>
            {formatPercent(share)}
          </AppText>
        </View>
        <ProgressTrack label={label} progress={share} color={color} height={10} />
      </View>
    );
  });
}
