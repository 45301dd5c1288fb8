import type { RealtimeSocket } from '@/adapters/socket';
import { getRetryDelayMs } from './retryDelay';
import type { SocketMessages } from './types';

const JOIN_TIMEOUT_MS = 15_000;
/** A first connection that takes longer may have missed messages sent after the launch's requests. */
const MAX_FIRST_CONNECTION_TIME_MS = 3000;
const TRANSIENT_ERROR_CODES = ['service_unavailable', 'internal_error'];

export interface Channel {
  type: 'event' | 'session';
  id: string;
}

interface Subscription {
  channel: Channel;
  onJoin?: () => void;
}

interface RealtimeCallbacks {
  /** Called after an interruption, once the channels are rejoined: messages may have been missed. */
  onReconnect(): void;
  onUnauthenticated(): void;
}

/** Keeps one socket connected, and in the channels that the app has subscribed to. */
export class RealtimeClient {
  private readonly subscriptions = new Set<Subscription>();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryCount = 0;
  private connectionStartMs = 0;
  private wasInterrupted = false;
  private isStarted = false;
  private isConnecting = false;

  constructor(
    private readonly socket: RealtimeSocket,
    private readonly callbacks: RealtimeCallbacks,
  ) {
    socket.on('connect', () => {
      this.isConnecting = false;
      void this.rejoinChannels();
    });
    socket.on('disconnect', () => this.scheduleReconnect());
    socket.on('connect_error', (error: Error) => {
      if (error.message === 'unauthenticated') callbacks.onUnauthenticated();
      this.scheduleReconnect();
    });
  }

  /** Connects now, without waiting for a scheduled retry. */
  start(): void {
    this.isStarted = true;
    clearTimeout(this.retryTimer);
    // A second `connect()` during the handshake would repeat it on the same transport.
    if (this.socket.connected || this.isConnecting) return;
    this.isConnecting = true;
    this.connectionStartMs = Date.now();
    this.socket.connect();
  }

  stop(): void {
    this.isStarted = false;
    this.isConnecting = false;
    clearTimeout(this.retryTimer);
    this.socket.disconnect();
  }

  addListener<Name extends keyof SocketMessages>(
    name: Name,
    listener: (payload: SocketMessages[Name]) => void,
  ): () => void {
    this.socket.on(name, listener);
    return () => this.socket.off(name, listener);
  }

  /** Stays in `channel` until the last of its subscriptions is removed. */
  subscribe(subscription: Subscription): () => void {
    this.subscriptions.add(subscription);
    if (this.socket.connected) {
      void this.joinChannel(subscription.channel).then(
        (isJoined) => isJoined && subscription.onJoin?.(),
      );
    }
    return () => {
      this.subscriptions.delete(subscription);
      const { channel } = subscription;
      const isStillUsed = [...this.subscriptions].some((other) => other.channel.id === channel.id);
      if (!isStillUsed && this.socket.connected) this.socket.emit('channel.leave', channel);
    };
  }

  private async joinChannel(channel: Channel): Promise<boolean> {
    const { errorCode } = await this.socket
      .timeout(JOIN_TIMEOUT_MS)
      .emitWithAck('channel.join', channel)
      .catch(() => ({ errorCode: 'service_unavailable' }));
    // A disconnect schedules a reconnect, which joins every channel again. During a connection
    // attempt it would instead end that attempt, with no event.
    const isTransient = errorCode !== null && TRANSIENT_ERROR_CODES.includes(errorCode);
    if (isTransient && this.socket.connected) this.socket.disconnect();
    return errorCode === null;
  }

  private async rejoinChannels(): Promise<void> {
    const subscriptions = [...this.subscriptions];
    await Promise.all(subscriptions.map(({ channel }) => this.joinChannel(channel)));
    if (!this.socket.connected) return;
    this.retryCount = 0;
    const wasSlow = Date.now() - this.connectionStartMs > MAX_FIRST_CONNECTION_TIME_MS;
    if (this.wasInterrupted || wasSlow) this.callbacks.onReconnect();
    else for (const { onJoin } of subscriptions) onJoin?.();
    this.wasInterrupted = false;
  }

  // socket.io's own reconnection stops after a middleware error or a server-side disconnect, so it
  // is turned off and this one covers every case.
  private scheduleReconnect(): void {
    this.wasInterrupted = true;
    this.isConnecting = false;
    if (!this.isStarted) return;
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => this.start(), getRetryDelayMs(this.retryCount++));
  }
}
