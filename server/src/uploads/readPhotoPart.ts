import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../HttpError';
import type { ReserveBytes } from './MemoryBudget';

const FIELD_NAME = 'photo';
const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
/** Room for the multipart boundaries and part headers. */
const MAX_ENVELOPE_BYTES = 16 * 1024;

// The parser admits one byte and one part more than is valid, so that the
// checks below see the excess as it arrives and can name it.
const PARSER_LIMITS = { fileSize: MAX_FILE_BYTES + 1, parts: 2, fieldSize: 1 };

/** Returns the bytes of the only part of a multipart request. */
export async function readPhotoPart(
  request: FastifyRequest,
  reserveBytes: ReserveBytes,
): Promise<Buffer> {
  if (!request.isMultipart()) {
    throw new HttpError(415, 'Content-Type must be multipart/form-data.');
  }
  checkFileSize(Number(request.headers['content-length']) - MAX_ENVELOPE_BYTES);
  try {
    return await readOnlyPart(request, reserveBytes);
  } catch (cause) {
    // Discard the rest of the body. A client that is blocked in a write, or
    // whose connection is reset, would never read the refusal.
    request.raw.unpipe().resume();
    throw cause instanceof HttpError
      ? cause
      : new HttpError(400, 'The multipart body is truncated or malformed.');
  }
}

async function readOnlyPart(
  request: FastifyRequest,
  reserveBytes: ReserveBytes,
): Promise<Buffer> {
  let file: Buffer | undefined;
  for await (const part of request.parts({ limits: PARSER_LIMITS })) {
    if (file || part.type !== 'file' || part.fieldname !== FIELD_NAME) {
      throw new HttpError(
        400,
        `Unexpected part: the body must hold only one file, in the field "${FIELD_NAME}".`,
      );
    }
    file = await readFile(part, reserveBytes);
  }
  if (!file) {
    throw new HttpError(400, `The field "${FIELD_NAME}" is missing.`);
  }
  return file;
}

async function readFile(
  part: MultipartFile,
  reserveBytes: ReserveBytes,
): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of part.file) {
    byteCount += chunk.length;
    checkFileSize(byteCount);
    reserveBytes(chunk.length);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new HttpError(413, `The photo is over ${MAX_FILE_MEGABYTES} MB.`);
  }
}
