import type { Warning } from '@lorito/contract';
import { defineWording } from './define';

export const warningWording = defineWording<Record<Warning['kind'], string>>({
  en: {
    number: 'Check the number',
    dose: 'Check the dose',
    unit: 'Check the unit',
    price: 'Check the price',
    negation: 'Check the “no” or “not”',
    incomplete: 'Check this part',
    repeated: 'Words may be repeated',
    untranslated: 'This may be untranslated',
  },
  es: {
    number: 'Revisar el número',
    dose: 'Revisar la dosis',
    unit: 'Revisar la unidad',
    price: 'Revisar el precio',
    negation: 'Revisar la negación',
    incomplete: 'Revisar esta parte',
    repeated: 'Puede haber palabras repetidas',
    untranslated: 'Puede estar sin traducir',
  },
});
