import * as DocumentPicker from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes?: number;
}

export interface ImagePickOptions {
  /** Offers a square crop, the only shape that the iOS picker can crop to. */
  isSquare: boolean;
  maxEdgePixels: number;
}

/** The pick methods resolve to undefined when the member cancels. */
export interface FilePicker {
  pickImage(options: ImagePickOptions): Promise<LocalFile | undefined>;
  pickDocument(mimeTypes: string[]): Promise<LocalFile | undefined>;
  /** Returns the value to append to a FormData for `file`. */
  createUploadPart(file: LocalFile): Promise<Blob>;
}

export const deviceFilePicker: FilePicker = {
  async pickImage({ isSquare, maxEdgePixels }) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: isSquare,
      aspect: [1, 1],
    });
    const asset = assets?.[0];
    if (!asset) return undefined;

    // Always re-encoded: an uncropped iOS pick can be HEIC, which the server does not read.
    const context = ImageManipulator.manipulate(asset.uri);
    // The picker reports a size of 0 when the system does not provide one.
    const scale = maxEdgePixels / Math.max(asset.width, asset.height);
    if (scale < 1) context.resize({ width: Math.max(1, Math.round(asset.width * scale)) });
    const image = await context.renderAsync();
    // JPEG would flatten a logo's transparency to black.
    const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri } = await image.saveAsync({ format, compress: 0.85 });
    return { uri, name: `image.${format}`, mimeType: `image/${format}` };
  },

  async pickDocument(mimeTypes) {
    const { assets } = await DocumentPicker.getDocumentAsync({ type: mimeTypes });
    const asset = assets?.[0];
    if (!asset) return undefined;
    const { uri, name, size, mimeType = 'application/octet-stream' } = asset;
    return { uri, name, mimeType, sizeBytes: size };
  },

  // React Native's FormData takes a file descriptor where the DOM type says Blob.
  createUploadPart: async ({ uri, name, mimeType }) =>
    ({ uri, name, type: mimeType }) as unknown as Blob,
};
