import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { ApiError } from '../../http/errors.ts';
import { MEGABYTE } from '../../http/input.ts';

const MAX_IMAGE_BYTES = 15 * MEGABYTE;
const MAX_IMAGE_PIXEL_COUNT = 50_000_000;
/** Large enough for the labels on a venue map to stay legible when zoomed. */
const MAX_IMAGE_EDGE_PIXELS = 3072;
const THUMBNAIL_EDGE_PIXELS = 320;
export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Identifies a file by its content; the name and declared type of an upload are ignored. */
export async function detectMimeType(upload: Buffer): Promise<string> {
  // file-type throws on some truncated containers.
  const fileType = await fileTypeFromBuffer(upload).catch(() => undefined);
  return fileType?.mime ?? 'unknown';
}

function throwDecodeError(error: Error): never {
  throw new ApiError('unsupported_file_type', `file is not a decodable image: ${error.message}`);
}

function encodeImage(content: Buffer, maxEdgePixels: number): Promise<Buffer> {
  // sharp drops EXIF data, GPS included, so the orientation is applied to the pixels first.
  return sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 85, effort: 2 })
    .toBuffer()
    .catch(throwDecodeError);
}

/** Validates an uploaded image by its content and re-encodes it, with a thumbnail. */
export async function processImage(upload: Buffer) {
  if (upload.length > MAX_IMAGE_BYTES) {
    throw new ApiError('payload_too_large', `An image must not exceed ${MAX_IMAGE_BYTES} bytes`);
  }
  const mimeType = await detectMimeType(upload);
  if (!IMAGE_MIME_TYPES.includes(mimeType)) {
    throw new ApiError('unsupported_file_type', `file type ${mimeType} is not JPEG, PNG or WebP`);
  }
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodeError);
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new ApiError('payload_too_large', `${width} x ${height} pixels exceeds 50 megapixels`);
  }
  const content = await encodeImage(upload, MAX_IMAGE_EDGE_PIXELS);
  const thumbnail = await encodeImage(content, THUMBNAIL_EDGE_PIXELS);
  return { content, thumbnail, mimeType: 'image/webp' };
}
