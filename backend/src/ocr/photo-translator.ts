import type { EngineHealth, PhotoFields, PhotoReply } from '@lorito/contract';

export interface PhotoTranslator {
  health(): EngineHealth;
  /** Photos accepted and not yet answered. */
  waiting(): number;
  translate(image: Buffer, fields: PhotoFields, signal?: AbortSignal): Promise<PhotoReply>;
  close(): Promise<void>;
}
