import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { RealtimeClient } from '@/api/realtimeClient';
import type { ApiSchema } from '@/api/types';
import { convertToNotification } from '@/utils/notifications';
import type { LocalNotifier, NotificationTarget } from './localNotifier';

const INSTALLATION_TOKEN_KEY = 'conclave.installationToken';

/** `onReceive` and `onOpen` return a function that unsubscribes. */
export interface PushGateway {
  /** Resolves to the token that identifies this installation to the server. */
  register(): Promise<string>;
  onReceive(listener: (notification: ApiSchema<'Notification'>) => void): () => void;
  onOpen(listener: (target: NotificationTarget) => void): () => void;
}

export type PushGatewayFactory = (
  client: Pick<RealtimeClient, 'addListener'>,
  localNotifier: LocalNotifier,
) => PushGateway;

/** There is no push vendor: messages arrive over the server's socket and are shown locally. */
export const createSocketPushGateway: PushGatewayFactory = (client, localNotifier) => ({
  async register() {
    const token = (await AsyncStorage.getItem(INSTALLATION_TOKEN_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(INSTALLATION_TOKEN_KEY, token);
    return token;
  },

  onReceive(listener) {
    const unsubscribers = [
      client.addListener('notification', listener),
      client.addListener('announcement', (announcement) =>
        listener(convertToNotification(announcement)),
      ),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },

  onOpen: (listener) => localNotifier.onOpen(listener),
});
