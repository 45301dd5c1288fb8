import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { IconDisc } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';
import type { ScanOutcome } from '@/utils/scanOutcomes';

/** The status disc, on the corner of the member's photo when the outcome has one. */
export function OutcomePicture({ outcome, size }: { outcome: ScanOutcome; size: number }) {
  const { tw } = useTheme();
  const { member, icon, tone } = outcome;
  if (!member) return <IconDisc name={icon} tone={tone} size={size} />;
  return (
    <View>
      <Avatar name={member.displayName} photoUrl={member.photoUrl} size={size} />
      <View style={tw`absolute -bottom-1 -right-1 rounded-full bg-background p-[3px]`}>
        <IconDisc name={icon} tone={tone} size={size * 0.36} />
      </View>
    </View>
  );
}
