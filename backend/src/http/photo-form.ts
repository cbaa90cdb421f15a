import multipart, { type MultipartFile } from '@fastify/multipart';
import { ERROR_STATUS, LIMITS, MEGABYTE } from '@lorito/contract';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';
import type { UploadMemory, UploadShare } from './upload-memory';

/** The parser cuts a file at `fileSize`, so one byte more lets `readFile` see that it is too large. */
const FORM_LIMITS = { fileSize: LIMITS.imageBytes + 1, parts: 16, fieldSize: 100 };
/** Room for the other fields and the boundaries. */
const FORM_BYTES = LIMITS.imageBytes + 64 * 1024;

function tooLarge(): Refusal {
  return new Refusal('tooLong', `The image is over the limit of ${LIMITS.imageBytes / MEGABYTE} MB.`);
}

async function readFile({ file }: MultipartFile, share: UploadShare): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of file as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > LIMITS.imageBytes) throw tooLarge();
    share.grow(chunk.length);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks, size);
}

async function readForm(request: FastifyRequest, share: UploadShare): Promise<Record<string, unknown>> {
  const form = new Map<string, unknown>();
  for await (const part of request.parts()) {
    if (form.has(part.fieldname)) throw new Refusal('invalid', 'The form holds the same field twice.');
    form.set(part.fieldname, part.type === 'file' ? await readFile(part, share) : part.value);
  }
  return Object.fromEntries(form);
}

function refuseForm(error: FastifyError): never {
  if (error instanceof Refusal) throw error;
  if (error.statusCode === ERROR_STATUS.tooLong) {
    throw new Refusal('tooLong', `The form is over the limit of ${FORM_LIMITS.parts} fields.`);
  }
  throw new Refusal('invalid', 'The multipart form is malformed or cut short.');
}

/** Makes a multipart form the request's body, with each file as a Buffer. Nothing touches a disk. */
export async function acceptPhotoForm(app: FastifyInstance, memory: UploadMemory): Promise<void> {
  await app.register(multipart, { limits: FORM_LIMITS });

  app.addHook('preValidation', async (request, reply) => {
    const declaredBytes = Number(request.headers['content-length'] ?? 0);
    if (declaredBytes > FORM_BYTES) throw tooLarge();
    memory.requireRoom(declaredBytes);

    const share = memory.share();
    reply.raw.once('close', share.release);
    request.body = await readForm(request, share).catch(refuseForm);
  });
}
