import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { ColorRole } from '@/constants/palette';
import { useTheme } from '@/context/ThemeContext';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorRole;
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
}

/** An icon-only button with a 44-point target, for headers and rows. */
export function IconAction({
  icon,
  label,
  onPress,
  color,
  size = 24,
  badgeCount = 0,
  isDisabled,
}: IconActionProps) {
  const { tw } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={tw.style('h-11 w-11 items-center justify-center', isDisabled && 'opacity-40')}
    >
      <Icon name={icon} size={size} color={color} />
      {badgeCount > 0 && (
        <View
          style={tw`absolute right-0.5 top-0.5 min-w-[18px] rounded-full bg-primaryFixed px-1 py-px`}
        >
          <AppText
            variant="caption"
            color="onPrimaryFixed"
            style={tw`text-center`}
            allowFontScaling={false}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}
