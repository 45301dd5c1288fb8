import { screen, waitFor } from '@testing-library/react-native';
import { EVENT } from '@/dev/fixtures/core';
import { ATTENDEE, ATTENDEE_PROFILE, createConnectionFixture } from '@/dev/fixtures/networking';
import { NETWORK_FAILURE } from '@/dev/standIns/inMemoryApi';
import {
  confirmDialog,
  fillField,
  pressControl,
  renderScreen,
  renderTab,
} from '../support/renderApp';

const INCOMING = createConnectionFixture('incoming');
const CONNECTED = createConnectionFixture('connected');
const CONNECTED_PROFILE = {
  ...ATTENDEE_PROFILE,
  ...CONNECTED.attendee,
  socialLinks: [{ type: 'website', url: 'https://example.org/andre' }],
};

const renderProfile = (fixtures) =>
  renderScreen('AttendeeProfile', { params: { userId: ATTENDEE.id }, fixtures });

describe('directory', () => {
  it('sends the typed search to the server', async () => {
    await renderTab('People', {
      fixtures: {
        listAttendees: ({ query }) => ({ items: query.search === 'zzz' ? [] : [ATTENDEE] }),
      },
    });

    await fillField('Name, chapter or interest', ' zzz ');

    expect(await screen.findByText('No matches')).toBeVisible();
  });

  it('loads the next page at the end of the list', async () => {
    const lastPage = { items: [{ ...ATTENDEE, id: 'user-zane', displayName: 'Zane Weiss' }] };
    await renderTab('People', {
      fixtures: {
        listAttendees: ({ query }) =>
          query.cursor ? lastPage : { items: [ATTENDEE], nextCursor: 'next' },
      },
    });

    expect(await screen.findByText('Zane Weiss')).toBeVisible();
  });

  it('offers Accept on a row as soon as the request arrives', async () => {
    const { emitMessage } = await renderTab('People');
    await screen.findByText('Andre Bell');

    await emitMessage('connection.update', INCOMING);

    expect(await screen.findByRole('button', { name: 'Accept Andre Bell' })).toBeVisible();
    expect(screen.getByRole('tab', { name: 'People, 1 new' })).toBeVisible();
  });
});

describe('connections', () => {
  const renderIncomingRequest = (fixtures) =>
    renderScreen('Connections', {
      fixtures: { listConnections: { items: [INCOMING] }, ...fixtures },
    });

  it('moves an accepted request to Connected', async () => {
    await renderIncomingRequest({ answerConnection: CONNECTED });

    await pressControl('Accept Andre Bell');

    expect(await screen.findByText('Connected · 1')).toBeVisible();
  });

  it('removes a declined request', async () => {
    const { api } = await renderIncomingRequest({ answerConnection: INCOMING });

    await pressControl('Decline Andre Bell');

    expect(await screen.findByText('No connections yet')).toBeVisible();
    expect(api.getRequests('answerConnection')[0].body).toEqual({ status: 'declined' });
  });

  it('keeps the request when accepting fails', async () => {
    await renderIncomingRequest({ answerConnection: NETWORK_FAILURE });

    await pressControl('Accept Andre Bell');

    expect(await screen.findByText(/We can't reach Conclave/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept Andre Bell' })).toBeEnabled();
  });

  it('offers a one-tap Accept on any screen when the badge is scanned', async () => {
    const { api, emitMessage } = await renderTab('Home', {
      fixtures: { answerConnection: CONNECTED },
    });
    await emitMessage('connection.update', { ...INCOMING, method: 'badge' });

    await pressControl('Accept');

    await waitFor(() => expect(screen.queryByText('Your badge was scanned')).toBeNull());
    expect(api.getRequests('answerConnection')[0].body).toEqual({ status: 'accepted' });
  });
});

describe('profile', () => {
  it('counts the shared interests and explains the hidden links', async () => {
    await renderProfile();

    expect(await screen.findByText('Interests · 1 in common')).toBeVisible();
    expect(screen.getByText('Links are private')).toBeVisible();
  });

  it('sends a request from Connect', async () => {
    const { api } = await renderProfile({
      requestConnection: createConnectionFixture('requested'),
    });

    await pressControl('Connect');

    expect(api.getRequests('requestConnection')[0].body).toEqual({ addresseeId: ATTENDEE.id });
  });

  it('disconnects after a confirmation', async () => {
    const { api } = await renderProfile({ getAttendee: CONNECTED_PROFILE });

    await pressControl('More actions');
    await pressControl(/^Disconnect/);
    await confirmDialog('Disconnect');

    expect(api.getRequests('deleteConnection')[0].params).toEqual({ connectionId: CONNECTED.id });
  });

  it('blocks after a confirmation', async () => {
    const { api } = await renderProfile();

    await pressControl('More actions');
    await pressControl(/^Block/);
    await confirmDialog('Block');

    expect(api.getRequests('blockMember')[0].params).toEqual({ userId: ATTENDEE.id });
  });

  it('hides the links when the other member disconnects, even if the refetch fails', async () => {
    const { api, emitMessage } = await renderProfile({ getAttendee: CONNECTED_PROFILE });
    await screen.findByText('example.org/andre');
    api.fixtures.getAttendee = NETWORK_FAILURE;

    await emitMessage('connection.delete', { eventId: EVENT.id, attendeeId: ATTENDEE.id });

    expect(await screen.findByText('Links are private')).toBeVisible();
    expect(screen.queryByText('example.org/andre')).toBeNull();
  });
});
