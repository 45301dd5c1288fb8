import type { z } from 'zod';
import type { Context } from '../context.ts';

export interface SocketMessage<Payload = unknown> {
  name: string;
  /** Fields that this schema does not declare are dropped from the payload. */
  schema: z.ZodType<unknown, Payload>;
}

export function defineSocketMessage<Payload>(
  name: string,
  schema: z.ZodType<unknown, Payload>,
): SocketMessage<Payload> {
  return { name, schema };
}

/** Sends `payload` after commit, once to each socket in any of `roomNames`, on every instance. */
export function broadcastMessage<Payload>(
  context: Context,
  message: SocketMessage<Payload>,
  roomNames: string | string[],
  payload: NoInfer<Payload>,
): void {
  // socket.io treats an empty room list as "every socket".
  if (roomNames.length === 0) return;
  const data = message.schema.parse(payload);
  context.runAfterCommit(() => context.socketServer.to(roomNames).emit(message.name, data));
}

/**
 * Disconnects the sockets in `roomNames` after commit, on every instance. Call it whenever access
 * changes: the app reconnects, and each of its channel joins is authorized again.
 */
export function disconnectSockets(context: Context, roomNames: string | string[]): void {
  if (roomNames.length === 0) return;
  context.runAfterCommit(() => context.socketServer.in(roomNames).disconnectSockets(true));
}
