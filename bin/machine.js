// This runs before anything else, so it keeps to what Node 12 can read.
import { existsSync, readFileSync } from 'fs';

/** Those for which onnxruntime-node ships a binary. */
const PLATFORMS = ['darwin arm64', 'linux arm64', 'linux x64', 'win32 arm64', 'win32 x64'];

const manifest = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
const OLDEST_NODE = manifest.engines.node.replace('>=', '');

/** Why Lorito cannot run on a machine, or undefined if it can. */
export function machineProblem({ node, platform, arch, alpine }) {
  const noBinary = 'onnxruntime-node, which runs the models, has no binary for';
  if (node.localeCompare(OLDEST_NODE, 'en', { numeric: true }) < 0) {
    return `Lorito needs Node ${OLDEST_NODE} or later, and this is ${node}. Get a newer one from https://nodejs.org.`;
  }
  if (platform === 'darwin' && arch === 'x64') {
    return `Lorito cannot run here: ${noBinary} Intel Macs. Use the image in deploy/Dockerfile. On a Mac with an Apple chip, install the arm64 build of Node.`;
  }
  if (alpine || !PLATFORMS.includes(`${platform} ${arch}`)) {
    const machine = alpine ? 'Alpine Linux' : `${platform} on ${arch}`;
    return `Lorito cannot run here: ${noBinary} ${machine}. It needs Windows or a glibc Linux on x64 or arm64, or a Mac with an Apple chip.`;
  }
}

export function requireSupportedMachine() {
  const { versions, platform, arch } = process;
  const problem = machineProblem({
    node: versions.node,
    platform,
    arch,
    alpine: existsSync('/etc/alpine-release'),
  });
  if (!problem) return;
  console.error(problem);
  process.exit(1);
}
