import type { Adapters } from '@/adapters';
import { createOidcSignInGateway } from '@/adapters/signInGateway';
import { navigationRef } from '@/navigators/stack';
import { browserCamera } from './browserCamera';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { DemoStreamView } from './DemoStreamView';
import { browserFileStore } from './browserFileStore';
import { createBrowserNotifier } from './browserNotifier';

/** The device adapters, with a stand-in for each one that does not work in a browser. */
export function createBrowserAdapters(deviceAdapters: Adapters): Adapters {
  // Lets the journeys and the screenshot run open a screen directly.
  Object.assign(window, { navigationRef });

  return {
    ...deviceAdapters,
    localNotifier: createBrowserNotifier(),
    backgroundTask: { register: async () => {}, unregister: async () => {} },
    fileStore: browserFileStore,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    // The whole page navigates away, and the sign-in completes from the URL that it returns to.
    signInGateway: createOidcSignInGateway({
      openAuthPage: async (url) => void location.assign(url),
    }),
    networkMonitor: {
      subscribe(_healthUrl, listener) {
        const controller = new AbortController();
        for (const type of ['online', 'offline']) {
          addEventListener(type, () => listener(navigator.onLine), { signal: controller.signal });
        }
        listener(navigator.onLine);
        return () => controller.abort();
      },
    },
    camera: browserCamera,
    filePicker: {
      ...deviceAdapters.filePicker,
      createUploadPart: async ({ uri, name }) => new File([await (await fetch(uri)).blob()], name),
    },
    DateTimeInput: BrowserDateTimeInput,
    StreamView: DemoStreamView,
  };
}
