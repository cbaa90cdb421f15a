import type { Formality, LanguagePair, SpanishRegion } from '@lorito/contract';
import type { TranslationEngine } from '../engines/translation/engine';
import type { Dictionary } from './dictionary';
import type { Glossary } from './glossary';

export interface References {
  dictionary?: Dictionary;
  glossary?: Glossary;
}

/** What translations come from. */
export interface Resources extends References {
  engine: TranslationEngine;
}

/** The same for every text of a request. */
export interface Context extends Resources, LanguagePair {
  formality: Formality;
  region: SpanishRegion;
}
