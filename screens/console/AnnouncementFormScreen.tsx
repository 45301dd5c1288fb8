import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { ApiSchema } from '@/api/types';
import {
  AnnouncementPreview,
  AudienceFields,
  LinkFields,
} from '@/components/console/AnnouncementFields';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { ImageField } from '@/components/inputs/ImageField';
import { TextField } from '@/components/inputs/TextField';
import { Notice } from '@/components/ui/Notice';
import type { StackScreenProps } from '@/navigators/types';
import {
  announcementFormSchema,
  type AnnouncementFormValues,
  createAnnouncementInput,
  getAnnouncementFormValues,
} from '@/schemas/announcement';
import {
  useAnnouncement,
  useRecipientCount,
  useRetractAnnouncement,
  useSaveAnnouncement,
} from '@/services/announcements';
import type { Confirmation } from '@/store/confirmation';
import { formatCount } from '@/utils/text';
import { showToast } from '@/utils/toast';

function AnnouncementForm({
  eventId,
  announcement,
}: {
  eventId: string;
  announcement?: ApiSchema<'Announcement'>;
}) {
  const saveAnnouncement = useSaveAnnouncement(eventId, announcement?.id);
  const retractAnnouncement = useRetractAnnouncement(eventId);
  const form = useForm({
    resolver: zodResolver(announcementFormSchema),
    defaultValues: getAnnouncementFormValues(announcement),
  });
  const { control } = form;
  const [targetType, targetId] = useWatch({ control, name: ['targetType', 'targetId'] });
  const recipientCount = useRecipientCount(eventId, targetType, targetId).data;
  const [idempotencyKeys] = useState(() => new Map<string, string>());

  function describeSending({ title }: AnnouncementFormValues): Confirmation {
    return {
      title:
        recipientCount === undefined
          ? 'Send now?'
          : `Send to ${formatCount(recipientCount, 'member')}?`,
      message: `“${title}” goes out at once. You can retract it, but members may already have read it.`,
      confirmLabel: 'Send now',
    };
  }

  /** A retry of the same text reuses its key and is sent once; an edited text gets a new key. */
  async function sendAnnouncement(values: AnnouncementFormValues) {
    const input = createAnnouncementInput(values);
    const idempotencyKey = idempotencyKeys.get(JSON.stringify(input)) ?? randomUUID();
    idempotencyKeys.set(JSON.stringify(input), idempotencyKey);
    const result = await saveAnnouncement.mutateAsync({ ...input, idempotencyKey });
    showToast('success', `Sent to ${formatCount(result.recipientCount ?? 0, 'member')}`);
  }

  const messageFields = (
    <>
      <TextField control={control} name="title" label="Title" placeholder="Buses leave at 6 PM" />
      <TextField control={control} name="body" label="Message" multiline />
      <ImageField
        control={control}
        name="imageUrl"
        label="Image"
        isOptional
        purpose="announcement_image"
        eventId={eventId}
        shape="wide"
      />
      <LinkFields control={control} eventId={eventId} />
      <AnnouncementPreview control={control} />
    </>
  );

  if (announcement) {
    return (
      <FormScreen
        form={form}
        title="Edit announcement"
        version={announcement.version}
        onSubmit={(values, version) =>
          saveAnnouncement.mutateAsync({ ...createAnnouncementInput(values), version })
        }
        deletion={{
          label: 'Retract announcement',
          title: 'Retract this announcement?',
          message: "It disappears from every member's feed and can't be restored.",
          onDelete: () => retractAnnouncement.mutateAsync(announcement.id),
        }}
      >
        <Notice message="Already sent. An edit corrects it in members' feeds without alerting them again." />
        {messageFields}
      </FormScreen>
    );
  }

  return (
    <FormScreen
      form={form}
      title="New announcement"
      submitLabel="Send"
      getConfirmation={describeSending}
      onSubmit={sendAnnouncement}
    >
      <AudienceFields control={control} eventId={eventId} />
      {messageFields}
    </FormScreen>
  );
}

export function AnnouncementFormScreen({ route }: StackScreenProps<'AnnouncementForm'>) {
  const { eventId, announcementId } = route.params;
  const query = useAnnouncement(eventId, announcementId);
  if (!announcementId) return <AnnouncementForm eventId={eventId} />;
  return (
    <FormLoader title="Edit announcement" query={query}>
      {(announcement) => <AnnouncementForm eventId={eventId} announcement={announcement} />}
    </FormLoader>
  );
}
