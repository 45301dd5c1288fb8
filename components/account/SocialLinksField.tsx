import { useState } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { FIELD_LIMITS } from '@/api/generated/limits';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { IconAction } from '@/components/buttons/IconAction';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { TextField, URL_INPUT_PROPS } from '@/components/inputs/TextField';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { SOCIAL_LINK_TYPES } from '@/constants/labels';
import { useTheme } from '@/context/ThemeContext';
import type { ProfileFormValues } from '@/schemas/profile';

const LINK_TYPES = Object.keys(SOCIAL_LINK_TYPES) as ApiSchema<'SocialLinkType'>[];

export function SocialLinksField({
  form: { control },
}: {
  form: UseFormReturn<ProfileFormValues>;
}) {
  const { tw } = useTheme();
  const { fields, append, remove } = useFieldArray({ control, name: 'socialLinks' });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <FieldFrame
      label="Social links"
      isOptional
      hint="Shared only with brothers you're connected to."
    >
      {fields.map(({ id, type }, index) => (
        <View key={id} style={tw`flex-row gap-1`}>
          <View style={tw`flex-1`}>
            <TextField
              control={control}
              name={`socialLinks.${index}.url`}
              label={SOCIAL_LINK_TYPES[type].label}
              placeholder={type === 'website' ? 'example.org' : 'Handle or link'}
              {...URL_INPUT_PROPS}
            />
          </View>
          <View style={tw`pt-8.5`}>
            <IconAction
              icon="trash-outline"
              label={`Remove ${SOCIAL_LINK_TYPES[type].label} link`}
              size={20}
              color="error"
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      {fields.length < FIELD_LIMITS.ProfileInput.socialLinks && (
        <AppButton
          variant="tonal"
          icon="add"
          label="Add a link"
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <ActionSheet
        title="Add a link"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={LINK_TYPES.map((type) => ({
          title: SOCIAL_LINK_TYPES[type].label,
          icon: SOCIAL_LINK_TYPES[type].icon,
          tone: 'secondary',
          onPress: () => append({ type, url: '' }),
        }))}
      />
    </FieldFrame>
  );
}
