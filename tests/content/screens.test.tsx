import { screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { DOCUMENT, PAGES, SPONSOR } from '@/dev/fixtures/content';
import { EVENT, SESSIONS } from '@/dev/fixtures/core';
import { NETWORK_FAILURE } from '@/dev/standIns/inMemoryApi';
import { pressControl, renderScreen } from '../support/renderApp';
import { createAgenda } from './support';

jest.mock('expo-web-browser');

function renderPage(body) {
  const fixtures = { listPages: { items: [{ ...PAGES.welcome, body }] } };
  return renderScreen('PageDetail', { params: { pageId: PAGES.welcome.id }, fixtures });
}

async function renderDocuments() {
  const app = await renderScreen('Pages');
  await pressControl('Documents', 'tab');
  await screen.findByText(DOCUMENT.title);
  return { ...app, fileStore: app.adapters.fileStore };
}

beforeEach(() => jest.mocked(openBrowserAsync).mockClear());

describe('sponsors', () => {
  it("open a sponsor's link in the browser", async () => {
    await renderScreen('Sponsors');
    await pressControl(SPONSOR.name);
    await pressControl(/^Careers/);

    expect(openBrowserAsync).toHaveBeenCalledWith(SPONSOR.links[0].url);
  });

  it('place a sponsor from the socket under its tier', async () => {
    const { emitMessage } = await renderScreen('Sponsors');
    await screen.findByText(SPONSOR.name);
    await emitMessage('sponsor.update', { ...SPONSOR, id: 'new', name: 'Acme', tier: 'silver' });

    await screen.findByText('Acme');
    expect(screen.getAllByText(/^(Platinum|Silver)$/).map(({ props }) => props.children)).toEqual([
      'Platinum',
      'Silver',
    ]);
  });

  it('offer a retry after a failure', async () => {
    const { api } = await renderScreen('Sponsors', { fixtures: { listSponsors: NETWORK_FAILURE } });
    await screen.findByText("That didn't load");
    api.fixtures.listSponsors = { items: [] };
    await pressControl('Try again');

    expect(await screen.findByText('No sponsors yet')).toBeOnTheScreen();
  });
});

describe('a page', () => {
  it('renders Markdown headings and keeps HTML as text', async () => {
    await renderPage('## Rules\n\n<script>alert(1)</script>');

    expect(await screen.findByRole('heading', { name: 'Rules' })).toBeOnTheScreen();
    expect(screen.getByText('<script>alert(1)</script>')).toBeOnTheScreen();
  });

  it('refuses to open an unsafe link', async () => {
    await renderPage('[Open](javascript:alert(1))');
    await pressControl('Open', 'link');

    expect(await screen.findByText("This link can't be opened")).toBeOnTheScreen();
    expect(openBrowserAsync).not.toHaveBeenCalled();
  });

  it('shows an embedded image as a link', async () => {
    await renderPage('![Floor plan](https://example.org/plan.png)');

    expect(await screen.findByRole('link', { name: 'Floor plan' })).toBeOnTheScreen();
  });
});

describe('a document', () => {
  it('opens again offline without a second download', async () => {
    const { fileStore, setOnline } = await renderDocuments();
    await pressControl(/^Delegate Handbook, PDF · 200 KB/);
    await setOnline(false);
    await pressControl(/Saved offline/);

    expect(fileStore.openedUris).toEqual(
      Array(2).fill(expect.stringMatching(/Delegate Handbook\.pdf$/)),
    );
    expect(fileStore.downloadedUrls.filter((url) => url.endsWith(DOCUMENT.fileUrl))).toHaveLength(
      1,
    );
  });

  it('shows its progress and can be cancelled', async () => {
    const { fileStore } = await renderDocuments();
    fileStore.transferFile = ({ onProgress, signal }) => {
      onProgress(DOCUMENT.sizeBytes / 2);
      return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('aborted'))),
      );
    };
    await pressControl(/^Delegate Handbook/);
    await screen.findByText('Downloading, 50%');
    await pressControl(/^Cancel downloading/);

    expect(await screen.findByText('PDF · 200 KB')).toBeOnTheScreen();
  });

  it('reports a failed download', async () => {
    const { fileStore } = await renderDocuments();
    fileStore.transferFile = () => Promise.reject(new Error('reset'));
    await pressControl(/^Delegate Handbook/);

    expect(await screen.findByText("Delegate Handbook didn't download")).toBeOnTheScreen();
  });

  it('is disabled offline until it has been downloaded', async () => {
    await (await renderDocuments()).setOnline(false);

    expect(screen.getByRole('button', { name: /Connect to download/ })).toBeDisabled();
  });
});

it('opens a map that was stored ahead of time, offline', async () => {
  const { adapters, setOnline } = await renderScreen('Maps');
  await waitFor(() => expect(adapters.fileStore.uriByPath.size).toBe(1));
  await setOnline(false);
  await pressControl(`Enlarge ${PAGES.map.title}`);

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

it("groups attire by the event's day in any device zone", async () => {
  await renderScreen('Guides', { timeZone: 'Pacific/Honolulu' });

  expect(await screen.findByText('Today · Friday, July 16')).toBeOnTheScreen();
});

it('groups local guides by category, with their distance', async () => {
  await renderScreen('Guides');
  await pressControl('Nearby', 'tab');

  expect(await screen.findByRole('heading', { name: 'Food' })).toBeOnTheScreen();
  expect(screen.getByText('4 min walk')).toBeOnTheScreen();
});

it('shares the agenda as an .ics file', async () => {
  const { adapters } = await renderScreen('Agenda', {
    fixtures: { listAgendaItems: createAgenda(SESSIONS.upcoming) },
  });
  await pressControl('Share my agenda');

  expect(adapters.fileStore.downloadedUrls).toContain(
    `https://api.example.org/events/${EVENT.id}/agenda.ics`,
  );
  expect(adapters.fileStore.sharedUris).toEqual([
    expect.stringMatching(/Grand Conclave 2027 agenda\.ics$/),
  ]);
});
