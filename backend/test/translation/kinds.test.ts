import { describe, expect, test } from 'vitest';
import { backendPath } from '../../src/paths';
import { loadDictionary } from '../../src/translation/dictionary';
import { createGlossary } from '../../src/translation/glossary';
import { parseEntries } from '../../src/translation/glossary/entries';
import { translate } from './scripted-engine';

const dictionary = loadDictionary(backendPath('data', 'dictionary'));
const glossary = createGlossary(
  parseEntries(
    [
      'sweet dreams = dulces sueños',
      'garlic soup = sopa de ajo',
      "it's not rocket science = es muy sencillo",
      '+folder = +carpeta',
    ].join('\n'),
  ),
);

/** The model answers only the clean sentences that it should be given, so each case tests both ends of the pipeline. */
const MODEL = {
  'Do not lean on the glass': 'No se apoye en el vidrio.',
  'Toque el timbre después de las 8': 'Ring the bell after 8',
  'Contains 50 µg per dose': 'Contiene 50 µg por dosis',
  'Merluza con almejas': 'Hake with clams.',
  'Give 1,500 mg every 12 hours.': 'Dé 1,500 mg cada 12 horas.',
  'Dele 2,5 ml en la cena.': 'Give him 2,5 ml at dinner.',
  'La fianza es de 2.340,75 €.': 'The deposit is €2.340,75.',
  'Caben 12.000 personas.': 'It holds 12.000 people.',
  'Vuelva el 5 de junio de 2027.': 'Come back on June 5, 2027.',
  'Send \ue000 to \ue001.': 'Envíe \ue000 a \ue001.',
  'We won!': 'Ganamos.',
  'The tap drips.': 'El grifo gotea.',
  'Can Mr. Ortiz fix it?': '¿Puede arreglarlo el Sr. Ortiz?',
  'Before you leave:': 'Antes de irse:',
  'lock it': 'Ciérrelo.',
  'Is there a later ferry?': '¿Hay un ferri más tarde?',
  'se me quedaron las llaves adentro': 'I left my keys inside.',
  'mi abuelo tiene 90 años': 'My grandfather is 90 years old.',
  '¿por qué no contestas?': "Why don't you answer?",
  'Falta una carpeta.': 'A folder is missing.',
  'Ramón Peña llega hoy.': 'Ramon Pena arrives today.',
  'She said "it\'s ours" - twice.': 'Dijo "es nuestro" - dos veces.',
};

const CASES = {
  'single word': [
    ['en', 'elbow', 'codo'],
    ['es', 'Rodilla:', 'Knee:'],
  ],
  'short phrase': [['en', 'Sweet dreams! 🌙', '¡Dulces sueños! 🌙']],
  'sign in capitals': [
    ['en', 'DO NOT LEAN ON THE GLASS', 'NO SE APOYE EN EL VIDRIO'],
    ['es', 'TOQUE EL TIMBRE DESPUES DE LAS 8', 'RING THE BELL AFTER 8'],
    ['en', 'CONTAINS 50 µg PER DOSE', 'CONTIENE 50 µg POR DOSIS'],
  ],
  'menu item': [
    ['es', 'Sopa de ajo 7,50 €', 'Garlic soup 7.50 €'],
    ['es', 'SOPA DE AJO 85', 'GARLIC SOUP 85'],
    ['es', 'Merluza con almejas ..... 18,00', 'Hake with clams ..... 18.00'],
  ],
  medical: [
    ['en', 'Give 1,500 mg every 12 hours.', 'Dé 1500 mg cada 12 horas.'],
    ['es', 'Dele 2,5 ml en la cena.', 'Give him 2.5 ml at dinner.'],
  ],
  numbers: [
    ['es', 'La fianza es de 2.340,75 €.', 'The deposit is €2,340.75.'],
    ['es', 'Caben 12.000 personas.', 'It holds 12,000 people.'],
    ['es', 'Vuelva el 05/06/2027.', 'Come back on June 5, 2027.'],
  ],
  'pass-through': [
    ['en', 'Send ZK48QP to help@clinic.example.', 'Envíe ZK48QP a help@clinic.example.'],
    ['en', 'SEND 処方箋 TO www.rx.example/Ab.', 'ENVÍE 処方箋 A www.rx.example/Ab.'],
    ['en', '🏆 We won!!! 🎉', '🏆 ¡Ganamos!!! 🎉'],
  ],
  'several sentences': [
    ['en', 'The tap drips.  Can Mr. Ortiz fix it?', 'El grifo gotea.  ¿Puede arreglarlo el Sr. Ortiz?'],
  ],
  layout: [
    [
      'en',
      'Before you leave:\r\n\r\n\t1. lock it\r\n\t• elbow\r\n',
      'Antes de irse:\r\n\r\n\t1. ciérrelo\r\n\t• codo\r\n',
    ],
    ['en', 'Can Mr. Ortiz\nfix it?', '¿Puede arreglarlo el Sr. Ortiz?'],
  ],
  speech: [
    ['en', 'is there a later ferry', '¿Hay un ferri más tarde?'],
    ['es', 'se me quedaron las llaves adentro', 'I left my keys inside.'],
  ],
  unaccented: [
    ['es', 'mi abuelo tiene 90 anos', 'My grandfather is 90 years old.'],
    ['es', 'xq no contestas?', "why don't you answer?"],
  ],
  idiom: [['en', 'It’s not rocket science.', 'Es muy sencillo.']],
  'false friend': [['es', 'Falta una carpeta.', 'A folder is missing.']],
  names: [['es', 'Ramón Peña llega hoy.', 'Ramón Peña arrives today.']],
  typography: [['en', '\ufeffShe\u00a0said “it’s ｏｕｒｓ”—tw\u00adice.', 'Dijo "es nuestro"—dos veces.']],
};

describe.each(Object.entries(CASES))('%s', (_, cases) => {
  test.each(cases)('%s: %j', async (source, text, wanted) => {
    const result = await translate(source, text, MODEL, { dictionary, glossary });
    expect([result.text, result.warnings]).toEqual([wanted, undefined]);
  });
});

test("a glossary's term goes to the model as a hint", async () => {
  const { translated } = await translate('es', 'Falta una carpeta.', MODEL, { glossary });
  expect(translated[0].hints).toEqual([{ term: 'carpeta', meaning: 'folder' }]);
});

test.each([
  ['en', 'elbows', 'codos'],
  ['en', 'Pencils', 'Lápices'],
  ['es', 'cuchillos', 'knives'],
  ['es', 'camarones', 'shrimp'],
])('the lone plural in %s %j stays plural', async (source, text, plural) => {
  expect(await translate(source, text, {}, { dictionary })).toMatchObject({ text: plural, seen: [] });
});

test.each([
  ['en', 'Mr. Carpenter left his pillows at the bank.', 'Carpenter'],
  ['en', 'We change trains at Bath.', 'Bath'],
  ['es', 'Quiero ir a Playa del Sol.', 'Playa del Sol'],
])('a name is hinted as itself: %s %j', async (source, text, name) => {
  const { translated } = await translate(source, text, {}, { dictionary });
  expect(translated[0].hints).toEqual([{ term: name, meaning: name }]);
});

test.each(['Ask at Reception.', 'We met at Christmas.', 'We stop at London.'])(
  '%j has no name to keep',
  async (text) => {
    expect((await translate('en', text, {}, { dictionary })).translated[0].hints).toEqual([]);
  },
);

test('a form of a verb that the corpus lacks is hinted from the dictionary', async () => {
  const { translated } = await translate('es', 'Ayer estornudasteis mucho.', {}, { dictionary });
  expect(translated[0].hints).toEqual([
    { term: 'estornudasteis', meaning: 'sneeze', wordings: ['sneezes', 'sneezing', 'sneezed'] },
  ]);
});

test.each([
  ['en', 'I lost the reciept.', 'I lost the receipt.'],
  ['en', 'We leave tomorow.', 'We leave tomorrow.'],
  ['en', 'We want seperate beds.', 'We want separate beds.'],
  ['es', 'Quiero una serveza.', 'Quiero una cerveza.'],
  ['es', 'Busco la abitación.', 'Busco la habitación.'],
  ['es', 'Tome 1 c/12 h.', 'Tome 1 cada 12 h.'],
  ['en', 'I take hydralazine and clomiphene.'],
  ['en', 'Ask for Mr. Tomorow.'],
  ['es', 'Hay que cocer la baya.'],
])('only a sure slip is mended: %s %j', async (source, text, meant = text) => {
  expect((await translate(source, text, {}, { dictionary })).seen[0]).toBe(meant);
});

test('a verb from a vocabulary list is answered by its infinitive', async () => {
  expect((await translate('en', 'to sneeze', {}, { dictionary })).text).toBe('estornudar');
});

test.each([
  ['formal', '¡Escriba!'],
  ['informal', '¡Escribe!'],
])('a lone %s order is a verb', async (formality, text) => {
  expect(await translate('en', 'Write!', {}, { dictionary, formality })).toMatchObject({
    text,
    formalityMatters: true,
  });
});

test.each([
  ["Tap 'Done' on the kids' tablet.", 'Tap "Done" on the kids\' tablet.'],
  ['It is behind H&M.', 'It is behind \ue000.'],
])('%j reaches the model as %j', async (text, seen) => {
  expect((await translate('en', text)).seen[0]).toBe(seen);
});

test('two orders on a sign stay apart', async () => {
  const { seen } = await translate('es', 'ZONA DE CARGA Y DESCARGA\nMANTENGA LIBRE. GRACIAS');
  expect(seen[0]).toBe('Zona de carga y descarga');
});

test('a bound keeps its sign', async () => {
  const script = { 'Only for guests \ue000.': 'Solo para huéspedes \ue000.' };
  expect((await translate('en', 'Only for guests >18.', script)).text).toBe('Solo para huéspedes >18.');
});

test('a word gets its card, and a sentence none', async () => {
  expect((await translate('en', 'elbow', MODEL, { dictionary })).entries[0].headword).toBe('elbow');
  expect((await translate('en', 'The tap drips.', MODEL, { dictionary })).entries).toBeUndefined();
});

test.each([
  ['en', 'rodilla', 'es'],
  ['es', 'where is my coat', 'en'],
  ['en', 'once', undefined],
  ['es', 'hotel', undefined],
  ['es', 'no', undefined],
  ['en', 'I love chile con carne', undefined],
])('given as %s, "%s" looks like %s', async (source, text, language) => {
  expect((await translate(source, text, MODEL, { dictionary })).looksLike).toBe(language);
});

test.each([
  ['Mi tía vino.', 'My aunt came.', 'Perdió su bolso.', 'She lost her bag.'],
  ['Mi tío vino.', 'My uncle came.', 'Perdió su bolso.', 'He lost his bag.'],
  ['Mi tía vino con su hijo.', 'My aunt came with her son.', 'Perdió su bolso.', 'He lost his bag.'],
  ['Mi tía vino.', 'My aunt came.', 'Él perdió su bolso.', 'He lost his bag.'],
])(
  'an unsaid subject takes its gender from the sentence before: %s',
  async (first, english, second, wanted) => {
    const { text } = await translate('es', `${first} ${second}`, {
      [first]: english,
      [second]: 'He lost his bag.',
    });
    expect(text).toBe(`${english} ${wanted}`);
  },
);
