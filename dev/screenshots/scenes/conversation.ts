import { standInRecogniser } from '../../../test/support/recogniser';
import { standInSynthesiser } from '../../../test/support/synthesiser';
import type { Scenes, Stage } from '../stage';

const MICS = { en: 'Speak English', es: 'Hablar en español' };

async function holdMic(stage: Stage, language: keyof typeof MICS): Promise<void> {
  await stage.find('button', MICS[language]).hover();
  await stage.page.mouse.down();
}

async function letGo({ page }: Stage): Promise<void> {
  await Promise.all([page.waitForResponse('**/translate'), page.mouse.up()]);
}

export const scenes: Scenes = {
  async talk(stage) {
    const { page } = stage;
    const recogniser = await standInRecogniser(page);
    await standInSynthesiser(page);
    async function takeTurn(language: keyof typeof MICS, sentence: string): Promise<void> {
      await holdMic(stage, language);
      await recogniser.say(sentence);
      await letGo(stage);
    }

    await stage.open('/conversation');
    await stage.shoot('empty');
    await takeTurn('en', 'I need something for a sore throat.');
    await holdMic(stage, 'es');
    await recogniser.hear({ text: '¿Es alérgica a algún medicamento?' });
    await stage.shoot('listening');
    await letGo(stage);
    await takeTurn('en', 'Yes, I’m allergic to penicillin.');
    await stage.shoot('turns');

    await stage.press(/^Correct what you said: Yes/);
    await stage.shoot('correcting');
    await stage.press('Close');
    await stage.press('Escribir en español');
    await stage.shoot('typing');
    await stage.press('Cerrar');

    await stage.press(MICS.es);
    await recogniser.fail('no-speech');
    await stage.press('Swap sides', 'Intercambiar lados');
    await stage.press('Mute speech', 'Silenciar la voz');
    await stage.shoot('swapped-muted-nothing-heard');
    await stage.press('Swap sides', 'Intercambiar lados');

    const doubtful = {
      translations: ['Take one every eight hours.'],
      details: [{ warnings: [{ kind: 'dose', excerpt: '400 mg' }] }],
    };
    await page.route('**/translate', (route) => route.fulfill({ json: doubtful }), { times: 1 });
    await takeTurn('es', 'Tome 400 mg cada ocho horas.');
    await stage.shoot('doubtful');

    await page.route(
      '**/translate',
      async (route) => {
        await stage.shoot('translating');
        await route.fulfill({ status: 500 });
      },
      { times: 1 },
    );
    await takeTurn('en', 'With food?');
    await stage.shoot('failed');
    await stage.press('End', 'Terminar');
    await stage.shoot('ending-with-a-failed-turn');
    await stage.press('End anyway', 'Terminar igualmente');
    await stage.see('Conversation saved', 'Conversación guardada');
    await stage.shoot('ended');
  },

  async blocked(stage) {
    await standInRecogniser(stage.page, { refusal: 'not-allowed' });
    await stage.open('/conversation');
    await stage.press(/^Speak English/);
    await stage.find('button', 'Open Settings', 'Abrir Ajustes').waitFor();
    await stage.shoot('refused');
    await stage.press('Close', 'Cerrar');
    await stage.shoot('locked');
    await stage.page.context().setOffline(true);
    await stage.see('No connection');
    await stage.shoot('offline');
  },
};
