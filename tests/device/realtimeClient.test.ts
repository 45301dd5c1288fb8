import { RealtimeClient } from '@/api/realtimeClient';
import { ScriptedSocket } from '@/dev/standIns/scriptedSocket';

const CHANNEL = { type: 'session', id: 'session-1' };
const MAX_FIRST_RETRY_DELAY_MS = 1500;

function startClient() {
  const socket = new ScriptedSocket();
  const callbacks = { onReconnect: jest.fn(), onUnauthenticated: jest.fn() };
  const client = new RealtimeClient(socket, callbacks);
  client.start();
  const listSentNames = () => socket.sentMessages.map(({ name }) => name);
  return { socket, client, listSentNames, ...callbacks };
}

it('rejoins its channels after the server disconnects it', async () => {
  const { socket, client, listSentNames } = startClient();
  client.subscribe({ channel: CHANNEL });

  socket.disconnect();
  await jest.advanceTimersByTimeAsync(MAX_FIRST_RETRY_DELAY_MS);

  expect(listSentNames()).toEqual(['channel.join', 'channel.join']);
});

it('asks for a refetch after a reconnect, and not after the first connect', async () => {
  const { socket, onReconnect } = startClient();
  await jest.advanceTimersByTimeAsync(0);

  socket.disconnect();
  await jest.advanceTimersByTimeAsync(MAX_FIRST_RETRY_DELAY_MS);

  expect(onReconnect).toHaveBeenCalledTimes(1);
});

it('retries after the server refuses a connection', async () => {
  const { socket } = startClient();
  await jest.advanceTimersByTimeAsync(0);

  socket.refuseConnection('service_unavailable');
  await jest.advanceTimersByTimeAsync(MAX_FIRST_RETRY_DELAY_MS);

  expect(socket.connected).toBe(true);
});

it('reports a revoked token', () => {
  const { socket, onUnauthenticated } = startClient();

  socket.refuseConnection('unauthenticated');

  expect(onUnauthenticated).toHaveBeenCalled();
});

it('stays in a channel that another screen still uses', () => {
  const { client, listSentNames } = startClient();
  const unsubscribe = client.subscribe({ channel: CHANNEL });
  client.subscribe({ channel: CHANNEL });

  unsubscribe();

  expect(listSentNames()).not.toContain('channel.leave');
});

it('does not reconnect after it is stopped', async () => {
  const { socket, client } = startClient();

  client.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(socket.connected).toBe(false);
});

it('makes one connection attempt at a time', () => {
  const socket = new ScriptedSocket();
  socket.connect = jest.fn();
  const client = new RealtimeClient(socket, {});

  client.start();
  client.start();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('leaves a connection attempt running when an earlier join times out', async () => {
  const { socket, client } = startClient();
  let rejectJoin;
  socket.timeout = () => ({ emitWithAck: () => new Promise((_, reject) => (rejectJoin = reject)) });
  client.subscribe({ channel: CHANNEL });
  socket.disconnect();
  jest.spyOn(socket, 'disconnect');

  rejectJoin(new Error('operation has timed out'));
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.disconnect).not.toHaveBeenCalled();
});

it('asks for a refetch after a slow first connection', async () => {
  const socket = new ScriptedSocket();
  const onReconnect = jest.fn();
  jest
    .spyOn(socket, 'connect')
    .mockImplementationOnce(() => setTimeout(() => socket.connect(), 10_000));

  new RealtimeClient(socket, { onReconnect }).start();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onReconnect).toHaveBeenCalledTimes(1);
});
