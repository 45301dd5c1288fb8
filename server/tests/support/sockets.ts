import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { serverUrl } from './testServer.ts';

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
  socket.onAny((name, payload) => messages.push({ name, payload }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  const joinChannel = (channel) => socket.emitWithAck('channel.join', channel);
  for (const channel of channels) await joinChannel(channel);

  return {
    socket,
    messages,
    joinChannel,
    getPayloads: (name) =>
      messages.filter((message) => message.name === name).map(({ payload }) => payload),
    /** Resolves once everything that this instance has already sent has arrived. */
    flushMessages: () => socket.emitWithAck('channel.leave', {}),
  };
}
