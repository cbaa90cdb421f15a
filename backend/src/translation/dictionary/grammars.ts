import type { Language } from '@lorito/contract';

import { fixedEnglishLetters, inflectEnglish } from './english/inflect';
import { fixedSpanishLetters, inflectSpanish } from './spanish/inflect';
import { attachPronouns, detachPronouns } from './spanish/pronouns';
import type { Grammar } from './types';

export const GRAMMARS: Record<Language, Grammar> = {
  en: {
    inflect: inflectEnglish,
    fixedLetters: fixedEnglishLetters,
    detachPronouns: () => [],
    attachPronouns: () => [],
    leadIns: [
      [/^(the|an?) /, 'noun'],
      [/^(to) /, 'verb'],
    ],
  },
  es: {
    inflect: inflectSpanish,
    fixedLetters: fixedSpanishLetters,
    detachPronouns,
    attachPronouns,
    leadIns: [
      [/^(el|la|los|las|un|una|unos|unas) /, 'noun'],
      [/^(me|te|se|nos|os) /, 'verb'],
    ],
  },
};
