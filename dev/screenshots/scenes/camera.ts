import { importFile, menuCameraFlags, menuPhoto } from '../../../test/support/photos';
import type { Scenes } from '../stage';

export const browserArgs = [...(await menuCameraFlags()), '--deny-permission-prompts'];

export const scenes: Scenes = {
  async menu(stage) {
    await stage.page.context().grantPermissions(['camera']);
    await stage.open('/camera');
    await stage.find('button', 'Take photo', 'Tomar foto').click({ trial: true });
    await stage.shoot('preview');
    await stage.press('Take photo', 'Tomar foto');
    for (const [edge, distance] of [
      [stage.find('slider', 'Top edge', 'Borde superior'), 55],
      [stage.find('slider', 'Bottom edge', 'Borde inferior'), -55],
    ] as const) {
      await edge.dragTo(edge, { targetPosition: { x: 100, y: 22 + distance }, force: true, steps: 8 });
    }
    await stage.shoot('crop');
    await stage.press('Translate', 'Traducir');
    await stage.find('button', /Sopa de ajo/).waitFor();
    await stage.shoot('results');
    await stage.press(/Sopa de ajo/);
    await stage.shoot('chosen');
    await stage.press('Translate all', 'Traducir todo');
    await stage.shoot('all');
  },

  async trouble(stage) {
    await stage.open('/camera');
    await stage.see('can’t use the camera', 'no puede usar la cámara');
    await stage.shoot('refused');
    await importFile(stage.find('button', 'Import photo', 'Importar foto'), await menuPhoto());
    await stage.page.route('**/ocr-translate', async (route) => {
      await stage.shoot('reading');
      await route.fulfill({ status: 503 });
    });
    await stage.press('Translate', 'Traducir');
    await stage.see('photo is kept', 'foto sigue aquí');
    await stage.shoot('failed');
    await stage.page.route('**/ocr-translate', (route) =>
      route.fulfill({ json: { blocks: [], source: 'en', target: 'es' } }),
    );
    await stage.press('Retry', 'Reintentar');
    await stage.see('No text found', 'No se encontró texto');
    await stage.shoot('no-text');
  },
};
