import { ApiError } from '../../http/errors.ts';
import { MEGABYTE } from '../../http/input.ts';
import { detectMimeType, IMAGE_MIME_TYPES, processImage } from './images.ts';

export const MAX_DOCUMENT_BYTES = 50 * MEGABYTE;

/** Macro-enabled and pre-2007 Office files are detected as other types, and refused. */
const DOCUMENT_MIME_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.openxmlformats-officedocument.presentationml.presentation',
];

/** Validates an uploaded document by its content. An image is re-encoded like any other. */
export async function processDocument(upload: Buffer) {
  const mimeType = await detectMimeType(upload);
  if (IMAGE_MIME_TYPES.includes(mimeType)) return processImage(upload);
  if (DOCUMENT_MIME_TYPES.includes(mimeType)) return { content: upload, thumbnail: null, mimeType };
  throw new ApiError(
    'unsupported_file_type',
    `file type ${mimeType} is not PDF, DOCX, XLSX, PPTX, JPEG, PNG or WebP`,
  );
}
