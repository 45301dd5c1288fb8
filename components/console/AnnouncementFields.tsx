import { type Control, useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { PickerField } from '@/components/inputs/PickerField';
import { TextField, URL_INPUT_PROPS } from '@/components/inputs/TextField';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import { Notice } from '@/components/ui/Notice';
import { AUDIENCE_LABELS, PAGE_KINDS } from '@/constants/content';
import { type AnnouncementFormValues, getAnnouncementLink } from '@/schemas/announcement';
import { useRecipientCount } from '@/services/announcements';
import { usePages } from '@/services/pages';
import { useSponsors } from '@/services/sponsors';
import { useCurrentTime } from '@/store/deviceTime';
import { formatCount, joinMetadata } from '@/utils/text';
import { SessionPickerField } from './SessionPickerField';

const LINK_TYPE_OPTIONS = Object.entries({
  none: 'Nothing',
  session: 'A session',
  page: 'A page, map or guide',
  sponsor: 'A sponsor',
  challenges: 'Challenges',
  surveys: 'Surveys',
  url: 'A website',
}).map(([value, label]) => ({ value, label }));

interface AnnouncementFieldsProps {
  control: Control<AnnouncementFormValues>;
  eventId: string;
}

export function AudienceFields({ control, eventId }: AnnouncementFieldsProps) {
  const [targetType, targetId] = useWatch({ control, name: ['targetType', 'targetId'] });
  const { data: recipientCount, isLoading } = useRecipientCount(eventId, targetType, targetId);
  return (
    <>
      <ChoiceField control={control} name="targetType" label="Audience" labels={AUDIENCE_LABELS} />
      {targetType === 'session' && (
        <SessionPickerField
          control={control}
          name="targetId"
          label="Session"
          hint="Members who starred or attended it."
          eventId={eventId}
        />
      )}
      {(isLoading || recipientCount !== undefined) && (
        <Notice
          icon="people-outline"
          message={
            recipientCount === undefined
              ? 'Counting members…'
              : `Reaches ${formatCount(recipientCount, 'member')}`
          }
        />
      )}
    </>
  );
}

export function LinkFields({ control, eventId }: AnnouncementFieldsProps) {
  const linkType = useWatch({ control, name: 'linkType' });
  const sponsorOptions = (useSponsors(eventId).data ?? []).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const pageOptions = (usePages(eventId).data ?? []).map(({ id, title, kind, inPersonOnly }) => ({
    value: id,
    label: title,
    description: joinMetadata(PAGE_KINDS[kind].title, inPersonOnly && 'In person only'),
  }));
  return (
    <>
      <PickerField control={control} name="linkType" label="Links to" options={LINK_TYPE_OPTIONS} />
      {linkType === 'session' && (
        <SessionPickerField
          control={control}
          name="linkTargets.session"
          label="Linked session"
          eventId={eventId}
        />
      )}
      {linkType === 'page' && (
        <PickerField
          control={control}
          name="linkTargets.page"
          label="Linked page"
          options={pageOptions}
        />
      )}
      {linkType === 'sponsor' && (
        <PickerField
          control={control}
          name="linkTargets.sponsor"
          label="Linked sponsor"
          options={sponsorOptions}
        />
      )}
      {linkType === 'url' && (
        <TextField
          control={control}
          name="linkTargets.url"
          label="Website address"
          placeholder="https://"
          {...URL_INPUT_PROPS}
        />
      )}
    </>
  );
}

export function AnnouncementPreview({ control }: Pick<AnnouncementFieldsProps, 'control'>) {
  const [title, body, imageUrl, linkType, linkTargets] = useWatch({
    control,
    name: ['title', 'body', 'imageUrl', 'linkType', 'linkTargets'],
  });
  const payload = {
    title: title.trim() || 'Your title',
    body: body.trim() || 'Your message appears here.',
    imageUrl,
    link: getAnnouncementLink({ linkType, linkTargets }),
  };
  const createdAt = new Date(useCurrentTime()).toISOString();
  return (
    <FieldFrame label="Preview">
      <NotificationCard notification={{ kind: 'announcement', payload, createdAt }} />
    </FieldFrame>
  );
}
