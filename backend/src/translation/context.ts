import type { Formality, LanguagePair, SpanishRegion } from '@lorito/contract';
import type { TranslationEngine } from '../engines/translation/engine';
import type { Dictionary } from './dictionary';
import type { Glossary } from './glossary';

/** What translations come from. */
export interface Resources {
  engine: TranslationEngine;
  dictionary?: Dictionary;
  glossary?: Glossary;
}

/** The same for every text of a request. */
export interface Context extends Resources, LanguagePair {
  formality: Formality;
  region: SpanishRegion;
}
