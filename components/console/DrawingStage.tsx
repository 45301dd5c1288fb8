import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { ApiSchema } from '@/api/types';
import { Confetti } from '@/components/challenges/Confetti';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { IconDisc } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';
import { DELETED_MEMBER_NAME, formatAffiliation } from '@/utils/members';
import { formatCount } from '@/utils/text';

const DISC_SIZE = 128;

interface DrawingStageProps {
  drawing: ApiSchema<'StaffDrawing'>;
  /** Set from the start of the countdown until the winner is known. */
  remainingSeconds?: number;
}

function StageContent({
  drawing: { winner, drawnAt, eligibleCount },
  remainingSeconds,
}: DrawingStageProps) {
  const { tw } = useTheme();
  if (drawnAt && remainingSeconds === undefined) {
    return (
      <>
        <Confetti />
        <View style={tw`rounded-full bg-tertiaryFixed p-1.5`}>
          <Avatar name={winner?.displayName ?? ''} photoUrl={winner?.photoUrl} size={DISC_SIZE} />
        </View>
        <AppText variant="overline" color="tertiaryFixed" style={tw`mt-2`}>
          Winner
        </AppText>
        <AppText variant="display" color="onBrand" style={tw`text-center`}>
          {winner?.displayName ?? DELETED_MEMBER_NAME}
        </AppText>
        <AppText color="onBrandVariant" style={tw`text-center`}>
          {winner && formatAffiliation(winner)}
        </AppText>
      </>
    );
  }
  return (
    <>
      {remainingSeconds ? (
        <View
          style={[
            tw`items-center justify-center rounded-full bg-tertiaryFixed`,
            { width: DISC_SIZE, height: DISC_SIZE },
          ]}
        >
          <AppText
            variant="figure"
            color="onPrimaryFixed"
            allowFontScaling={false}
            style={tw`text-[72px] leading-[84px]`}
          >
            {remainingSeconds}
          </AppText>
        </View>
      ) : (
        <IconDisc name="gift" tone="gold" size={DISC_SIZE} />
      )}
      <AppText variant="heading" color="onBrand" style={tw`mt-3 text-center`}>
        {remainingSeconds === undefined
          ? `${formatCount(eligibleCount, 'member')} eligible`
          : 'And the winner is…'}
      </AppText>
    </>
  );
}

/** The prize with its eligible count, countdown or winner, large enough to show to a room. */
export function DrawingStage(props: DrawingStageProps) {
  const { tw } = useTheme();
  const { drawing, remainingSeconds } = props;
  return (
    <View
      style={tw`min-h-96 grow items-center gap-1 overflow-hidden rounded-[32px] bg-brandGlow p-6`}
    >
      <AppText variant="overline" color="onBrandVariant">
        The prize
      </AppText>
      <AppText
        variant="title"
        color="onBrand"
        role="heading"
        numberOfLines={3}
        style={tw`text-center`}
      >
        {drawing.prize}
      </AppText>
      <View aria-live="polite" style={tw`grow justify-center py-6`}>
        <Animated.View
          key={remainingSeconds ?? drawing.winId}
          entering={ZoomIn}
          style={tw`items-center gap-1`}
        >
          <StageContent {...props} />
        </Animated.View>
      </View>
    </View>
  );
}
