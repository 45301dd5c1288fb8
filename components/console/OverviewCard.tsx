import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { useTheme } from '@/context/ThemeContext';
import { useAnimatedCount } from '@/hooks/useAnimatedCount';
import { formatNumber } from '@/utils/text';

function Statistic({ label, count }: { label: string; count: number }) {
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="summary"
      aria-label={`${label}: ${formatNumber(count)}`}
      style={tw`grow`}
    >
      <AppText variant="heading">{formatNumber(useAnimatedCount(count))}</AppText>
      <AppText variant="metadata">{label}</AppText>
    </View>
  );
}

interface OverviewCardProps {
  overview: ApiSchema<'EventOverview'>;
  /** A virtual event has no check-in, so its members are the headline. */
  isVirtual: boolean;
}

export function OverviewCard({ overview, isVirtual }: OverviewCardProps) {
  const { tw } = useTheme();
  const { checkedInCount, inPersonCount, remoteCount, connectionCount, qualifiedCount } = overview;
  const headlineCount = useAnimatedCount(isVirtual ? remoteCount : checkedInCount);
  return (
    <Card style={tw`gap-3 rounded-3xl p-5`}>
      <View accessible>
        <AppText variant="overline" color="primary">
          {isVirtual ? 'Joined' : 'Checked in'}
        </AppText>
        <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
          <AppText variant="figure">{formatNumber(headlineCount)}</AppText>
          <AppText color="onSurfaceVariant">
            {isVirtual ? 'attending remotely' : `of ${formatNumber(inPersonCount)} in person`}
          </AppText>
        </View>
      </View>
      {!isVirtual && (
        <ProgressTrack label="Checked in" progress={checkedInCount / Math.max(1, inPersonCount)} />
      )}
      <View style={tw`flex-row flex-wrap gap-3`}>
        {!isVirtual && <Statistic label="Remote" count={remoteCount} />}
        <Statistic label="Connections" count={connectionCount} />
        <Statistic label="Qualified" count={qualifiedCount} />
      </View>
    </Card>
  );
}
