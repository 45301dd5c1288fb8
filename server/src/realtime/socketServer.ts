import { createAdapter } from '@socket.io/postgres-adapter';
import { Server as SocketServer, type Socket } from 'socket.io';
import type { Context, Dependencies } from '../context.ts';
import { createPool } from '../db/client.ts';
import { convertToApiError } from '../http/errors.ts';
import { parseInput } from '../http/input.ts';
import { type Account, authenticateAccessToken } from '../modules/auth/accounts.ts';
import { type Channel, channelSchema, isRoomOfChannel, listAuthorizedRooms } from './channels.ts';
import { rooms } from './rooms.ts';

/** NOTIFY payloads must be shorter than 8,000 bytes; the adapter's default admits exactly 8,000. */
const MAX_NOTIFY_PAYLOAD_BYTES = 7999;
/** Clients send only channel joins and leaves. Writes go over REST. */
const MAX_INCOMING_MESSAGE_BYTES = 4096;

export function createSocketServer({ databaseUrl, logger }: Dependencies) {
  const adapterPool = createPool(databaseUrl, logger, 4);
  const socketServer = new SocketServer({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_INCOMING_MESSAGE_BYTES,
    adapter: createAdapter(adapterPool, {
      payloadThreshold: MAX_NOTIFY_PAYLOAD_BYTES,
      errorHandler: (error) => logger.warn({ err: error }, 'Socket adapter query failed'),
    }),
  });
  return {
    socketServer,
    /** Also closes the attached HTTP server. */
    async closeSocketServer() {
      await socketServer.close();
      await adapterPool.end();
    },
  };
}

function authenticateSocket(context: Context, socket: Socket): Promise<Account> {
  return authenticateAccessToken(context, socket.handshake.auth.accessToken);
}

async function joinChannel(context: Context, socket: Socket, channel: Channel): Promise<void> {
  const account = await authenticateSocket(context, socket);
  const roomNames = await listAuthorizedRooms(context, account, channel);
  if (socket.connected) await socket.join(roomNames);
}

async function leaveChannel(socket: Socket, channel: Channel): Promise<void> {
  const roomNames = [...socket.rooms].filter((roomName) => isRoomOfChannel(roomName, channel));
  await Promise.all(roomNames.map((roomName) => socket.leave(roomName)));
}

function handleConnection(context: Context, socket: Socket): void {
  // Commands run in arrival order, so that a leave cannot overtake the join before it.
  let commandQueue = Promise.resolve();

  function registerCommand(name: string, execute: (channel: Channel) => Promise<void>) {
    socket.on(name, (input: unknown, acknowledge: unknown) => {
      commandQueue = commandQueue.then(async () => {
        let errorCode = null;
        try {
          await execute(parseInput(channelSchema, input));
        } catch (error) {
          errorCode = convertToApiError(error).code;
          if (errorCode === 'internal_error')
            context.logger.error({ err: error }, `${name} failed`);
        }
        if (typeof acknowledge === 'function') acknowledge({ errorCode });
      });
    });
  }

  void socket.join(socket.data.accountRoomNames);
  registerCommand('channel.join', (channel) => joinChannel(context, socket, channel));
  registerCommand('channel.leave', (channel) => leaveChannel(socket, channel));
}

export function registerSocketHandlers(context: Context): void {
  context.socketServer.use((socket, next) => {
    authenticateSocket(context, socket).then(
      ({ user, grantId }) => {
        socket.data.accountRoomNames = [rooms.user(user.id), rooms.accessGrant(grantId)];
        next();
      },
      // The client reads the error code from the `connect_error` message.
      (error: unknown) => next(new Error(convertToApiError(error).code)),
    );
  });
  context.socketServer.on('connection', (socket) => handleConnection(context, socket));
}
