import { io } from 'socket.io-client';

/** The part of a socket.io client that `RealtimeClient` uses. */
export interface RealtimeSocket {
  readonly connected: boolean;
  connect(): void;
  disconnect(): void;
  on(name: string, listener: (payload: never) => void): void;
  off(name: string, listener: (payload: never) => void): void;
  emit(name: string, payload: unknown): void;
  timeout(timeoutMs: number): {
    emitWithAck(name: string, payload: unknown): Promise<{ errorCode: string | null }>;
  };
}

export type SocketFactory = (
  apiUrl: string,
  getAccessToken: () => string | undefined,
) => RealtimeSocket;

export const createSocketIoSocket: SocketFactory = (apiUrl, getAccessToken) =>
  io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
    auth: (sendAuth) => sendAuth({ accessToken: getAccessToken() }),
  }) as RealtimeSocket;
