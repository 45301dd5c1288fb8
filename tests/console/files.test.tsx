import { screen, waitFor } from '@testing-library/react-native';
import { SESSIONS } from '@/dev/fixtures/core';
import { EVENT_MEMBER } from '@/dev/fixtures/networking';
import { createProblem } from '@/dev/standIns/inMemoryApi';
import { pressControl } from '../support/renderApp';
import { renderStaffScreen } from './support';

const REPORT = {
  createdCount: 1,
  updatedCount: 0,
  unchangedCount: 4,
  cancelledCount: 0,
  createdSpeakerCount: 0,
  rowErrors: [{ rowNumber: 7, code: 'invalid_time', title: 'Golf Outing', value: 'TBD' }],
  ignoredColumns: ['AV Needs'],
  ignoredSheets: [],
  changes: [
    {
      ...SESSIONS.upcoming,
      rowNumber: 2,
      action: 'create',
      changedFields: [],
      isOutsideEventDates: false,
    },
  ],
  missingSessions: [SESSIONS.live],
};

async function previewFile(importSchedule = REPORT) {
  const app = await renderStaffScreen('ScheduleImport', { importSchedule });
  await pressControl('Choose a file');
  return app;
}

const listQueries = (api) => api.getRequests('importSchedule').map(({ query }) => query);

it('names a skipped row and its cause', async () => {
  await previewFile();

  expect(await screen.findByText('Row 7 · Golf Outing')).toBeOnTheScreen();
  expect(screen.getByText("“TBD” isn't a time.")).toBeOnTheScreen();
});

it('only previews until staff confirm', async () => {
  const { api } = await previewFile();
  await screen.findByRole('button', { name: 'Import 1 change' });

  expect(listQueries(api)).toEqual([{ dryRun: 'true', cancelMissing: 'false' }]);
});

it('cancels missing sessions when staff choose so', async () => {
  const { api } = await previewFile();
  await pressControl('Cancel 1 session not in the file', 'checkbox');
  await pressControl('Import 2 changes');

  await waitFor(() =>
    expect(listQueries(api)[1]).toEqual({ dryRun: 'false', cancelMissing: 'true' }),
  );
});

it('explains a refused file with its row', async () => {
  await previewFile(createProblem(400, 'schedule_unclosed_quote', { rowNumber: 12 }));

  expect(await screen.findByText(/Row 12: A quotation mark/)).toBeOnTheScreen();
});

it('shares an export under its title', async () => {
  const { adapters } = await renderStaffScreen('ConsoleExports');
  await pressControl(/^Registrations/);

  await waitFor(() =>
    expect(adapters.fileStore.sharedUris).toEqual([expect.stringMatching(/Registrations\.csv$/)]),
  );
});

it("downloads one member's badge", async () => {
  const registrationId = EVENT_MEMBER.registration.id;
  const { adapters } = await renderStaffScreen('ConsoleMember', {}, { registrationId });
  await pressControl(/^Print badge/);

  await waitFor(() =>
    expect(adapters.fileStore.downloadedUrls).toContain(
      `${adapters.apiUrl}/registrations/${registrationId}/printouts/badge`,
    ),
  );
});
