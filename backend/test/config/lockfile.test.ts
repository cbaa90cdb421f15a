import { expect, test } from 'vitest';
import lockfile from '../../../package-lock.json';

// npm 10 knows nothing of allowScripts, but runs an install script only where the lockfile has this flag.
// Upgrading onnxruntime-node puts the flag back: delete its line.
test("the lockfile keeps onnxruntime-node's GPU download from running", () => {
  expect(lockfile.packages['node_modules/onnxruntime-node']).not.toHaveProperty('hasInstallScript');
});
