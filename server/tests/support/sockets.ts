import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { context, serverUrl } from './testServer.ts';

const MARKER_MESSAGE_NAME = 'test.marker';
/** Over the NOTIFY size limit, so that it takes the adapter's slower path and overtakes nothing. */
const MARKER_PAYLOAD = 'x'.repeat(8000);

/** Connects as `user`, joins `channels` and records every message. Closes when the test ends. */
export async function connectTestSocket(user, channels = [], url = serverUrl) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { accessToken: user.accessToken },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const messages = [];
  socket.onAny((name, payload) => name === MARKER_MESSAGE_NAME || messages.push({ name, payload }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  const joinChannel = (channel) => socket.emitWithAck('channel.join', channel);
  for (const channel of channels) await joinChannel(channel);

  return {
    socket,
    messages,
    joinChannel,
    getPayloads: (name) =>
      messages.filter((message) => message.name === name).map(({ payload }) => payload),
    /**
     * Resolves once everything that the default instance has broadcast has arrived. The adapter
     * delivers even a local message only after publishing it, so the marker goes the same way.
     */
    flushMessages: () =>
      new Promise((resolve) => {
        socket.once(MARKER_MESSAGE_NAME, resolve);
        context.socketServer.to(socket.id).emit(MARKER_MESSAGE_NAME, MARKER_PAYLOAD);
      }),
  };
}
