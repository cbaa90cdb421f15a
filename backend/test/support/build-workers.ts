/** Tests start real worker threads and real servers, which run from dist/. */
export default async function buildWorkers() {
  await import('../../build.js');
}
