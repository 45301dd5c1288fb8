import { useState } from 'react';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/context/ThemeContext';
import { useAnimatedCount } from '@/hooks/useAnimatedCount';
import { formatCount, formatNumber } from '@/utils/text';

interface PointsCardProps {
  event: ApiSchema<'Event'>;
  points: ApiSchema<'Points'>;
}

function DrawingRules({
  event: { drawingThreshold, drawingRules },
}: Pick<PointsCardProps, 'event'>) {
  return (
    <>
      <ListRow
        icon="trophy-outline"
        tone="tertiary"
        title={
          drawingThreshold > 0
            ? `Reach ${formatCount(drawingThreshold, 'point')}`
            : 'Every attendee is entered'
        }
        subtitle="You are entered automatically."
      />
      <ListRow
        icon="shuffle-outline"
        tone="secondary"
        title="Winners are picked at random"
        subtitle="Extra points don't change your odds."
      />
      <ListRow
        icon="gift-outline"
        title="One win each"
        subtitle="You get a notification if it's you."
      />
      {drawingRules !== '' && <AppText selectable>{drawingRules}</AppText>}
    </>
  );
}

export function PointsCard({ event, points: { totalPoints, isQualified } }: PointsCardProps) {
  const { tw } = useTheme();
  const [areRulesOpen, setAreRulesOpen] = useState(false);
  const displayedPoints = useAnimatedCount(totalPoints);
  const missingPoints = Math.max(0, event.drawingThreshold - totalPoints);
  return (
    <View style={tw`gap-3 rounded-3xl bg-tertiaryContainer px-5 pb-2 pt-5`}>
      <View style={tw`flex-row items-center justify-between`}>
        <View accessible role="summary" aria-label={`Your points: ${formatNumber(totalPoints)}`}>
          <AppText variant="overline" color="tertiary">
            Your points
          </AppText>
          <AppText variant="figure">{formatNumber(displayedPoints)}</AppText>
        </View>
        <IconDisc name="trophy" tone="gold" size={64} />
      </View>
      <ProgressTrack
        label="Progress toward the drawing"
        progress={isQualified ? 1 : totalPoints / Math.max(1, event.drawingThreshold)}
        color="tertiaryFixed"
        trackColor="surface"
        height={10}
      />
      <View style={tw`-mt-2 flex-row items-center gap-1.5`}>
        {isQualified && <Icon name="checkmark-circle" color="tertiary" size={18} />}
        <AppText variant="label" style={tw`flex-1`}>
          {isQualified
            ? "You're qualified for the drawing"
            : `${formatNumber(missingPoints)} more to enter the drawing`}
        </AppText>
        <Touchable
          label="Drawing rules"
          onPress={() => setAreRulesOpen(true)}
          style={tw`min-h-11 min-w-11 items-end justify-center`}
        >
          <AppText variant="label" color="tertiary">
            Rules
          </AppText>
        </Touchable>
      </View>
      <Sheet title="Drawing rules" isOpen={areRulesOpen} onClose={() => setAreRulesOpen(false)}>
        <DrawingRules event={event} />
      </Sheet>
    </View>
  );
}
