import { DOCUMENT_TYPES } from '@/constants/content';
import { joinMetadata } from './text';

const MAX_NAME_LENGTH = 60;
const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

const EXPORT_EXTENSIONS: Record<string, string> = { 'text/calendar': 'ics', 'text/csv': 'csv' };

/** A name that is safe in a path, with the extension by which the OS picks a viewer. */
export function createFileName(title: string, mimeType: string): string {
  const words = title.replace(/['’]/g, '').replace(/[^\p{L}\p{N}]+/gu, ' ');
  const name = [...words].slice(0, MAX_NAME_LENGTH).join('').trim() || 'Conclave';
  return `${name}.${DOCUMENT_TYPES[mimeType]?.extension ?? EXPORT_EXTENSIONS[mimeType] ?? 'bin'}`;
}

/** "PDF · 240 KB" or "Excel · 1.5 MB" */
export function describeFile({
  mimeType,
  sizeBytes,
}: {
  mimeType: string;
  sizeBytes: number;
}): string {
  const size =
    sizeBytes < MEGABYTE
      ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
      : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
  return joinMetadata(DOCUMENT_TYPES[mimeType]?.label, size);
}

export function getThumbnailUrl(mediaUrl: string): string {
  return `${mediaUrl}?variant=thumbnail`;
}
