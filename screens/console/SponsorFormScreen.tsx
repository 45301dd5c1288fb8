import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ApiSchema } from '@/api/types';
import { SponsorLinksField } from '@/components/console/SponsorLinksField';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { ImageField } from '@/components/inputs/ImageField';
import { TextField } from '@/components/inputs/TextField';
import { SPONSOR_TIER_LABELS } from '@/constants/content';
import type { StackScreenProps } from '@/navigators/types';
import { sponsorFormSchema } from '@/schemas/content';
import { useDeleteSponsor, useSaveSponsor, useSponsor } from '@/services/sponsors';

const NEW_SPONSOR = { name: '', tier: 'gold' as const, logoUrl: null, description: '', links: [] };

function SponsorForm({ eventId, sponsor }: { eventId: string; sponsor?: ApiSchema<'Sponsor'> }) {
  const saveSponsor = useSaveSponsor(eventId, sponsor?.id);
  const deleteSponsor = useDeleteSponsor(eventId);
  const form = useForm({
    resolver: zodResolver(sponsorFormSchema),
    defaultValues: sponsor ?? NEW_SPONSOR,
  });
  const { control } = form;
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
        shape="logo"
      />
      <TextField control={control} name="description" label="Description" isOptional multiline />
      <SponsorLinksField control={control} />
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
