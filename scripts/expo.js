// Runs the Expo command in the app's folder, without calling Expo's servers.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const app = new URL('../app/', import.meta.url);
const expo = createRequire(app).resolve('expo/bin/cli');

const { status } = spawnSync(process.execPath, [expo, ...process.argv.slice(2)], {
  cwd: app,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
