import { expect, test } from 'vitest';
import { backendPath } from '../../src/paths';
import { loadDictionary } from '../../src/translation/dictionary';
import { REPAIR_BUDGET } from '../../src/translation/repair';
import { translate } from './scripted-engine';

async function expectRepaired(text, script, wanted) {
  const result = await translate('en', text, script);
  expect([result.text, result.warnings]).toEqual([wanted, undefined]);
  return result;
}

test('a sound translation costs one call', async () => {
  const { seen, searched } = await expectRepaired('It is late.', { 'It is late.': 'Es tarde.' }, 'Es tarde.');
  expect([seen, searched]).toEqual([['It is late.'], []]);
});

test.each([
  ['Go to room 418.', 'Vaya a la sala 481.', 'Vaya a la sala 418.'],
  ['Inject 0.25 ml now.', 'Inyecte 25 ml ahora.', 'Inyecte 0.25 ml ahora.'],
  ['Wait fifteen minutes.', 'Espere cincuenta minutos.', 'Espere 15 minutos.'],
  ['It cost 2 billion.', 'Costó 2 billones.', 'Costó 2,000,000,000.'],
])('a miscopied number is put back without the model: %s', async (text, wrong, right) => {
  expect((await expectRepaired(text, { [text]: wrong }, right)).searched).toEqual([]);
});

test('a number is not put back beside another unit', async () => {
  const { text, warnings } = await translate('en', 'Walk 5 miles.', {
    'Walk 5 miles.': 'Camine 8 kilómetros.',
  });
  expect([text, warnings]).toEqual(['Camine 8 kilómetros.', [{ kind: 'number', excerpt: '5 miles' }]]);
});

test('a number that may have been worked out is left alone', async () => {
  const script = { 'Buy two dozen rolls.': 'Compre 24 panecillos.' };
  expect((await translate('en', 'Buy two dozen rolls.', script)).text).toBe('Compre 24 panecillos.');
});

test.each([
  ['Give him 5 ml every other day.', undefined],
  ['Give him 5 mg every other day.', [{ kind: 'dose', excerpt: '5 ml' }]],
])("a hint's own wording is not a fault, and hides none: %s", async (english, warnings) => {
  const glossary = {
    answer: () => undefined,
    dish: () => undefined,
    hints: () => [{ term: 'un día sí y otro no', meaning: 'every other day' }],
  };
  const text = 'Dele 5 ml un día sí y otro no.';
  expect((await translate('es', text, { [text]: english }, { glossary })).warnings).toEqual(warnings);
});

test('the likeliest alternative that passes is taken', async () => {
  const script = { "Don't crush it.": ['Tritúrelo.', 'Aplástelo.', 'No lo triture.', 'No lo aplaste.'] };
  await expectRepaired("Don't crush it.", script, 'No lo triture.');
});

test('a lost word is looked for in the alternatives, and is no ground for a warning', async () => {
  const text = 'We want to see the yellow house tomorrow.';
  const [lacking, whole] = ['Queremos ver la casa mañana.', 'Queremos ver la casa amarilla mañana.'];
  await expectRepaired(text, { [text]: [lacking, whole] }, whole);
  await expectRepaired(text, { [text]: lacking }, lacking);
});

test('the form of address that was asked for is looked for in the alternatives', async () => {
  const dictionary = loadDictionary(backendPath('data', 'dictionary'));
  const script = { 'Do you want your key?': ['¿Quiere tu llave?', '¿Quiere su llave?'] };
  expect((await translate('en', 'Do you want your key?', script, { dictionary })).text).toBe(
    '¿Quiere su llave?',
  );
});

test('a name that the model translates is hidden from it', async () => {
  const script = {
    'Daisy Hill is here.': 'Margarita Colina está aquí.',
    '\ue000 is here.': '\ue000 está aquí.',
  };
  await expectRepaired('Daisy Hill is here.', script, 'Daisy Hill está aquí.');
});

test('a dropped clause is translated by itself', async () => {
  const text = 'The lift is being repaired, but the stairs are behind the desk.';
  const script = {
    [text]: 'Están reparando el ascensor.',
    'The lift is being repaired': 'Están reparando el ascensor.',
    'but the stairs are behind the desk.': 'Pero las escaleras están detrás del mostrador.',
  };
  await expectRepaired(
    text,
    script,
    'Están reparando el ascensor, pero las escaleras están detrás del mostrador.',
  );
});

test.each(['Escriba a \ue000 \ue000 hoy mismo.', 'Escriba a \ue003 hoy mismo.', 'Escriba hoy mismo.'])(
  'an address comes through once when the model writes %j',
  async (written) => {
    const script = {
      'Write to \ue000 by tonight.': written,
      'Write to': 'Escriba a',
      'by tonight.': 'hoy mismo.',
    };
    await expectRepaired('Write to a@b.org by tonight.', script, 'Escriba a a@b.org hoy mismo.');
  },
);

test('what cannot be repaired gets a warning in the words that were typed', async () => {
  const { warnings } = await translate('en', 'GIVE TWO DROPS', { 'Give two drops': 'Dé dos tabletas' });
  expect(warnings).toEqual([{ kind: 'dose', excerpt: 'TWO DROPS' }]);
});

test('a loop is cut, and still warned of', async () => {
  const { text, warnings } = await translate('en', 'a long wait', {
    'a long wait': `una${' larga espera'.repeat(20)}…`,
  });
  expect([text, warnings[0].kind]).toEqual(['una larga espera', 'repeated']);
});

test('a sentence for which the model writes nothing is kept', async () => {
  const { text, warnings } = await translate('en', 'It is late.', { 'It is late.': '' });
  expect(text).toBe('It is late.');
  expect(warnings).toContainEqual({ kind: 'untranslated', excerpt: 'It is late' });
});

test('repair is bounded, and starts with the dose', async () => {
  const clumsy = Array.from({ length: 100 }, (_, index) => [
    `Box ${index + 2} is heavy.`,
    `La caja ${index + 2} pesa pesa.`,
  ]);
  const script = Object.fromEntries([...clumsy, ['Give 5 mg.', ['Dé 5 ml.', 'Dé 5 mg.']]]);
  const { text, searched, warnings } = await translate('en', Object.keys(script).join(' '), script);
  expect(text).toMatch(/Dé 5 mg\.$/);
  expect(searched.map((sentence) => sentence.text).join('').length).toBeLessThanOrEqual(REPAIR_BUDGET);
  expect(warnings).toHaveLength(100);
});
