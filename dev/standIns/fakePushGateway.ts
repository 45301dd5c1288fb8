import type { NotificationTarget } from '@/adapters/localNotifier';
import type { PushGateway } from '@/adapters/pushGateway';
import type { ApiSchema } from '@/api/types';

/** Records the tokens that it issues, and fires the notifications and taps that it is given. */
export class FakePushGateway implements PushGateway {
  readonly tokens: string[] = [];
  private receiveListener?: (notification: ApiSchema<'Notification'>) => void;
  private openListener?: (target: NotificationTarget) => void;
  private launchTarget?: NotificationTarget;

  fireNotification(notification: ApiSchema<'Notification'>): void {
    this.receiveListener?.(notification);
  }

  /** Before the app has subscribed, this is the tap that launches it. */
  tapNotification(target: NotificationTarget): void {
    if (this.openListener) this.openListener(target);
    else this.launchTarget = target;
  }

  async register(): Promise<string> {
    const token = `fake-push-token-${this.tokens.length + 1}`;
    this.tokens.push(token);
    return token;
  }

  onReceive(listener: (notification: ApiSchema<'Notification'>) => void): () => void {
    this.receiveListener = listener;
    return () => (this.receiveListener = undefined);
  }

  onOpen(listener: (target: NotificationTarget) => void): () => void {
    this.openListener = listener;
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = undefined;
    return () => (this.openListener = undefined);
  }
}
