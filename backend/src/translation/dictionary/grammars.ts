import type { Language } from '@lorito/contract';

import { inflectEnglish } from './english/inflect';
import { inflectSpanish } from './spanish/inflect';
import { attachPronouns, detachPronouns } from './spanish/pronouns';
import type { Grammar } from './types';

export const GRAMMARS: Record<Language, Grammar> = {
  en: {
    inflect: inflectEnglish,
    changesInitial: /^(be|go|eat|good|bad|well)( |$)/,
    detachPronouns: () => [],
    attachPronouns: () => [],
    leadIns: [
      [/^(the|an?) /, 'noun'],
      [/^(to) /, 'verb'],
    ],
  },
  es: {
    inflect: inflectSpanish,
    changesInitial: /^(ser|ir|irse|oler)( |$)/,
    detachPronouns,
    attachPronouns,
    leadIns: [
      [/^(el|la|los|las|un|una|unos|unas) /, 'noun'],
      [/^(me|te|se|nos|os) /, 'verb'],
    ],
  },
};
