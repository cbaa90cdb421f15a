import { removeRecogniser, standInRecogniser } from '../../../test/support/recogniser';
import { standInSynthesiser } from '../../../test/support/synthesiser';
import type { Scenes } from '../stage';

const MIC = [/^Voice input/, /^Entrada de voz/] as const;
const ENGINE_ERRORS = ['no-speech', 'audio-capture', 'aborted', 'network', 'service-not-allowed'];

export const scenes: Scenes = {
  async listening(stage) {
    const recogniser = await standInRecogniser(stage.page);
    await standInSynthesiser(stage.page, { locales: ['en-US', 'es-ES'], msPerWord: 600_000 });
    await stage.open('/');
    await stage.press(...MIC);
    await stage.see('Speak now', 'Habla ahora');
    await stage.shoot('waiting');
    await stage.page.keyboard.press('Escape');

    await stage.find('button', ...MIC).hover();
    await stage.page.mouse.down();
    await recogniser.hear({ text: 'Where is the nearest pharmacy' });
    await stage.shoot('held');
    await stage.page.mouse.up();
    await stage.find('button', 'Stop speaking', 'Dejar de leer').waitFor();
    await stage.shoot('read-aloud-by-another-voice');
  },

  async problems(stage) {
    const recogniser = await standInRecogniser(stage.page);
    await stage.open('/', { autoSpeak: false });
    await stage.press(...MIC);
    for (const error of ENGINE_ERRORS) {
      await recogniser.fail(error);
      await stage.shoot(error);
      await stage.press('Try again', 'Intentar de nuevo');
    }
    await recogniser.fail('language-not-supported');
    await recogniser.fail('language-not-supported');
    await stage.shoot('language-missing');
    await stage.press('Try again', 'Intentar de nuevo');
    await recogniser.hear({ text: 'Good morning' });
    await recogniser.fail('aborted');
    await stage.shoot('cut-short');
  },

  async refused(stage) {
    await standInRecogniser(stage.page, { refusal: 'not-allowed' });
    await stage.open('/');
    await stage.press(...MIC);
    await stage.see('The microphone is blocked', 'El micrófono está bloqueado');
    await stage.shoot('refused');
    await stage.press('Close', 'Cerrar');
    await stage.shoot('locked');
  },

  async unsupported(stage) {
    await removeRecogniser(stage.page);
    await stage.open('/');
    await stage.press(...MIC);
    await stage.shoot('unsupported-browser');
  },
};
