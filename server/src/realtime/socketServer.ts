import { Server as SocketServer, type Socket } from 'socket.io';
import type { Context, Dependencies } from '../context.ts';
import { convertToApiError } from '../http/errors.ts';
import { parseInput } from '../http/input.ts';
import { type Account, authenticateAccessToken } from '../modules/auth/accounts.ts';
import { type Channel, channelSchema, isRoomOfChannel, listAuthorizedRooms } from './channels.ts';
import { createClusterAdapter } from './clusterAdapter.ts';
import { rooms } from './rooms.ts';

/** Clients send only channel joins and leaves. Writes go over REST. */
const MAX_INCOMING_MESSAGE_BYTES = 4096;

export function createSocketServer(dependencies: Dependencies) {
  // An instance that is not listening misses messages, revocations included. It therefore drops
  // its sockets and refuses new ones; the apps retry, are authorized again and refetch.
  const cluster = createClusterAdapter(dependencies, () =>
    socketServer.local.disconnectSockets(true),
  );
  const socketServer = new SocketServer({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_INCOMING_MESSAGE_BYTES,
    adapter: cluster.adapter,
  });
  socketServer.use((_socket, next) =>
    next(cluster.isListening() ? undefined : new Error('service_unavailable')),
  );

  return {
    socketServer,
    waitUntilListening: cluster.waitUntilListening,
    /** Also closes the attached HTTP server. */
    async closeSocketServer() {
      await socketServer.close();
      await cluster.close();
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
