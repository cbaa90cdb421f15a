import { createPhotoTranslator, type PhotoTranslatorParts } from '../../src/ocr/photo-translator';
import { Readers, type ReadersOptions } from '../../src/ocr/readers';
import { backendPath } from '../../src/paths';
import { loadDictionary } from '../../src/translation/dictionary';
import type { TextTranslator } from '../../src/translation/text-translator';
import { quietLog } from './quiet-log';

/** PP-OCR is not part of the project, so its tests run only where this names a copy. */
export const PADDLE_FOLDER = process.env.LORITO_OCR_MODELS;

export const dictionary = loadDictionary(backendPath('data', 'dictionary'));

/** "Translates" by naming the target language, which shows what was asked of it. */
const labelling: TextTranslator = {
  translate: async ({ texts, target }) => ({
    translations: texts.map((text) => text && `${target}: ${text}`),
    details: texts.map(() => ({})),
  }),
};

export function startReaders(options: Partial<ReadersOptions> = {}) {
  return Readers.start({
    modelFolder: '',
    modelFiles: undefined,
    workers: 1,
    threads: 1,
    log: quietLog,
    ...options,
  });
}

export function photoTranslatorOn(readers: PhotoTranslatorParts['readers'], queueLimit = 8) {
  return createPhotoTranslator({ readers, texts: labelling, dictionary, queueLimit });
}
