import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ApiSchema } from '@/api/types';
import { MarkdownField } from '@/components/console/MarkdownField';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { ImageField } from '@/components/inputs/ImageField';
import { PickerField } from '@/components/inputs/PickerField';
import { SwitchField } from '@/components/inputs/SwitchField';
import { TextField } from '@/components/inputs/TextField';
import { Notice } from '@/components/ui/Notice';
import { PAGE_KINDS } from '@/constants/content';
import type { StackScreenProps } from '@/navigators/types';
import { pageFormSchema } from '@/schemas/content';
import { useEvent } from '@/services/events';
import { useDeletePage, usePage, useSavePage } from '@/services/pages';
import { formatCalendarDay, listEventDays } from '@/utils/pages';

const NEW_PAGE = { title: '', body: '', imageUrl: null, inPersonOnly: false };

interface PageFormProps {
  eventId: string;
  kind: ApiSchema<'PageKind'>;
  page?: ApiSchema<'ContentPage'>;
}

function PageForm({ eventId, kind, page }: PageFormProps) {
  const event = useEvent(eventId).data;
  const savePage = useSavePage(eventId, page?.id);
  const deletePage = useDeletePage(eventId);
  const form = useForm({
    resolver: zodResolver(pageFormSchema),
    defaultValues: {
      ...(page ?? NEW_PAGE),
      kind,
      category: page?.category ?? '',
      distanceText: page?.distanceText ?? '',
      day: page?.day ?? '',
    },
  });
  const { control } = form;
  const { noun } = PAGE_KINDS[kind];
  // The stored day stays selectable after the event's dates have changed.
  const days = new Set(['', ...(event ? listEventDays(event) : []), page?.day ?? '']);
  const dayOptions = [...days].map((value) => ({
    value,
    label: value ? formatCalendarDay(value) : 'Every day',
  }));

  return (
    <FormScreen
      form={form}
      title={`${page ? 'Edit' : 'New'} ${noun}`}
      version={page?.version}
      onSubmit={(values, version) =>
        savePage.mutateAsync({ ...values, day: values.day || null, version })
      }
      deletion={
        page && {
          label: `Delete ${noun}`,
          title: `Delete ${page.title}?`,
          message: "Its text, its image and all members' comments on it go too.",
          onDelete: () => deletePage.mutateAsync(page.id),
        }
      }
    >
      <TextField control={control} name="title" label={kind === 'guide' ? 'Name' : 'Title'} />
      {kind === 'attire' && (
        <PickerField control={control} name="day" label="Day" options={dayOptions} />
      )}
      {kind === 'guide' && (
        <>
          <TextField
            control={control}
            name="category"
            label="Category"
            placeholder="Food"
            hint="Places with the same category are listed together."
          />
          <TextField
            control={control}
            name="distanceText"
            label="Distance"
            isOptional
            placeholder="5 min walk"
          />
        </>
      )}
      <ImageField
        control={control}
        name="imageUrl"
        label="Image"
        isOptional={kind !== 'map'}
        purpose="page_image"
        eventId={eventId}
        shape="wide"
      />
      <MarkdownField control={control} name="body" label="Text" isOptional />
      {kind === 'page' ? (
        <SwitchField
          control={control}
          name="inPersonOnly"
          label="In person only"
          hint="Hidden from remote attendees."
        />
      ) : (
        <Notice message="Only members who attend in person see this." />
      )}
    </FormScreen>
  );
}

export function PageFormScreen({ route }: StackScreenProps<'PageForm'>) {
  const { eventId, kind, pageId } = route.params;
  const query = usePage(eventId, pageId);
  if (!pageId) return <PageForm eventId={eventId} kind={kind} />;
  return (
    <FormLoader title={`Edit ${PAGE_KINDS[kind].noun}`} query={query}>
      {(page) => <PageForm eventId={eventId} kind={page.kind} page={page} />}
    </FormLoader>
  );
}
