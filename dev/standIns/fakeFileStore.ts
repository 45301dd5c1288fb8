import type { DownloadRequest, FileLocation, FileStore } from '@/adapters/fileStore';

const getPath = ({ userId, key }: FileLocation) => `${userId}/${key}`;

/** Stores no bytes; it records what was downloaded, opened and shared. */
export class FakeFileStore implements FileStore {
  readonly uriByPath = new Map<string, string>();
  readonly downloadedUrls: string[] = [];
  readonly openedUris: string[] = [];
  readonly sharedUris: string[] = [];
  /** Replace it to delay a download, report its progress or make it fail. */
  transferFile: (request: DownloadRequest) => Promise<void> = async () => {};

  async findFile(location: FileLocation) {
    return this.uriByPath.get(getPath(location));
  }

  async downloadFile(location: FileLocation, request: DownloadRequest) {
    await this.transferFile(request);
    const uri = `file:///${getPath(location)}/${request.fileName}`;
    this.downloadedUrls.push(request.url);
    this.uriByPath.set(getPath(location), uri);
    return uri;
  }

  async openFile(uri: string) {
    this.openedUris.push(uri);
  }

  async shareFile(uri: string) {
    this.sharedUris.push(uri);
  }

  async prefetchImages() {}

  async deleteAccountFiles(userId: string) {
    for (const path of this.uriByPath.keys())
      if (path.startsWith(`${userId}/`)) this.uriByPath.delete(path);
  }
}
