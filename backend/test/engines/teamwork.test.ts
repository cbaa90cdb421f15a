import { describe, expect, test } from 'vitest';
import { MOST_SEARCHES, teamUp } from '../../src/engines/translation/teamwork';
import { backendPath } from '../../src/paths';
import { loadDictionary } from '../../src/translation/dictionary';
import { loadGlossary } from '../../src/translation/glossary';
import { createReferee } from '../../src/translation/referee';
import { scriptedEngine } from '../translation/scripted-engine';

const glossary = loadGlossary(backendPath('data', 'glossary'));
const referee = createReferee(loadDictionary(backendPath('data', 'dictionary')), glossary);

function english(text, formality = 'formal', region = 'es-MX') {
  return { text, target: 'es', formality, region, hints: glossary.hints(text, { source: 'en', region }) };
}

describe('the referee', () => {
  const formsOf = (text, spanish, region?) =>
    ['formal', 'informal'].filter((form) => referee.suits(english(text, form, region), spanish));

  test.each([
    ['Can you help me?', '¿Puede ayudarme?', '¿Puedes ayudarme?'],
    ['Where are you from?', '¿De dónde es usted?', '¿De dónde eres?'],
    ['Have you eaten?', '¿Ha comido?', '¿Has comido?'],
    ['Are you tired?', '¿Está cansado?', '¿Estás cansado?'],
    ['When did you arrive?', '¿Cuándo llegó?', '¿Cuándo llegaste?'],
    ['Do you cook?', '¿Cocina?', '¿Cocinas?'],
    ['You should rest.', 'Debería descansar.', 'Deberías descansar.'],
    ['I can help you.', 'Puedo ayudarle.', 'Puedo ayudarte.'],
    ['Here is your key.', 'Aquí está su llave.', 'Aquí está tu llave.'],
    ['Did you pay the bills?', '¿Pagó las cuentas?', '¿Pagaste las cuentas?'],
    ['Do you want them?', '¿Las quiere?', '¿Las quieres?'],
    ['Do you have questions?', '¿Tiene preguntas?', '¿Tienes preguntas?'],
    ['Are you going shopping?', '¿Va de compras?', '¿Vas de compras?'],
    ['I hope you like it.', 'Espero que le guste.', 'Espero que te guste.'],
    ['Please close the door.', 'Por favor, cierre la puerta.', 'Por favor, cierra la puerta.'],
    ['Give me the key.', 'Deme la llave.', 'Dame la llave.'],
    ['Sit here.', 'Siéntese aquí.', 'Siéntate aquí.'],
    ["Don't touch that.", 'No toque eso.', 'No toques eso.'],
    ["It's broken, call a plumber.", 'Está roto, llame a un plomero.', 'Está roto, llama a un plomero.'],
    ['Take two drops.', 'Tome dos gotas.', 'Toma dos gotas.'],
  ])('tells usted from tú in "%s"', (text, usted, tu) => {
    expect([formsOf(text, usted), formsOf(text, tu)]).toEqual([['formal'], ['informal']]);
  });

  test.each([
    ['She takes the tests.', 'Toma las pruebas.'],
    ['I want a tea.', 'Quiero un té.'],
    ['There are sixteen in the country.', 'Hay dieciséis en el país.'],
    ['Thank you for the help.', 'Gracias por la ayuda.'],
    ['How do you say this?', '¿Cómo se dice esto?'],
    ['Do you sell bread?', '¿Venden pan?'],
    ['Do not open.', 'No abrir.'],
  ])('takes "%s" as "%s" in either form', (text, spanish) => {
    expect(formsOf(text, spanish)).toEqual(['formal', 'informal']);
  });

  test('allows vosotros only among friends in Spain', () => {
    expect(formsOf('Are you all ready?', '¿Estáis listos?', 'es-ES')).toEqual(['informal']);
    expect(formsOf('Are you all ready?', '¿Estáis listos?', 'es-MX')).toEqual([]);
  });

  test.each([
    ['zumo de naranja', ['es-ES']],
    ['jugo de naranja', ['es-MX']],
    ['naranjada', ['es-ES', 'es-MX']],
  ])('takes "%s" in %s', (drink, regions) => {
    const text = 'My brother and I drank orange juice in the garden this morning.';
    const suits = (region) =>
      referee.suits(english(text, 'formal', region), `Bebimos ${drink} en el jardín.`);
    expect(['es-ES', 'es-MX'].filter(suits)).toEqual(regions);
  });

  test('holds a translation to a hint that is much of its sentence', () => {
    const hints = [{ term: 'tomando el pelo', meaning: 'tease' }];
    const sentence = { text: 'Me estás tomando el pelo.', target: 'en', hints };
    expect(referee.suits(sentence, "You're taking my hair.")).toBe(false);
    expect(referee.suits(sentence, "You're teasing me.")).toBe(true);
  });
});

describe('the two models', () => {
  const DOSE = 'You can take 2 today.';
  const [TU, USTED, OURS] = ['Puedes tomar 2 hoy.', 'Puede tomar 2 hoy.', 'Usted puede tomar 2 hoy.'];

  function team(text, opusWrites, weWrite) {
    const [opus, ours] = [opusWrites, weWrite].map((written) => scriptedEngine({ [text]: written }));
    return { opus, ours, engine: teamUp(opus.engine, ours.engine, referee) };
  }

  test.each([
    ['a suitable translation costs nothing more', [USTED], OURS, USTED, [0, 0]],
    ["OPUS-MT's other wordings come first", [TU, 'Puede tomar hoy.', USTED], OURS, USTED, [1, 0]],
    ['ours answers when none of them suits', [TU], OURS, OURS, [1, 1]],
    ['ours may not lose meaning', [TU], 'No puede tomar 2 hoy.', TU, [1, 1]],
    ['ours must suit too', [TU], 'Tú puedes tomar 2 hoy.', TU, [1, 1]],
  ])('%s', async (_, opusWrites, weWrite, text, calls) => {
    const { engine, opus, ours } = team(DOSE, opusWrites, weWrite);
    expect(await engine.translate([english('Hotel'), english(DOSE)])).toMatchObject([
      { text: 'Hotel' },
      { text },
    ]);
    expect([opus.searched.length, ours.translated.length]).toEqual(calls);
  });

  test('ours answers when a stand-in is lost', async () => {
    const { engine } = team('The code is \ue000.', 'El código es X.', 'El código es \ue000.');
    expect(await engine.translate([english('The code is \ue000.')])).toMatchObject([
      { text: 'El código es \ue000.' },
    ]);
  });

  test('a long request gets only so many wide searches, and usted throughout', async () => {
    const { engine } = team(DOSE, [TU, USTED], OURS);
    const written = await engine.translate(Array(MOST_SEARCHES + 1).fill(english(DOSE)));
    expect(written.map(({ text }) => text)).toEqual([...Array(MOST_SEARCHES).fill(USTED), OURS]);
  });

  test('a repair is offered suitable wordings first', async () => {
    const [wordings] = await team(DOSE, [TU, USTED], OURS).engine.alternatives([english(DOSE)]);
    expect(wordings.map(({ text }) => text)).toEqual([USTED, TU]);
  });
});
