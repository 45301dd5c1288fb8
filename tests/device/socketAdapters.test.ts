import { createSocketPushGateway } from '@/adapters/pushGateway';
import { createSocketIoSocket } from '@/adapters/socket';
import { RealtimeClient } from '@/api/realtimeClient';
import { ANNOUNCEMENT } from '@/dev/fixtures/content';
import { FakeLocalNotifier } from '@/dev/standIns/fakeLocalNotifier';
import { ScriptedSocket } from '@/dev/standIns/scriptedSocket';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

function createGateway(socket = new ScriptedSocket()) {
  return createSocketPushGateway(new RealtimeClient(socket, {}), new FakeLocalNotifier());
}

it('authenticates each connection with the token of that moment', () => {
  let accessToken = 'first';
  const socket = createSocketIoSocket('http://127.0.0.1', () => accessToken);
  const sendAuth = jest.fn();

  accessToken = 'renewed';
  socket.auth(sendAuth);

  expect(sendAuth).toHaveBeenCalledWith({ accessToken: 'renewed' });
});

it('keeps one push token per installation', async () => {
  expect(await createGateway().register()).toBe(await createGateway().register());
});

it('delivers an announcement as a notification', () => {
  const socket = new ScriptedSocket();
  const listener = jest.fn();
  createGateway(socket).onReceive(listener);

  socket.emitMessage('announcement', ANNOUNCEMENT);

  expect(listener).toHaveBeenCalledWith(
    expect.objectContaining({ id: ANNOUNCEMENT.id, kind: 'announcement' }),
  );
});
