import { announce } from '@/stores/announcements';
import { cancelListening, openMic, releaseMic, stopListening, useListening } from '@/stores/listening';
import { changeSettings } from '@/stores/settings';
import { dataWiped, incidents } from '@/stores/signals';
import { speak } from '@/stores/speech';
import { type Fakes, startWithFakes } from '../fakes';

const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const problem = () => useListening.getState().trouble?.problem;
let fakes: Fakes;
let recogniser: Fakes['recogniser'];
let delivered: string[];

beforeEach(async () => {
  fakes = await startWithFakes();
  ({ recogniser } = fakes);
  delivered = [];
});

async function press({ held = false } = {}) {
  openMic({ id: 'mic', language: 'es', onTranscript: (text) => delivered.push(text) }, { held });
  await pass();
}

async function expectToCloseAfter(milliseconds: number) {
  await pass(milliseconds - 1);
  expect(recogniser.open).toBe(true);
  await pass(1);
  expect(recogniser.open).toBe(false);
}

describe('timing', () => {
  test('1.5 s of silence is counted from the last new word, not from its final or its punctuation', async () => {
    await press();
    recogniser.hear('donde');
    await pass(1_400);
    recogniser.hear('donde esta');
    await pass(1_000);
    recogniser.hear('¿Dónde está?', { isFinal: true });
    await expectToCloseAfter(500);
    expect(delivered).toEqual(['¿Dónde está?']);
  });

  test('the first word has 6 s', async () => {
    await press();
    await expectToCloseAfter(6_000);
    expect([delivered, problem()]).toEqual([[], 'nothingHeard']);
  });

  test('the time spent on a permission dialog is not counted', async () => {
    recogniser.askPermission.mockImplementation(() => new Promise((allow) => setTimeout(allow, 90_000)));
    await press({ held: true });
    await pass(5_000);
    fakes.system.setForeground(false);
    releaseMic('mic');
    await expectToCloseAfter(85_000 + 6_000);
  });

  test('listening stops at 55 s, keeps the words and says that it was cut short', async () => {
    await press({ held: true });
    recogniser.hear('hola');
    await expectToCloseAfter(55_000);
    expect([delivered, problem()]).toEqual([['hola'], 'cutShort']);
  });
});

describe('holding', () => {
  test('keeps the mic open through pauses until release', async () => {
    await press({ held: true });
    await pass(10_000);
    recogniser.hear('necesito', { isFinal: true });
    await pass(10_000);
    recogniser.hear('agua');
    await pass();
    releaseMic('mic');
    await pass();
    expect([delivered, recogniser.open]).toEqual([['necesito agua'], false]);
  });

  test('outlasts an engine that gives up at a pause', async () => {
    await press({ held: true });
    recogniser.hear('necesito');
    recogniser.fail('nothingHeard');
    await pass(100);
    recogniser.hear('agua');
    releaseMic('mic');
    await pass();
    expect([delivered, problem()]).toEqual([['necesito agua'], undefined]);
  });

  test.each([
    ['starts afresh with no final', 'desde', 'me duele la cabeza desde'],
    ['starts afresh with the same word', 'me', 'me duele la cabeza me'],
    ['carries on', 'Me duele la cabeza desde', 'Me duele la cabeza desde'],
    ['revises its first word', 'le duele la cabeza desde', 'le duele la cabeza desde'],
  ])('loses and repeats nothing when, after a pause, the engine %s', async (_, next, whole) => {
    await press({ held: true });
    recogniser.hear('me duele la cabeza');
    await pass(3_000);
    recogniser.hear(next);
    await pass();
    releaseMic('mic');
    await pass();
    expect(delivered).toEqual([whole]);
  });

  test('a slow tap is still a tap', async () => {
    await press({ held: true });
    await pass(700);
    releaseMic('mic');
    await expectToCloseAfter(5_300);
  });
});

describe('the transcript', () => {
  test('is the finals and the last partial, also when the engine never ends', async () => {
    recogniser.stop = recogniser.abort = jest.fn();
    await press();
    recogniser.hear('Hola.', { isFinal: true });
    recogniser.hear(' busco la');
    recogniser.hear(' busco la salida');
    stopListening();
    await pass(2_000);
    expect(delivered).toEqual(['Hola. busco la salida']);

    recogniser.hear('Busco la salida.', { isFinal: true });
    recogniser.end();
    await pass(60_000);
    expect(delivered).toHaveLength(1);
  });

  test('takes a final that comes after Stop, and a doubled final once', async () => {
    await press();
    recogniser.hear('dos');
    await pass();
    recogniser.hear('doce euros', { isFinal: true });
    recogniser.hear('Doce euros.', { isFinal: true });
    stopListening();
    await pass();
    expect(delivered).toEqual(['Doce euros.']);
  });

  test('keeps a word that was really said twice', async () => {
    await press();
    for (const isFinal of [false, true, false, true]) recogniser.hear('no', { isFinal });
    await pass(1_500);
    expect(delivered).toEqual(['no no']);
  });

  test.each([
    ['Cancel', cancelListening],
    ['Delete all data', dataWiped.emit],
  ])('is dropped by %s', async (_, drop) => {
    await press();
    recogniser.hear('hola');
    await pass();
    drop();
    await pass();
    expect([delivered, problem(), recogniser.open]).toEqual([[], undefined, false]);
  });

  test('survives a phone call, marked as cut short', async () => {
    await press();
    recogniser.hear('soy alérgica a');
    recogniser.fail('interrupted');
    await pass();
    expect([delivered, problem()]).toEqual([['soy alérgica a'], 'cutShort']);
  });
});

test('leaving the app closes the mic and keeps the words', async () => {
  await press({ held: true });
  recogniser.hear('hola');
  await pass();
  fakes.system.setForeground(false);
  await pass();
  expect([delivered, recogniser.open]).toEqual([['hola'], false]);
});

test('opening a mic stops speech, and nothing is spoken or announced while it is open', async () => {
  void speak('Buenos días. ¿Qué desea?', 'es');
  await pass();
  await press();
  void speak('Adiós', 'es');
  announce('Copied');
  await pass(2_000);
  expect(fakes.synthesiser).toMatchObject({ texts: ['Buenos días.'], speaking: false });
  expect(fakes.system.announced).toEqual([]);
});

describe('language packs', () => {
  const localesTried = () => recogniser.runs.map(({ locale }) => locale);

  test('Latin America is es-MX, then es-US, then es-419', async () => {
    recogniser.missingLocales = ['es-MX', 'es-US'];
    await press();
    expect([localesTried(), recogniser.open]).toEqual([['es-MX', 'es-US', 'es-419'], true]);
  });

  test('a language is reported missing, and counted, only after every locale was refused', async () => {
    const counted = jest.fn();
    const stopCounting = incidents.listen(counted);
    changeSettings({ esVoice: 'es-ES' });
    recogniser.missingLocales = ['es-ES', 'es-MX', 'es-US'];
    await press();
    stopCounting();
    expect([localesTried(), problem()]).toEqual([recogniser.missingLocales, 'languageMissing']);
    expect(counted.mock.calls).toEqual([['recognition']]);
  });
});

test('a refusal stands until the permission is really granted', async () => {
  recogniser.permission = async () => 'undetermined';
  await press();
  recogniser.fail('denied');
  await pass();
  fakes.system.setForeground(true);
  await pass();
  expect([problem(), useListening.getState().locked]).toEqual(['denied', true]);
});

test('an engine that never starts is given up on', async () => {
  recogniser.start = jest.fn();
  await press();
  await pass(21_000);
  expect([problem(), useListening.getState().session]).toEqual(['failed', null]);
});
