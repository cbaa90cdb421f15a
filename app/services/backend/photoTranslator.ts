import { type PhotoFields, type PhotoReply, photoReplySchema } from '@lorito/contract';
import { jpegPart } from './jpegPart';
import { readReply } from './reply';

export interface UploadOptions {
  signal: AbortSignal;
  onProgress: () => void;
}

export interface PhotoTranslator {
  translate(jpegUri: string, fields: PhotoFields, options: UploadOptions): Promise<PhotoReply>;
}

/** XMLHttpRequest, because fetch does not tell how an upload is going. */
function upload(url: string, form: FormData, { signal, onProgress }: UploadOptions): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error('The photo was not sent.'));
    if (signal.aborted) return fail();
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.upload.onprogress = () => onProgress();
    request.onload = () => resolve(request);
    request.onerror = request.onabort = fail;
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

export function createHttpPhotoTranslator(address: string): PhotoTranslator {
  return {
    async translate(jpegUri, fields, options) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append('image', await jpegPart(jpegUri));
      const { status, responseText } = await upload(`${address}/ocr-translate`, form, options);
      return readReply(status, responseText, photoReplySchema);
    },
  };
}
