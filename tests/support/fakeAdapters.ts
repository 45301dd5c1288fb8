import { createElement } from 'react';
import { TextInput } from 'react-native';
import { FakeCamera } from '@/dev/standIns/FakeCamera';
import { FakeFileStore } from '@/dev/standIns/fakeFileStore';
import { FakeLocalNotifier } from '@/dev/standIns/fakeLocalNotifier';
import { FakePushGateway } from '@/dev/standIns/fakePushGateway';
import { fixedSignInGateway } from '@/dev/standIns/fixedSignInGateway';
import { ScriptedSocket } from '@/dev/standIns/scriptedSocket';

const PICKED_FILE = { uri: 'file:///picked', name: 'picked', mimeType: 'image/jpeg' };

function createFakeSecureStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

function createFakeNetworkMonitor(isOnline) {
  let notify;
  return {
    setOnline(value) {
      isOnline = value;
      notify?.(value);
    },
    subscribe(_healthUrl, listener) {
      notify = listener;
      listener(isOnline);
      return () => undefined;
    },
  };
}

/** A stand-in for every adapter but `httpAdapter`. */
export function createFakeAdapters({ isOnline = true } = {}) {
  const socket = new ScriptedSocket();
  const pushGateway = new FakePushGateway();
  return {
    apiUrl: 'https://api.example.org',
    socket,
    createSocket: () => socket,
    networkMonitor: createFakeNetworkMonitor(isOnline),
    pushGateway,
    createPushGateway: () => pushGateway,
    localNotifier: new FakeLocalNotifier(),
    backgroundTask: { register: jest.fn(), unregister: jest.fn() },
    fileStore: new FakeFileStore(),
    secureStorage: createFakeSecureStorage(),
    signInGateway: fixedSignInGateway,
    camera: new FakeCamera(),
    filePicker: {
      pickImage: jest.fn(async () => PICKED_FILE),
      pickDocument: jest.fn(async () => PICKED_FILE),
      createUploadPart: async ({ uri }) => uri,
    },
    StreamView: (props) => createElement('StreamView', { ...props, testID: 'stream' }),
    DateTimeInput: ({ label, value, onChange }) =>
      createElement(TextInput, { 'aria-label': label, value, onChangeText: onChange }),
  };
}
