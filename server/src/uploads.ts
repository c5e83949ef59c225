import type { FastifyRequest } from 'fastify';
import { ApiError } from './errors.ts';

export const MEGABYTE = 1024 * 1024;

/** Reads the one file of a multipart request. */
export async function readUploadedFile(
  request: FastifyRequest,
  fieldName: string,
  maxByteCount: number,
): Promise<Buffer> {
  if (!request.isMultipart())
    throw new ApiError('UNSUPPORTED_MEDIA_TYPE', 'Content-Type must be multipart/form-data');
  try {
    const file = await request.file({ limits: { fileSize: maxByteCount, files: 1 } });
    if (file?.fieldname === fieldName) return await file.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('PAYLOAD_TOO_LARGE', `field ${fieldName} exceeds ${maxByteCount} bytes`);
    }
    throw new ApiError('VALIDATION_FAILED', 'the multipart body is malformed');
  }
  throw new ApiError('VALIDATION_FAILED', `multipart field ${fieldName} is missing`);
}
