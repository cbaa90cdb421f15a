import { LIMITS, MEGABYTE, photoFieldsSchema, photoReplySchema } from '@lorito/contract';
import { z } from 'zod';
import { withDeadline } from '../deadline';
import { acceptPhotoForm } from '../photo-form';
import { lowerRate } from '../rate-limits';
import { UploadMemory } from '../upload-memory';
import { REFUSALS, type Route } from './route';

const imageSchema = z.custom<Buffer>(Buffer.isBuffer, 'must be a file in the form').meta({
  type: 'string',
  format: 'binary',
  description: `JPEG, PNG or WebP, of up to ${LIMITS.imageBytes} bytes and ${LIMITS.imagePixels} pixels`,
});

const schema = {
  operationId: 'translatePhoto',
  summary: 'Read the text in a photo and translate it',
  consumes: ['multipart/form-data'],
  body: photoFieldsSchema.safeExtend({ image: imageSchema }),
  response: { 200: photoReplySchema.describe('The blocks of text, in reading order'), ...REFUSALS },
};

export const photoRoute: Route = async (app, { photos, settings, metrics }) => {
  const memory = new UploadMemory(settings.uploadMegabytes * MEGABYTE);
  metrics.watch('lorito_waiting_photos', 'Photos accepted and not yet answered.', () => photos.waiting());
  metrics.watch('lorito_upload_bytes', 'Bytes of uploaded photos held in memory.', () => memory.heldBytes);
  await acceptPhotoForm(app, memory);

  app.post('/ocr-translate', { schema, config: lowerRate(settings) }, async ({ body }, reply) => {
    const { image, ...fields } = body;
    return withDeadline(reply, settings.deadlineSeconds, (signal) => photos.translate(image, fields, signal));
  });
};
