import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';
import { type CodeCamera, deviceCamera } from './camera';
import { type BackgroundTask, deviceBackgroundTask } from './backgroundTask';
import { type DateTimeInputProps, NativeDateTimeInput } from './DateTimeInput';
import { deviceFilePicker, type FilePicker } from './filePicker';
import { deviceFileStore, type FileStore } from './fileStore';
import { deviceLocalNotifier, type LocalNotifier } from './localNotifier';
import { deviceNetworkMonitor, type NetworkMonitor } from './networkMonitor';
import { createSocketPushGateway, type PushGatewayFactory } from './pushGateway';
import { deviceSecureStorage, type SecureStorage } from './secureStorage';
import { createOidcSignInGateway, deviceAuthBrowser, type SignInGateway } from './signInGateway';
import { createSocketIoSocket, type SocketFactory } from './socket';
import { NativeStreamView, type StreamViewProps } from './StreamView';

/** Everything that the app needs from the device and the network. An entry point supplies it. */
export interface Adapters {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  createSocket: SocketFactory;
  networkMonitor: NetworkMonitor;
  createPushGateway: PushGatewayFactory;
  localNotifier: LocalNotifier;
  backgroundTask: BackgroundTask;
  fileStore: FileStore;
  secureStorage: SecureStorage;
  signInGateway: SignInGateway;
  filePicker: FilePicker;
  camera: CodeCamera;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  StreamView: ComponentType<StreamViewProps>;
}

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    // React Native's fetch rejects file parts and reports no upload progress.
    httpAdapter: 'xhr',
    createSocket: createSocketIoSocket,
    networkMonitor: deviceNetworkMonitor,
    createPushGateway: createSocketPushGateway,
    localNotifier: deviceLocalNotifier,
    backgroundTask: deviceBackgroundTask,
    fileStore: deviceFileStore,
    secureStorage: deviceSecureStorage,
    signInGateway: createOidcSignInGateway(deviceAuthBrowser),
    filePicker: deviceFilePicker,
    camera: deviceCamera,
    DateTimeInput: NativeDateTimeInput,
    StreamView: NativeStreamView,
  };
}
