// npm runs `prepare` when it makes the package, and for an install from git it runs no other script.
// It also runs it after `npm ci` in a checkout, where there is no need to build anything yet.
import { realpathSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './checkout.js';
import { isWebBuildFresh } from './web-build.js';

const {
  npm_command: command,
  npm_config_local_prefix: project = ROOT,
  npm_config_global: global,
} = process.env;
const settingUpCheckout = !['pack', 'publish'].includes(command) && !global && realpathSync(project) === ROOT;

if (!settingUpCheckout) {
  rmSync(join(ROOT, 'backend', 'dist'), { recursive: true, force: true });
  run('node backend/build.js');
  if (!isWebBuildFresh()) run('npm run build:web');
}
