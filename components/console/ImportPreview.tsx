import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { useTheme } from '@/context/ThemeContext';
import { describeRowError, formatRowLocation } from '@/utils/importReport';
import { formatCount, formatNumber, joinMetadata } from '@/utils/text';
import { formatDate, formatTimeRange } from '@/utils/time';

type ImportReport = ApiSchema<'ImportReport'>;

const SECTION_LABELS = { skipped: 'Skipped', changes: 'Changes', missing: 'Not in file' };

type Section = keyof typeof SECTION_LABELS;

function listSectionRows(report: ImportReport, timeZone: string): Record<Section, ListRowProps[]> {
  const describeSession = (session: ImportReport['missingSessions' | 'changes'][number]) =>
    joinMetadata(
      formatDate(session.startsAt, timeZone),
      formatTimeRange(session, timeZone),
      session.room,
    );
  return {
    skipped: report.rowErrors.map((rowError) => ({
      icon: 'alert-circle-outline',
      tone: 'error',
      title: joinMetadata(formatRowLocation(rowError), rowError.title),
      subtitle: describeRowError(rowError),
    })),
    changes: report.changes.map((change) => ({
      icon: change.action === 'create' ? 'add' : 'create-outline',
      tone: change.action === 'create' ? 'primary' : 'secondary',
      title: change.title,
      subtitle: joinMetadata(
        change.action === 'update' &&
          `New ${change.changedFields.map((field) => (field === 'id' ? 'ID' : field)).join(', ')}`,
        describeSession(change),
      ),
      trailing: change.isOutsideEventDates && <Tag label="Check date" tone="tertiary" />,
    })),
    missing: report.missingSessions.map((session) => ({
      icon: 'help-outline',
      tone: 'tertiary',
      title: session.title,
      subtitle: describeSession(session),
    })),
  };
}

function ImportSummary({ report }: { report: ImportReport }) {
  const { tw } = useTheme();
  const figures = {
    New: report.createdCount,
    Updated: report.updatedCount,
    Unchanged: report.unchangedCount,
    Skipped: report.rowErrors.length,
  };
  const outsideCount = report.changes.filter((change) => change.isOutsideEventDates).length;
  const ignoredNames = [
    ...report.ignoredColumns,
    ...report.ignoredSheets.map((name) => `sheet ${name}`),
  ];
  return (
    <>
      <Card style={tw`gap-2 rounded-3xl`}>
        <AppText variant="overline" color="primary">
          Preview · nothing is saved yet
        </AppText>
        <View style={tw`flex-row flex-wrap justify-between gap-3`}>
          {Object.entries(figures).map(([label, count]) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${count} ${label.toLowerCase()}`}
            >
              <AppText
                variant="title"
                color={label === 'Skipped' && count > 0 ? 'error' : undefined}
              >
                {formatNumber(count)}
              </AppText>
              <AppText variant="metadata">{label}</AppText>
            </View>
          ))}
        </View>
        {report.createdSpeakerCount > 0 && (
          <AppText variant="metadata">
            Also adds {formatCount(report.createdSpeakerCount, 'speaker')}.
          </AppText>
        )}
      </Card>
      {outsideCount > 0 && (
        <Notice
          tone="tertiary"
          icon="warning-outline"
          message={`${formatCount(outsideCount, 'session is', 'sessions are')} outside the event's dates.`}
        />
      )}
      {ignoredNames.length > 0 && <Notice title="Not imported" message={ignoredNames.join(', ')} />}
    </>
  );
}

interface ImportPreviewProps {
  report: ImportReport;
  timeZone: string;
  header: ReactElement;
  /** Import options, shown below the summary. */
  children: ReactNode;
}

export function ImportPreview({ report, timeZone, header, children }: ImportPreviewProps) {
  const rowsBySection = listSectionRows(report, timeZone);
  const sections = (Object.keys(SECTION_LABELS) as Section[]).filter(
    (name) => rowsBySection[name].length > 0,
  );
  const [section, setSection] = useState(sections[0]);
  return (
    <CardList
      data={section ? rowsBySection[section] : []}
      renderItem={({ item }) => <ListRow {...item} />}
      ListHeaderComponent={
        <>
          {header}
          <ImportSummary report={report} />
          {children}
          {sections.length > 1 && (
            <SegmentedControl
              label="Preview"
              options={sections.map((value) => ({ value, label: SECTION_LABELS[value] }))}
              value={section}
              onChange={setSection}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          isCompact
          icon="checkmark-done-outline"
          title="Nothing to import"
          message={
            report.unchangedCount > 0
              ? 'The schedule already matches this file.'
              : 'The file has no rows below its header.'
          }
        />
      }
    />
  );
}
