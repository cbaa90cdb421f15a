import fc from 'fast-check';

fc.configureGlobal({ seed: 20, numRuns: 150 });

export const word = fc.constantFrom(
  ...'the kettle boils water slowly near our window mesa niño también calle'.split(' '),
);

export const literal = fc.constantFrom(
  'https://lorito.example/a_b?c=1&d=(2)',
  'www.farmacia.example/niños',
  'inés.paz+1@correo.mx',
  '@tio_pepe',
  '#FelizLunes',
  'QX7-44B9',
  '+34 612 345 678',
  '(212) 555-0188',
  'notes.pdf',
  '👩🏽‍⚕️',
  '🇵🇪',
  '3️⃣',
  '❤️',
  '出口',
  'Привет',
  'می‌خواهم',
  'Nguyễn',
  '\ue000',
  '\ue100\uec00',
);

const mark = fc.constantFrom(
  ...'.,;:!?¿¡"\'()[]*-–—…/$€%|_ \t\n\u00a0\u200b\u0301',
  '\r\n',
  '. ',
  ', ',
  ' ',
  ' ',
  ' ',
);
const figure = fc.constantFrom(
  '5',
  '12',
  '1,250.50',
  '3,5',
  '10:30',
  '1/2',
  '03/04/2027',
  '5 mg',
  'two',
  'mil',
);

/** Words among everything that is not one, in any order. */
export const messyText = fc
  .array(
    fc.oneof(
      word,
      word.map((each) => `${each.toUpperCase()} `),
      mark,
      mark,
      figure,
      literal,
      fc.string({ unit: 'binary', maxLength: 2 }),
    ),
    { maxLength: 60, size: 'max' },
  )
  .map((parts) => parts.join(''));
