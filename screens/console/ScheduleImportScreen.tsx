import { useState } from 'react';
import { View } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { DownloadRow } from '@/components/console/DownloadRow';
import { ImportPreview } from '@/components/console/ImportPreview';
import { pickDocument } from '@/components/console/pickDocument';
import { OptionRow } from '@/components/inputs/OptionRow';
import { UploadFailureNotice } from '@/components/inputs/UploadFailureNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { StackScreenProps } from '@/navigators/types';
import { useEvent } from '@/services/events';
import { useImportPreview, useImportSchedule } from '@/services/scheduleImport';
import { describeImportResult } from '@/utils/importReport';
import { formatCount } from '@/utils/text';
import { showToast } from '@/utils/toast';

const MAX_FILE_MEGABYTES = 10;

/** Android providers report a CSV file under any of these types. */
const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export function ScheduleImportScreen({ navigation, route }: StackScreenProps<'ScheduleImport'>) {
  const { eventId } = route.params;
  const isOnline = useIsOnline();
  const timeZone = useEvent(eventId).data?.timeZone ?? 'UTC';
  const preview = useImportPreview(eventId);
  const importSchedule = useImportSchedule(eventId);
  const [cancelMissing, setCancelMissing] = useState(false);

  async function pickFile() {
    const file = await pickDocument(SPREADSHEET_MIME_TYPES, MAX_FILE_MEGABYTES);
    if (!file) return;
    setCancelMissing(false);
    preview.mutate(file);
  }

  if (!preview.isSuccess) {
    return (
      <Screen
        title="Import schedule"
        footer={
          <AppButton
            size="large"
            label="Choose a file"
            isPending={preview.isPending}
            isDisabled={!isOnline}
            onPress={pickFile}
          />
        }
      >
        <ScrollContent>
          {preview.isError && (
            <UploadFailureNotice
              error={preview.error}
              title={preview.variables.name}
              onRetry={() => preview.mutate(preview.variables)}
            />
          )}
          <View>
            <EmptyState
              icon="grid-outline"
              title="Bring your spreadsheet"
              message="A CSV or Excel file, your own or from Whova, Guidebook or Sched. You see a preview before anything changes."
            />
          </View>
          <DownloadRow
            icon="document-outline"
            tone="secondary"
            title="Schedule template"
            subtitle="The columns, with two example rows"
            path={`/events/${eventId}/schedule-template`}
            format="csv"
          />
        </ScrollContent>
      </Screen>
    );
  }

  const { data: report, variables: file } = preview;
  const missingCount = report.missingSessions.length;
  const changeCount = report.changes.length + (cancelMissing ? missingCount : 0);

  function confirmImport() {
    importSchedule.mutate(
      { file, cancelMissing },
      {
        onSuccess(result) {
          showToast('success', 'Schedule imported', describeImportResult(result));
          navigation.goBack();
        },
      },
    );
  }

  const footer = (
    <AppButton
      size="large"
      label={changeCount > 0 ? `Import ${formatCount(changeCount, 'change')}` : 'Nothing to import'}
      isPending={importSchedule.isPending}
      isDisabled={!isOnline || changeCount === 0}
      onPress={confirmImport}
    />
  );

  return (
    <Screen title="Import schedule" footer={footer}>
      <ImportPreview
        report={report}
        timeZone={timeZone}
        header={
          <ListRow
            icon="document-outline"
            tone="secondary"
            title={file.name}
            action={<AppButton size="small" variant="tonal" label="Replace" onPress={pickFile} />}
          />
        }
      >
        {missingCount > 0 && (
          <OptionRow
            role="checkbox"
            label={`Cancel ${formatCount(missingCount, 'session')} not in the file`}
            isSelected={cancelMissing}
            onPress={() => setCancelMissing(!cancelMissing)}
          />
        )}
      </ImportPreview>
    </Screen>
  );
}
