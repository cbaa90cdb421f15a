import { expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../../src/config/settings';
import { modelSource } from '../../src/engines/model-source';
import { pinnedOpusFiles } from '../../src/engines/translation/opus/model-files';
import { upgradeToOpus } from '../../src/engines/translation/take-over';
import { createTextTranslator } from '../../src/translation/text-translator';
import { postTexts } from '../support/api-calls';
import { startBackend } from '../support/backend-process';
import { pinOf, startLocalHub } from '../support/local-hub';
import { scriptedEngine } from '../translation/scripted-engine';
import { SENTENCES, tinyOpus } from './tiny-opus';

const PATIENTLY = { timeout: 100_000 };
const EASILY_PLEASED = { suits: () => true, harm: () => 0 };

/** A hub that holds its answers back until it is opened. */
async function startBesideHub(repository = tinyOpus, status = 200) {
  const contentAt = (url = '') => {
    const [, source, target, name] = /\/Xenova\/opus-mt-(..)-(..)\/resolve\/[0-9a-f]{40}\/(.+)$/.exec(url)!;
    return repository(source, target)[name];
  };
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  const answer = vi.fn(({ url }, reply) => opened.then(() => reply.writeHead(status).end(contentAt(url))));
  const { url, folder } = await startLocalHub(answer);
  const log = { info: vi.fn(), warn: vi.fn() };
  const modelFiles = pinnedOpusFiles(url, folder).map((file) => ({ ...file, ...pinOf(contentAt(file.url)) }));
  const start = () => {
    const builtIn = scriptedEngine({ 'The house is big.': 'La vivienda es grande.' }).engine;
    const engine = upgradeToOpus(builtIn, {
      modelFolder: folder,
      modelFiles,
      referee: EASILY_PLEASED,
      workers: 2,
      maxWaiting: 100,
      log,
    });
    onTestFinished(() => engine.close());
    return engine;
  };
  const takeOver = async (engine) => {
    open();
    await vi.waitUntil(() => engine.health().name === 'OPUS-MT' || log.warn.mock.calls.length, PATIENTLY);
    expect(log.warn).not.toHaveBeenCalled();
  };
  return { engine: start(), start, takeOver, open, answer, log, folder };
}

test('OPUS-MT takes over once it has come, even for a cached sentence, and is downloaded only once', async () => {
  const { engine, start, takeOver, answer, log } = await startBesideHub();
  const texts = createTextTranslator({ engine, cache: true });
  const house = async () =>
    (await texts.translate({ source: 'en', target: 'es', texts: ['The house is big.'] })).translations[0];
  expect(await house()).toBe('La vivienda es grande.');

  await takeOver(engine);
  expect(await house()).toBe('La casa es grande.');
  expect(log.info.mock.calls.flat().slice(-2)).toEqual([
    'Downloading OPUS-MT: 100%',
    'OPUS-MT now translates.',
  ]);

  await takeOver(start());
  expect(answer).toHaveBeenCalledTimes(8);
});

test('it translates a batch of both directions and many lengths, and finds other wordings', async () => {
  const { engine, takeOver } = await startBesideHub();
  await takeOver(engine);
  const written = await engine.translate([
    { text: 'two dogs', target: 'es' },
    { text: 'Mi casa es grande.', target: 'en' },
    { text: 'The house has a cat.', target: 'es' },
    { text: 'Open \ue003 today.', target: 'es' },
  ]);
  expect(written).toEqual(
    ['dos perros', 'My house is big.', 'La casa tiene un gato.', 'Abre \ue003 hoy.'].map((text) => ({
      text,
      finished: true,
    })),
  );
  const [[first, ...others]] = await engine.alternatives([{ text: 'My mother is big.', target: 'es' }]);
  expect(first.text).toBe('Mi madre es grande.');
  expect(others).toContainEqual({ text: 'Mi mamá es grande.', finished: true });
});

const MUDDLED = [{ en: 'The horse is big.', es: 'La casa es grande.' }, SENTENCES[1]];

test.each([
  ['the hub refuses', tinyOpus, 403, /answered 403/],
  [
    'a graph does not run',
    (...pair) => ({ ...tinyOpus(...pair), 'onnx/encoder_model_quantized.onnx': Buffer.from('no') }),
    200,
    /encoder_model/,
  ],
  [
    'one direction translates wrongly',
    (source, target) => tinyOpus(source, target, target === 'en' ? MUDDLED : SENTENCES),
    200,
    /as "The horse is big."/,
  ],
])('the built-in model stays when %s', async (_, repository, status, reason) => {
  const { engine, open, log } = await startBesideHub(repository, status);
  open();
  const [warning] = await vi.waitUntil(() => log.warn.mock.lastCall, PATIENTLY);
  expect(warning).toMatch(reason);
  expect(warning).toMatch(/the built-in model translates/);
  expect(engine.health()).toEqual({ name: 'scripted', ready: true });
});

test('closing ends a download without a warning', async () => {
  const { engine, answer, log } = await startBesideHub();
  await vi.waitFor(() => expect(answer).toHaveBeenCalled(), PATIENTLY);
  await engine.close();
  expect(log.warn).not.toHaveBeenCalled();
});

test('a running backend takes it from a folder, names it, and keeps usted and links', async () => {
  const { engine, takeOver, folder } = await startBesideHub();
  await takeOver(engine);
  const backend = await startBackend({ LORITO_OPUS_MODELS: folder, LORITO_WORKERS: '1' });
  onTestFinished(async () => void (await backend.stop()));
  await vi.waitFor(() => expect(backend.output()).toContain('OPUS-MT'), PATIENTLY);

  const health = await (await fetch(`${backend.url}/health`)).json();
  expect(health.translator).toEqual({ name: 'OPUS-MT', ready: true });
  const reply = await postTexts(backend.url, ['Open https://example.com/menu today.']);
  expect((await reply.json()).translations).toEqual(['Abra https://example.com/menu hoy.']);
  expect(await backend.stop()).toBe(0);
});

test('a folder that lacks a file stops the start, and names the file', () => {
  const settings = readSettings({ LORITO_OPUS_MODELS: 'nowhere' });
  expect(() => modelSource(settings, 'opusModels', pinnedOpusFiles)).toThrow(
    /LORITO_OPUS_MODELS.*opus-mt-en-es.*encoder_model_quantized.onnx does not exist/,
  );
});
