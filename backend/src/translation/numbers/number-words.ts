import { fold, type Language } from '@lorito/contract';
import { MONTHS } from './calendar';

type Values = [string, number][];

/** Words whose values rise by a step. "/" parts the spellings of one value, and "@" is each Spanish ending. */
function series(words: string, first: number, step = 1): Values {
  return words.split(/\s+/).flatMap((spellings, place) =>
    spellings
      .split('/')
      .flatMap((word) =>
        word.includes('@') ? ['o', 'a', 'os', 'as'].map((end) => word.replace('@', end)) : word,
      )
      .map((word): [string, number] => [word, first + place * step]),
  );
}

export const CARDINALS: Record<Language, Map<string, number>> = {
  en: new Map([
    ...series(
      `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
      seventeen eighteen nineteen`,
      0,
    ),
    ...series('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
  ]),
  es: new Map([
    ...series(
      `cero un/uno/una dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciseis
      diecisiete dieciocho diecinueve veinte veintiun/veintiun@ veintidos veintitres veinticuatro veinticinco
      veintiseis veintisiete veintiocho veintinueve`,
      0,
    ),
    ...series('treinta cuarenta cincuenta sesenta setenta ochenta noventa', 30, 10),
    ...series(
      'cien/ciento doscient@ trescient@ cuatrocient@ quinient@ seiscient@ setecient@ ochocient@ novecient@',
      100,
      100,
    ),
  ]),
};

/** Words that multiply the number before them. A "billón" is a thousand billions. */
export const SCALES: Record<Language, Map<string, number>> = {
  en: new Map(
    Object.entries({ hundred: 100, thousand: 1e3, million: 1e6, billion: 1e9, bn: 1e9, trillion: 1e12 }),
  ),
  es: new Map(Object.entries({ mil: 1e3, millon: 1e6, millones: 1e6, billon: 1e12, billones: 1e12 })),
};

function loose(language: Language, values: Values, others: Record<string, number[]>): Map<string, number[]> {
  const all = [
    ...values,
    ...series(fold(MONTHS[language].join(' ')), 1),
    ...series('ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx xxi', 2),
  ];
  return new Map([
    ...all.map(([word, value]): [string, number[]] => [word, [value]]),
    ...Object.entries(others).flatMap(([words, meanings]) =>
      words.split(' ').map((word): [string, number[]] => [word, meanings]),
    ),
  ]);
}

/** Words that may stand for a number in a translation, but are often something else: "second", "both", "cuarto". */
export const LOOSE_NUMBERS: Record<Language, Map<string, number[]>> = {
  en: loose(
    'en',
    [
      ...series(
        `oh/o/no/nil/freezing first/a/an/once/single/per/each/every/another second/both/couple/pair/double/twin/either/other
        third/triple/triad/trio fourth/quadruple fifth sixth seventh eighth ninth tenth/decade eleventh twelfth/noon/midnight thirteenth
        fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`,
        0,
      ),
      ...series(
        'twentieth/twenties thirtieth/thirties fortieth/forties fiftieth/fifties sixtieth/sixties seventieth/seventies eightieth/eighties ninetieth/nineties hundredth/century/hundreds',
        20,
        10,
      ),
    ],
    {
      half: [0.5, 30, 50],
      'quarter quarters': [0.25, 15, 4, 25],
      dozen: [12, 6],
      fortnight: [15, 2],
      thousands: [1e3],
    },
  ),
  es: loose(
    'es',
    series(
      `primer/primer@/sol@/unic@/otr@/cada/al segund@/amb@/par/pareja/doble tercer/tercer@/tercio/triple/trimestre/trio cuarta/cuadruple quint@
      sext@/semestre septim@ octav@ noven@ decim@/decena/decada undecim@ duodecim@/mediodia/medianoche`,
      1,
    ),
    {
      'medio media mitad': [0.5, 30, 50],
      'cuarto cuartos': [0.25, 15, 4, 45],
      docena: [12, 6],
      'quincena quincenal': [15, 2],
      'veintena vigesimo': [20],
      'siglo centenar cientos': [100],
      'millar miles': [1e3],
    },
  ),
};
