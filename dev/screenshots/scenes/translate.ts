import type { TranslationDetail } from '@lorito/contract';
import { seedHistory } from '../../../test/support/seed';
import type { Scenes, Stage } from '../stage';

const KEYBOARD_SHARE = 0.42;
const RECENT = [
  { sourceText: 'How much does it cost?', targetText: '¿Cuánto cuesta?' },
  { sourceText: 'receta', targetText: 'recipe', sourceLang: 'es' as const },
  { sourceText: 'The bill, please', targetText: 'La cuenta, por favor' },
  { sourceText: 'Where is the stop?', targetText: '¿Dónde está la parada?' },
];

function type(stage: Stage, text: string): Promise<void> {
  return stage.find('textbox', 'Text to translate', 'Texto para traducir').fill(text);
}

async function translate(stage: Stage, text: string): Promise<void> {
  await type(stage, text);
  await stage.page.locator('[role=status][aria-busy=false]').waitFor();
}

/** Stands in for the backend's next answer, for a state that the real one cannot be made to show. */
async function answerNext(stage: Stage, translation: string, detail: TranslationDetail = {}): Promise<void> {
  const json = { translations: [translation], details: [detail] };
  await stage.page.route('/translate', (route) => route.fulfill({ json }), { times: 1 });
}

export const scenes: Scenes = {
  async empty(stage) {
    await seedHistory(stage.page, RECENT);
    await stage.open('/');
    await stage.see('receta');
    await stage.shoot('empty');
  },

  async result(stage) {
    await stage.open('/');
    await stage.shoot('first-launch');
    await translate(stage, 'Can you help me? I have a sore throat.');
    await stage.shoot('result');

    const { viewport } = stage.variant;
    await stage.page.setViewportSize({
      ...viewport,
      height: Math.round(viewport.height * (1 - KEYBOARD_SHARE)),
    });
    await stage.shoot('above-keyboard');
    await stage.page.setViewportSize(viewport);

    await stage.press('Show large', 'Mostrar en grande');
    await stage.shoot('large');
  },

  async words(stage) {
    await stage.open('/');
    await translate(stage, 'car');
    await stage.shoot('word');
    await translate(stage, 'embarazada');
    await stage.shoot('looks-like');
    await stage.press('Looks like Spanish', 'Parece español');
    await stage.see('pregnant');
    await stage.shoot('false-friend');
  },

  async doubtful(stage) {
    await stage.open('/', { saveHistory: false });
    await answerNext(stage, 'Tome 50 mg dos veces al día.', {
      warnings: [{ kind: 'dose', excerpt: '5 mg' }],
      formalityMatters: true,
    });
    await translate(stage, 'Take 5 mg twice a day.');
    await answerNext(stage, 'Take 50 mg twice a day.');
    await stage.press('Check it in English', 'Comprobar en inglés');
    await stage.press('Star', 'Destacar');
    await stage.shoot('warning');

    await answerNext(stage, 'La estación está cerca de la plaza mayor. '.repeat(135));
    await translate(stage, 'The station is near the main square. '.repeat(140));
    await stage.shoot('cut');
  },

  async failures(stage) {
    await stage.open('/');
    await translate(stage, 'Good morning');
    await stage.page.route('/translate', () => undefined);
    await type(stage, 'Good morning, is this seat free?');
    await stage.page.getByRole('progressbar').waitFor();
    await stage.shoot('outdated');

    await type(stage, '');
    await type(stage, 'Is this seat free?');
    await stage.page.getByRole('progressbar').waitFor();
    await stage.shoot('loading');

    await stage.page.route('/translate', (route) => route.abort());
    await stage.press('Translate', 'Traducir');
    await stage.see('Retry', 'Reintentar');
    await stage.shoot('error');

    await stage.page.context().setOffline(true);
    await stage.see('No connection', 'Sin conexión');
    await stage.shoot('offline');
  },
};
