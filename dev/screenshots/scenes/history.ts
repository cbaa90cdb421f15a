import { seedHistory } from '../../../test/support/seed';
import { storeDatabase } from '../../../test/support/storage';
import { dragLeft } from '../../../test/support/swipe';
import { DEMO_HISTORY } from '../demo-history';
import type { Scenes } from '../stage';

export const scenes: Scenes = {
  async list(stage) {
    const { page } = stage;
    await seedHistory(page, DEMO_HISTORY);
    await stage.open('/history');
    await stage.see('Today', 'Hoy');
    await stage.shoot('list');
    await page.getByRole('searchbox').fill('ga');
    await stage.shoot('search');
    await stage.find('radio', 'Starred', 'Destacados').click();
    await stage.shoot('no-matches');
    await page.getByRole('searchbox').clear();
    await stage.shoot('starred');
    await stage.find('radio', 'All', 'Todo').click();
    await dragLeft(stage.find('button', /RACIONES/));
    await stage.shoot('swipe');
    await page.mouse.up();
    await stage.see('Undo', 'Deshacer');
    await stage.shoot('undo');
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await stage.press('Clear history', 'Borrar historial');
    await stage.shoot('clear');
  },

  async detail(stage) {
    await seedHistory(stage.page, DEMO_HISTORY);
    await stage.open('/history');
    await stage.press(/RACIONES/);
    await stage.shoot('detail-photo');
    await stage.press('Back', 'Atrás');
    await stage.press(/Tome 10 ml/);
    await stage.shoot('detail-turn');
    await stage.press('Open conversation', 'Abrir conversación');
    await stage.shoot('conversation');
  },

  async empty(stage) {
    await stage.open('/history/deleted', { saveHistory: false });
    await stage.see('was deleted', 'se eliminó');
    await stage.shoot('detail-gone');
    await stage.press('Go to History', 'Ir al historial');
    await stage.shoot('saving-off');
    await stage.press('Turn on', 'Activar');
    await stage.shoot('empty');
    await stage.find('radio', 'Starred', 'Destacados').click();
    await stage.shoot('empty-starred');
  },

  async damaged(stage) {
    await storeDatabase(stage.page, Buffer.alloc(8192, 'damaged'));
    await stage.open('/history');
    await stage.see('damaged', 'dañado');
    await stage.shoot('unreadable');
  },
};
