import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import type { Tone } from '@/constants/palette';
import { useTheme } from '@/context/ThemeContext';
import { formatDisplayUrl, openExternalLink } from '@/utils/links';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconDisc, type IconName } from './Icon';

/** Below this width, a name has too little room between an avatar and a tag. */
const MIN_INLINE_TRAILING_WIDTH = 360;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Drawn in a tinted disc. For an avatar or a logo, pass `leading` instead. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A tag or a count, drawn before the chevron. */
  trailing?: ReactNode;
  /** The chevron's replacement, or null for none. */
  trailingIcon?: IconName | null;
  /** A control of its own. It sits beside the row's touch target, since controls must not nest. */
  action?: ReactNode;
  /** Buttons below the row, where there are too many for `action`. */
  footer?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  footer,
  trailingIcon = action ? null : 'chevron-forward',
  onPress,
  isDisabled,
}: ListRowProps) {
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isTrailingBelow = !!leading && width / fontScale < MIN_INLINE_TRAILING_WIDTH;
  const contentStyle = tw.style(
    'min-h-[60px] flex-1 flex-row items-center gap-3 px-4 py-3',
    !!action && 'pr-2',
  );
  const content = (
    <>
      {icon ? <IconDisc name={icon} tone={tone} /> : leading}
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="metadata" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        {isTrailingBelow && trailing && <View style={tw`mt-1 items-start`}>{trailing}</View>}
      </View>
      {!isTrailingBelow && trailing}
      {onPress && trailingIcon && <Icon name={trailingIcon} size={18} color="onSurfaceVariant" />}
    </>
  );
  return (
    <Card style={tw.style('p-0', isDisabled && 'opacity-50')}>
      <View style={tw`flex-row items-center`}>
        {onPress ? (
          <Touchable
            label={subtitle ? `${title}, ${subtitle}` : title}
            onPress={() => onPress()}
            disabled={isDisabled}
            style={contentStyle}
          >
            {content}
          </Touchable>
        ) : (
          <View style={contentStyle}>{content}</View>
        )}
        {action && <View style={tw`flex-row items-center pr-3`}>{action}</View>}
      </View>
      {footer && <View style={tw`flex-row gap-3 px-4 pb-4`}>{footer}</View>}
    </Card>
  );
}

/** A row that opens `url` outside the app. */
export function LinkRow({ label, url, icon }: { label: string; url: string; icon?: IconName }) {
  return (
    <ListRow
      icon={icon ?? 'link-outline'}
      tone="secondary"
      title={label}
      subtitle={formatDisplayUrl(url)}
      trailingIcon="open-outline"
      onPress={() => void openExternalLink(url)}
    />
  );
}
