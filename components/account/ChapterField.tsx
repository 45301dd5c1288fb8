import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceChip } from '@/components/buttons/ChoiceChip';
import { TextField } from '@/components/inputs/TextField';
import { useTheme } from '@/context/ThemeContext';
import type { ProfileFormValues } from '@/schemas/profile';
import { useChapters } from '@/services/profile';
import { filterBySearch } from '@/utils/search';

const MAX_SUGGESTION_COUNT = 4;

/** Suggests the chapters that other members entered, so that one chapter has one spelling. */
export function ChapterField({ form }: { form: UseFormReturn<ProfileFormValues> }) {
  const { tw } = useTheme();
  const chapters = useChapters().data ?? [];
  const chapter = useWatch({ control: form.control, name: 'chapter' }).trim();
  const isSuggesting = chapter !== '' && !chapters.includes(chapter);
  const suggestions = isSuggesting ? filterBySearch(chapters, chapter, (name) => name) : [];
  return (
    <View style={tw`gap-1`}>
      <TextField
        control={form.control}
        name="chapter"
        label="Chapter"
        placeholder="Gamma Delta"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('position')}
      />
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
          <ChoiceChip
            key={name}
            label={name}
            onPress={() =>
              form.setValue('chapter', name, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </View>
    </View>
  );
}
