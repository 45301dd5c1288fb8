import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** One file is stored per account and key. */
export interface FileLocation {
  userId: string;
  key: string;
}

export interface DownloadRequest {
  url: string;
  /** The name that the viewer or the share sheet shows. */
  fileName: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  onProgress?(bytesWritten: number): void;
}

export interface FileStore {
  /** Resolves to the local URI of a completed download. */
  findFile(location: FileLocation): Promise<string | undefined>;
  downloadFile(location: FileLocation, request: DownloadRequest): Promise<string>;
  openFile(uri: string, mimeType: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Fills the image cache, which the OS may purge, unlike downloaded files. */
  prefetchImages(urls: string[], headers: Record<string, string>): Promise<unknown>;
  /** Deletes the account's files and empties the image cache. */
  deleteAccountFiles(userId: string): Promise<void>;
}

const getAccountDirectory = (userId: string) => new Directory(Paths.document, 'accounts', userId);
const getFileDirectory = ({ userId, key }: FileLocation) =>
  new Directory(getAccountDirectory(userId), key);

export const deviceFileStore: FileStore = {
  async findFile(location) {
    const directory = getFileDirectory(location);
    return directory.exists ? directory.list()[0]?.uri : undefined;
  },

  async downloadFile(location, { url, fileName, headers, signal, onProgress }) {
    // A failed download can leave a partial file on Android, so only a complete one is moved in.
    const temporaryFile = new File(Paths.cache, `${location.key}.partial`);
    try {
      await File.downloadFileAsync(url, temporaryFile, {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      });
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      throw error;
    }
    const directory = getFileDirectory(location);
    if (directory.exists) directory.delete();
    directory.create({ intermediates: true });
    const file = new File(directory, fileName);
    await temporaryFile.move(file);
    return file.uri;
  },

  async openFile(uri, mimeType) {
    // iOS has no viewer intent; its share sheet offers the preview and every capable app.
    if (Platform.OS === 'ios') return shareAsync(uri, { mimeType });
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  prefetchImages: (urls, headers) => Image.prefetch(urls, { headers, cachePolicy: 'disk' }),

  async deleteAccountFiles(userId) {
    const directory = getAccountDirectory(userId);
    if (directory.exists) directory.delete();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
