import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';
import type { EventTabParamList } from './types';

type TabName = keyof EventTabParamList;

const TAB_ICONS = { Home: 'home', Schedule: 'calendar', People: 'people', Me: 'person' } as const;

function TabContent({
  name,
  isSelected,
  hasBadge,
}: {
  name: TabName;
  isSelected: boolean;
  hasBadge: boolean;
}) {
  const { tw } = useTheme();
  if (name === 'Scan') return <IconDisc name="scan" tone="accent" size={48} />;
  const icon = TAB_ICONS[name];
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  return (
    <>
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
        {hasBadge && (
          <View
            style={tw`absolute -right-1.5 -top-0.5 h-3 w-3 rounded-full border-2 border-background bg-error`}
          />
        )}
      </View>
      <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {name}
      </AppText>
    </>
  );
}

/** The event's tabs, with Scan as the centre action. A `tabBarBadge` option shows as a dot. */
export function EventTabBar({ state, navigation, descriptors, insets }: BottomTabBarProps) {
  const { tw } = useTheme();
  return (
    <View
      style={[tw`border-t border-outlineVariant bg-background`, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={tw`w-full max-w-160 flex-row self-center px-2`}>
        {state.routes.map((route, index) => {
          const isSelected = state.index === index;
          const badge = descriptors[route.key]?.options.tabBarBadge;
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={badge ? `${route.name}, ${badge} new` : route.name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={tw`min-h-16 flex-1 items-center justify-center gap-0.5`}
            >
              <TabContent name={route.name as TabName} isSelected={isSelected} hasBadge={!!badge} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
