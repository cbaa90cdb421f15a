import type { Scenes } from '../stage';

export const scenes: Scenes = {
  async main(stage) {
    await stage.open('/settings');
    await stage.shoot('top');
  },
};
