import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm } from 'react-hook-form';
import { FIELD_LIMITS } from '@/api/generated/limits';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { ImageField } from '@/components/inputs/ImageField';
import { TextField, URL_INPUT_PROPS } from '@/components/inputs/TextField';
import { Card } from '@/components/ui/Card';
import { SPONSOR_TIER_LABELS } from '@/constants/content';
import { useTheme } from '@/context/ThemeContext';
import type { StackScreenProps } from '@/navigators/types';
import { sponsorFormSchema } from '@/schemas/content';
import { useDeleteSponsor, useSaveSponsor, useSponsor } from '@/services/sponsors';

const NEW_SPONSOR = { name: '', tier: 'gold' as const, logoUrl: null, description: '', links: [] };

function SponsorForm({ eventId, sponsor }: { eventId: string; sponsor?: ApiSchema<'Sponsor'> }) {
  const { tw } = useTheme();
  const saveSponsor = useSaveSponsor(eventId, sponsor?.id);
  const deleteSponsor = useDeleteSponsor(eventId);
  const form = useForm({
    resolver: zodResolver(sponsorFormSchema),
    defaultValues: sponsor ?? NEW_SPONSOR,
  });
  const { control } = form;
  const links = useFieldArray({ control, name: 'links' });
  return (
    <FormScreen
      form={form}
      title={sponsor ? 'Edit sponsor' : 'New sponsor'}
      version={sponsor?.version}
      onSubmit={(values, version) => saveSponsor.mutateAsync({ ...values, version })}
      deletion={
        sponsor && {
          label: 'Delete sponsor',
          title: `Delete ${sponsor.name}?`,
          message: 'The logo, description and links go too.',
          onDelete: () => deleteSponsor.mutateAsync(sponsor.id),
        }
      }
    >
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <ChoiceField control={control} name="tier" label="Tier" labels={SPONSOR_TIER_LABELS} />
      <ImageField
        control={control}
        name="logoUrl"
        label="Logo"
        isOptional
        hint="A square logo looks best."
        purpose="sponsor_logo"
        eventId={eventId}
        shape="wide"
      />
      <TextField control={control} name="description" label="Description" isOptional multiline />
      {links.fields.map(({ id }, index) => (
        <Card key={id} style={tw`gap-4`}>
          <TextField
            control={control}
            name={`links.${index}.label`}
            label={`Link ${index + 1} label`}
            placeholder="Website"
          />
          <TextField
            control={control}
            name={`links.${index}.url`}
            label={`Link ${index + 1} address`}
            placeholder="https://"
            {...URL_INPUT_PROPS}
          />
          <AppButton
            size="small"
            variant="text"
            label={`Remove link ${index + 1}`}
            onPress={() => links.remove(index)}
          />
        </Card>
      ))}
      {links.fields.length < FIELD_LIMITS.SponsorInput.links && (
        <AppButton
          variant="tonal"
          icon="add"
          label="Add a link"
          onPress={() => links.append({ label: '', url: '' })}
        />
      )}
    </FormScreen>
  );
}

export function SponsorFormScreen({ route }: StackScreenProps<'SponsorForm'>) {
  const { eventId, sponsorId } = route.params;
  const query = useSponsor(eventId, sponsorId);
  if (!sponsorId) return <SponsorForm eventId={eventId} />;
  return (
    <FormLoader title="Edit sponsor" query={query}>
      {(sponsor) => <SponsorForm eventId={eventId} sponsor={sponsor} />}
    </FormLoader>
  );
}
