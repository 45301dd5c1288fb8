import { promisify } from 'node:util';
import { uniqBy } from 'es-toolkit';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import type { z } from 'zod';
import { ApiError, createValidationError } from './errors.ts';

export const MEGABYTE = 1024 * 1024;
const MAX_JSON_BODY_BYTES = 256 * 1024;
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const MAX_FIELD_ERROR_COUNT = 20;

export interface UploadedFile {
  buffer: Buffer;
  originalname: string;
}

export const readJsonBody = promisify(express.json({ limit: MAX_JSON_BODY_BYTES }));

export async function readUploadedFile(
  request: Request,
  response: Response,
  maxFileBytes: number,
): Promise<UploadedFile> {
  const sizeError = new ApiError('payload_too_large', `file exceeds ${maxFileBytes} bytes`);
  if (Number(request.headers['content-length']) > maxFileBytes + MULTIPART_OVERHEAD_BYTES) {
    throw sizeError;
  }
  const upload = multer({ limits: { fileSize: maxFileBytes, fields: 10, fieldSize: 1024 } });
  try {
    await promisify(upload.single('file'))(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') throw sizeError;
    throw createValidationError('file', `invalid multipart body: ${(error as Error).message}`);
  }
  if (!request.file) throw createValidationError('file', 'is required');
  return request.file;
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fieldErrors = uniqBy(result.error.issues, ({ path }) => path.join('.'))
    .slice(0, MAX_FIELD_ERROR_COUNT)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const detail = fieldErrors.map(({ path, message }) => `${path || 'body'}: ${message}`).join('; ');
  throw new ApiError('validation_failed', detail, { fieldErrors });
}
