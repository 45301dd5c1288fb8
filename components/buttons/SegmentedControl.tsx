import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/context/ThemeContext';
import { Touchable } from './Touchable';

/** More segments than this scroll instead of sharing the width. */
const MAX_FITTED_SEGMENT_COUNT = 4;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { tw } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrollable = options.length > MAX_FITTED_SEGMENT_COUNT;

  const segments = options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role="tab"
        aria-selected={isSelected}
        label={option.label}
        onPress={() => onChange(option.value)}
        onLayout={({ nativeEvent: { layout } }) => {
          if (isSelected)
            scrollViewRef.current?.scrollTo({ x: layout.x - layout.width, animated: false });
        }}
        hitSlop={{ top: 4, bottom: 4 }}
        style={tw.style(
          'min-h-10 items-center justify-center rounded-[10px] py-1',
          isScrollable ? 'grow px-4' : 'flex-1 px-1',
          isSelected && 'bg-primaryFixed',
        )}
      >
        <AppText
          variant="label"
          color={isSelected ? 'onPrimaryFixed' : 'onSurface'}
          style={tw`text-center`}
        >
          {option.label}
        </AppText>
      </Touchable>
    );
  });

  const tabList = (
    <View role="tablist" aria-label={label} style={tw`grow flex-row p-1`}>
      {segments}
    </View>
  );

  return (
    <View style={tw`overflow-hidden rounded-[14px] bg-surfaceVariant`}>
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={tw`grow`}
        >
          {tabList}
        </ScrollView>
      ) : (
        tabList
      )}
    </View>
  );
}
