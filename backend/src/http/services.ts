import type { TranslationEngine } from '../engines/translation/engine';
import type { PhotoTranslator } from '../ocr/photo-translator';
import type { TextTranslator } from '../translation/text-translator';

/** What the routes need from the rest of the backend. */
export interface Services {
  engine: Pick<TranslationEngine, 'health' | 'waiting'>;
  texts: TextTranslator;
  photos: Omit<PhotoTranslator, 'close'>;
}
