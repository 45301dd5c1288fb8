import type { ApiSchema } from '@/api/types';
import { Tag } from '@/components/ui/Tag';

type CheckInState = Pick<ApiSchema<'Registration'>, 'attendanceMode' | 'checkedInAt'>;

export function CheckInTag({ registration }: { registration: CheckInState | null }) {
  if (!registration) return <Tag label="Staff view" icon="shield-checkmark" tone="secondary" />;
  if (registration.attendanceMode === 'remote') {
    return <Tag label="Attending remotely" icon="videocam" tone="secondary" />;
  }
  if (registration.checkedInAt)
    return <Tag label="Checked in" icon="checkmark-circle" tone="accent" />;
  return <Tag label="Not checked in" icon="time-outline" tone="tertiary" />;
}
