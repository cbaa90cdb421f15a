import type { Scenes } from '../stage';

export const scenes: Scenes = {
  async browse(stage) {
    const search = stage.page.getByRole('searchbox');
    await stage.open('/phrasebook');
    await stage.find('radio', 'Pharmacy', 'Farmacia').click();
    await stage.shoot('topic');
    await search.fill('allergic');
    await stage.find('radio', /alérgica/).click();
    await stage.shoot('search');
    await stage.press(/penicilina/);
    await stage.shoot('large');
    await stage.press('Close', 'Cerrar');
    await search.fill('zeppelin');
    await stage.shoot('no-matches');
    await stage.find('radio', 'Emergencies', 'Emergencias').click();
    await stage.press(/^EN → ES/);
    await stage.shoot('swapped');
  },
};
