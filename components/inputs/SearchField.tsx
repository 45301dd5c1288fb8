import { TextInput, View } from 'react-native';
import { IconAction } from '@/components/buttons/IconAction';
import { Icon } from '@/components/ui/Icon';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** Also the field's accessibility label. */
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps) {
  const { tw, colors, isDark } = useTheme();
  return (
    <View style={tw`justify-center`}>
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          TEXT_STYLES.input,
          tw`min-h-[46px] rounded-full border border-outlineVariant bg-surface px-11 text-[15px] text-onSurface`,
        ]}
      />
      <View style={[tw`absolute left-4`, { pointerEvents: 'none' }]}>
        <Icon name="search" size={18} color="onSurfaceVariant" />
      </View>
      {value !== '' && (
        <View style={tw`absolute right-0.5`}>
          <IconAction
            icon="close-circle"
            label="Clear search"
            size={20}
            color="onSurfaceVariant"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}
