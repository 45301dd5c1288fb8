import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { FIELD_LIMITS } from '@/api/generated/limits';
import { ChoiceChip } from '@/components/buttons/ChoiceChip';
import { IconAction } from '@/components/buttons/IconAction';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { TextBox } from '@/components/inputs/TextBox';
import { useTheme } from '@/context/ThemeContext';
import { mergeInterests, type ProfileFormValues } from '@/schemas/profile';

const MAX_INTEREST_COUNT = FIELD_LIMITS.ProfileInput.interests;

export function InterestsField({ form: { control } }: { form: UseFormReturn<ProfileFormValues> }) {
  const { tw } = useTheme();
  const { field: interests } = useController({ control, name: 'interests' });
  const { field: draft, fieldState } = useController({ control, name: 'interestDraft' });

  function addDraft() {
    const mergedInterests = mergeInterests(interests.value, draft.value);
    interests.onChange(mergedInterests.slice(0, MAX_INTEREST_COUNT));
    draft.onChange(mergedInterests.slice(MAX_INTEREST_COUNT).join(', '));
  }

  const isFull = interests.value.length >= MAX_INTEREST_COUNT;
  return (
    <FieldFrame
      label="Interests"
      isOptional
      hint={`${interests.value.length} of ${MAX_INTEREST_COUNT}. Brothers can find you by these.`}
      errorMessage={fieldState.error?.message}
    >
      {(!isFull || draft.value !== '') && (
        <View style={tw`flex-row items-center gap-1`}>
          <TextBox
            label="Add an interest"
            placeholder="Mentoring, golf, finance…"
            value={draft.value}
            onChangeText={draft.onChange}
            onSubmitEditing={addDraft}
            submitBehavior="submit"
            enterKeyHint="done"
            error={fieldState.invalid}
            style={tw`flex-1`}
          />
          <IconAction
            icon="add-circle"
            label="Add interest"
            color="primary"
            size={32}
            isDisabled={isFull}
            onPress={addDraft}
          />
        </View>
      )}
      {interests.value.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-x-2`}>
          {interests.value.map((interest) => (
            <ChoiceChip
              key={interest}
              label={interest}
              accessibilityLabel={`Remove ${interest}`}
              trailingIcon="close"
              onPress={() =>
                interests.onChange(interests.value.filter((other) => other !== interest))
              }
            />
          ))}
        </View>
      )}
    </FieldFrame>
  );
}
