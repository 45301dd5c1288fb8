import { View } from 'react-native';
import { type Option, SegmentedControl } from '@/components/buttons/SegmentedControl';
import { useTheme } from '@/context/ThemeContext';

interface SectionTabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A segmented control pinned above a screen's list. */
export function SectionTabs<Value extends string>(props: SectionTabsProps<Value>) {
  const { tw } = useTheme();
  return (
    <View style={tw`px-5 pb-3`}>
      <SegmentedControl label="Section" {...props} />
    </View>
  );
}
