import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import type { ApiSchema } from '@/api/types';
import { AttendanceModeOptions } from '@/components/events/AttendanceModeOptions';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { ATTENDANCE_MODE_LABELS } from '@/constants/labels';
import { useChangeAttendanceMode } from '@/services/events';

/** Lets a member of a hybrid event switch between in person and remote until he is checked in. */
export function AttendanceRow({ registration }: { registration: ApiSchema<'Registration'> }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const changeMode = useChangeAttendanceMode(registration.id);
  const isCheckedIn = registration.checkedInAt !== null;

  function selectMode(mode: ApiSchema<'AttendanceMode'>) {
    setIsSheetOpen(false);
    changeMode.mutate(mode);
  }

  return (
    <>
      <ListRow
        icon={registration.attendanceMode === 'remote' ? 'videocam-outline' : 'location-outline'}
        tone="secondary"
        title="How I attend"
        subtitle={
          isCheckedIn
            ? 'In person, checked in'
            : ATTENDANCE_MODE_LABELS[registration.attendanceMode]
        }
        trailing={changeMode.isPending && <ActivityIndicator size={18} aria-label="Saving" />}
        onPress={isCheckedIn ? undefined : () => setIsSheetOpen(true)}
      />
      <Sheet title="How I attend" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <AttendanceModeOptions value={registration.attendanceMode} onChange={selectMode} />
      </Sheet>
    </>
  );
}
