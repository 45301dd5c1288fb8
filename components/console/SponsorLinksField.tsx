import { type Control, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { FIELD_LIMITS } from '@/api/generated/limits';
import { AppButton } from '@/components/buttons/AppButton';
import { IconAction } from '@/components/buttons/IconAction';
import { FieldGroupCard } from '@/components/forms/FieldGroupCard';
import { TextField, URL_INPUT_PROPS } from '@/components/inputs/TextField';
import { useTheme } from '@/context/ThemeContext';
import type { SponsorFormValues } from '@/schemas/content';

export function SponsorLinksField({ control }: { control: Control<SponsorFormValues> }) {
  const { tw } = useTheme();
  const { fields, append, remove } = useFieldArray({ control, name: 'links' });
  return (
    <View style={tw`gap-3`}>
      {fields.map(({ id }, index) => (
        <FieldGroupCard
          key={id}
          title={`Link ${index + 1}`}
          actions={
            <IconAction
              icon="trash-outline"
              label={`Remove link ${index + 1}`}
              size={20}
              color="error"
              onPress={() => remove(index)}
            />
          }
        >
          <TextField
            control={control}
            name={`links.${index}.label`}
            label="Label"
            placeholder="Website"
          />
          <TextField
            control={control}
            name={`links.${index}.url`}
            label="Address"
            placeholder="https://"
            {...URL_INPUT_PROPS}
          />
        </FieldGroupCard>
      ))}
      {fields.length < FIELD_LIMITS.SponsorInput.links && (
        <AppButton
          variant="tonal"
          icon="add"
          label="Add a link"
          onPress={() => append({ label: '', url: '' })}
        />
      )}
    </View>
  );
}
