import type { Scenes } from '../stage';

export const scenes: Scenes = {
  async main(stage) {
    await stage.open('/settings');
    await stage.shoot('top');
    await stage.find('button', /^About/, /^Acerca/).scrollIntoViewIfNeeded();
    await stage.shoot('bottom');
    await stage.press('Delete all data', 'Eliminar todos los datos');
    await stage.shoot('delete-all');
    await stage.press('Cancel', 'Cancelar');
    await stage.press(/^About/, /^Acerca/);
    await stage.shoot('about');
    await stage.page
      .getByText(stage.say('Machine translation', 'La traducción automática'))
      .scrollIntoViewIfNeeded();
    await stage.shoot('credits');
  },
};
