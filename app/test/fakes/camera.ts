import type { OcrBlock, PhotoFields } from '@lorito/contract';
import { type FailureCode, RequestFailure } from '@/domain/failures';
import type { PhotoTranslator, UploadOptions } from '@/services/backend/photoTranslator';
import type { Camera, CameraAccess } from '@/services/camera/camera';
import type { PhotoEditor } from '@/services/camera/photoEditor';

const line = (top: number) => [
  [40, top],
  [900, top],
  [900, top + 60],
  [40, top + 60],
];

export class FakePhotoTranslator implements PhotoTranslator {
  blocks: OcrBlock[] = [
    { index: 0, text: 'Sopa del día', translated: 'Soup of the day', box: line(100) },
    { index: 1, text: 'Pollo asado 9,50 €', translated: 'Roast chicken 9,50 €', box: line(200) },
  ];
  failure: FailureCode | null = null;
  delayMs = 0;
  calls: ({ uri: string; fields: PhotoFields } & UploadOptions)[] = [];

  async translate(uri: string, fields: PhotoFields, options: UploadOptions) {
    this.calls.push({ uri, fields, ...options });
    const { blocks, failure, delayMs } = this;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (failure) throw new RequestFailure(failure);
    return { blocks, source: 'es', target: 'en' };
  }
}

export class FakeCamera implements Camera {
  state: CameraAccess = 'denied';
  access = jest.fn(async () => this.state);
  pick = jest.fn(async (): Promise<string | null> => 'picked.jpg');
}

export class FakePhotoEditor implements PhotoEditor {
  open = jest.fn(async (uri) => ({ uri, width: 4000, height: 3000 }));
  render = jest.fn(async (_photo, { size }) => ({
    uri: `framed-${this.render.mock.calls.length}.jpg`,
    ...size,
  }));
  discard = jest.fn();
  discardLeftovers = jest.fn();
}
