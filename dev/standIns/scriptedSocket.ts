import type { RealtimeSocket } from '@/adapters/socket';
import type { SocketMessages } from '@/api/types';

type Listener = (payload: never) => void;

/** A socket with no server: it accepts every channel join and emits the messages it is given. */
export class ScriptedSocket implements RealtimeSocket {
  connected = false;
  /** What the app has sent, in order. */
  readonly sentMessages: { name: string; payload: unknown }[] = [];
  private readonly listeners = new Map<string, Set<Listener>>();

  emitMessage<Name extends keyof SocketMessages>(name: Name, payload: SocketMessages[Name]): void {
    this.notifyListeners(name, payload);
  }

  /** Reports a failed connection attempt with the server's error code. */
  refuseConnection(errorCode: string): void {
    this.connected = false;
    this.notifyListeners('connect_error', new Error(errorCode));
  }

  connect(): void {
    this.connected = true;
    this.notifyListeners('connect');
  }

  disconnect(): void {
    if (!this.connected) return;
    this.connected = false;
    this.notifyListeners('disconnect');
  }

  on(name: string, listener: Listener): void {
    this.listeners.set(name, (this.listeners.get(name) ?? new Set<Listener>()).add(listener));
  }

  off(name: string, listener: Listener): void {
    this.listeners.get(name)?.delete(listener);
  }

  emit(name: string, payload: unknown): void {
    this.sentMessages.push({ name, payload });
  }

  timeout() {
    return {
      emitWithAck: async (name: string, payload: unknown) => {
        this.emit(name, payload);
        return { errorCode: null };
      },
    };
  }

  private notifyListeners(name: string, payload?: unknown): void {
    for (const listener of [...(this.listeners.get(name) ?? [])]) listener(payload as never);
  }
}
