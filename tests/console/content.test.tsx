import { screen } from '@testing-library/react-native';
import { ANNOUNCEMENT, createPageFixture, DOCUMENT, PAGES, SPONSOR } from '@/dev/fixtures/content';
import { SESSIONS } from '@/dev/fixtures/core';
import { createProblem, NETWORK_FAILURE, TIMEOUT_FAILURE } from '@/dev/standIns/inMemoryApi';
import { confirmDialog, fillField, pressControl } from '../support/renderApp';
import { renderStaffScreen } from './support';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

async function composeAnnouncement(sendAnnouncement = { ...ANNOUNCEMENT, recipientCount: 1284 }) {
  const app = await renderStaffScreen('AnnouncementForm', { sendAnnouncement });
  await screen.findByText('Reaches 1,284 members');
  await fillField('Title', 'Fire drill');
  await fillField('Message', 'Use the stairs.');
  return app;
}

describe('the announcement composer', () => {
  it('sends nothing until the confirmation is accepted', async () => {
    const { api } = await composeAnnouncement();
    await pressControl('Send');
    await screen.findByText('Send to 1,284 members?');
    await confirmDialog('Cancel');

    expect(api.getRequests('sendAnnouncement')).toEqual([]);
    expect(screen.getByDisplayValue('Use the stairs.')).toBeOnTheScreen();
  });

  it("sends to a session's audience with a link", async () => {
    const { api } = await composeAnnouncement();
    await pressControl('Session', 'radio');
    await pressControl(/^Session:/);
    await pressControl(/^Recruitment That Lasts/, 'radio');
    await pressControl(/^Links to:/);
    await pressControl('Surveys', 'radio');
    await pressControl('Send');
    await confirmDialog('Send now');

    expect(await screen.findByText('Sent to 1,284 members')).toBeOnTheScreen();
    expect(api.getRequests('sendAnnouncement')).toMatchObject([
      {
        body: { targetType: 'session', targetId: SESSIONS.upcoming.id, link: { type: 'surveys' } },
      },
    ]);
  });

  it('repeats the idempotency key after a timeout', async () => {
    const { api } = await composeAnnouncement(TIMEOUT_FAILURE);
    for (let attempt = 0; attempt < 2; attempt++) {
      await pressControl('Send');
      await confirmDialog('Send now');
      await screen.findByText(/That took too long/);
    }

    const [firstKey, secondKey] = api
      .getRequests('sendAnnouncement')
      .map(({ body }) => body.idempotencyKey);
    expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
  });

  it('refuses a website link that is not https', async () => {
    await composeAnnouncement();
    await pressControl(/^Links to:/);
    await pressControl('A website', 'radio');
    await fillField('Website address', 'javascript:alert(1)');
    await pressControl('Send');

    expect(
      await screen.findByText('Enter a full link that starts with https://'),
    ).toBeOnTheScreen();
  });

  it('retracts a sent announcement', async () => {
    await renderStaffScreen('ConsoleAnnouncements');
    await pressControl(/^Banquet doors/);
    await pressControl('Retract announcement');
    await confirmDialog('Retract announcement');

    expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
  });
});

describe('the sponsor form', () => {
  async function openSponsorForm() {
    const createSponsor = ({ body }) => ({ ...SPONSOR, ...body, id: 'new' });
    const app = await renderStaffScreen('ConsoleSponsors', { createSponsor });
    await pressControl('Add sponsor');
    await fillField('Name', 'Acme');
    return app;
  }

  it('returns to a list that has the new sponsor', async () => {
    await openSponsorForm();
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Acme, Gold' })).toBeOnTheScreen();
  });

  it('saves an added link', async () => {
    const { api } = await openSponsorForm();
    await pressControl('Add a link');
    await fillField('Label', 'Site');
    await fillField('Address', 'https://example.org');
    await pressControl('Save');

    expect(api.getRequests('createSponsor')[0].body.links).toEqual([
      { label: 'Site', url: 'https://example.org' },
    ]);
  });
});

describe('the page form', () => {
  it('previews Markdown', async () => {
    await renderStaffScreen('PageForm', {}, { kind: 'page' });
    await fillField('Text', '## Parking');
    await pressControl('Preview', 'tab');

    expect(await screen.findByRole('heading', { name: 'Parking' })).toBeOnTheScreen();
  });

  it("keeps the text and shows the server's refusal of a link", async () => {
    const fieldErrors = [{ path: 'body', message: 'link "ftp://a" must start with https://' }];
    await renderStaffScreen(
      'PageForm',
      { createPage: createProblem(400, 'validation_failed', { fieldErrors }) },
      { kind: 'page' },
    );
    await fillField('Title', 'Parking');
    await fillField('Text', '[Map](ftp://a)');
    await pressControl('Save');

    expect(await screen.findByText(/link "ftp:\/\/a" must start/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('[Map](ftp://a)')).toBeOnTheScreen();
  });

  it('requires an image for a map', async () => {
    await renderStaffScreen('PageForm', {}, { kind: 'map' });
    await fillField('Title', 'Lobby');
    await pressControl('Save');

    expect(await screen.findByText("Choose the map's image.")).toBeOnTheScreen();
  });
});

describe('the page order', () => {
  const lastPage = createPageFixture({ title: 'Parking', sortOrder: 9 });

  async function moveLastPageUp() {
    const app = await renderStaffScreen('ConsolePages', {
      listPages: { items: [PAGES.welcome, PAGES.map, lastPage] },
    });
    await pressControl('Move Parking up');
    return app;
  }

  it('moves a page past the previous page of its kind', async () => {
    const { api } = await moveLastPageUp();

    expect(api.getRequests('reorderPages')[0].body.pageIds).toEqual([
      lastPage.id,
      PAGES.map.id,
      PAGES.welcome.id,
    ]);
  });

  it('shows the page at its new position', async () => {
    await moveLastPageUp();

    expect(
      await screen.findByRole('button', { name: 'Move Parking down', disabled: false }),
    ).toBeOnTheScreen();
  });
});

describe('the document form', () => {
  it('keeps the title through a failed upload and its retry', async () => {
    const { api } = await renderStaffScreen('DocumentForm', {
      uploadMedia: NETWORK_FAILURE,
      createDocument: DOCUMENT,
    });
    await fillField('Title', 'Bylaws');
    await pressControl('Choose file');
    await screen.findByText(/Upload failed/);
    api.fixtures.uploadMedia = {
      url: '/media/bylaws',
      mimeType: 'application/pdf',
      sizeBytes: 1024,
    };
    await pressControl('Retry upload');
    await screen.findByText('PDF · 1 KB');
    await screen.findByRole('button', { name: 'Save', disabled: false });
    await pressControl('Save');

    expect(api.getRequests('createDocument')).toMatchObject([
      { body: { title: 'Bylaws', fileUrl: '/media/bylaws' } },
    ]);
  });

  it('refuses a file over 50 MB without uploading it', async () => {
    const { api, adapters } = await renderStaffScreen('DocumentForm');
    adapters.filePicker.pickDocument.mockResolvedValue({
      name: 'Film.pdf',
      sizeBytes: 51 * 1024 * 1024,
    });
    await pressControl('Choose file');

    expect(await screen.findByText('Film.pdf is larger than 50 MB.')).toBeOnTheScreen();
    expect(api.getRequests('uploadMedia')).toEqual([]);
  });
});
