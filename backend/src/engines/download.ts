import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export interface PinnedFile {
  url: string;
  /** Where it is kept. */
  path: string;
  bytes: number;
  sha256: string;
}

export interface DownloadOptions {
  signal: AbortSignal;
  /** Called with the share of all bytes that has arrived. */
  onProgress(share: number): void;
  /** How long the server may stay silent. */
  stallMs?: number;
}

/** Hashed a chunk at a time, here and as it arrives, so that a large file never keeps a request waiting. */
async function isOnDisk({ path, sha256 }: PinnedFile): Promise<boolean> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest('hex') === sha256;
}

/** Those that are absent, or are not what they should be. */
export async function missingFiles(files: PinnedFile[]): Promise<PinnedFile[]> {
  const present = await Promise.all(files.map((file) => isOnDisk(file).catch(() => false)));
  return files.filter((_, index) => !present[index]);
}

async function fetchPinned(
  file: PinnedFile,
  { signal, stallMs = 30_000 }: DownloadOptions,
  onBytes: (count: number) => void,
): Promise<Buffer> {
  const stall = new AbortController();
  const timer = setTimeout(() => stall.abort(new Error(`${file.url} stopped answering`)), stallMs);
  try {
    const reply = await fetch(file.url, { signal: AbortSignal.any([signal, stall.signal]) });
    if (!reply.ok || !reply.body) throw new Error(`${file.url} answered ${reply.status}`);
    const content = Buffer.alloc(file.bytes);
    const hash = createHash('sha256');
    let filled = 0;
    const write = (chunk: Uint8Array): void => {
      if (filled + chunk.length > file.bytes) throw new Error(`${file.url} is larger than expected`);
      content.set(chunk, filled);
      hash.update(chunk);
      filled += chunk.length;
      timer.refresh();
      onBytes(chunk.length);
    };
    await reply.body.pipeTo(new WritableStream({ write }));
    if (hash.digest('hex') !== file.sha256) throw new Error(`${file.url} has the wrong checksum`);
    return content;
  } finally {
    clearTimeout(timer);
    stall.abort();
  }
}

async function writeWhole(path: string, content: Buffer): Promise<void> {
  const draft = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(draft, content);
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

/** A file reaches the disk only once all of it has arrived and matched its checksum. */
export async function download(files: PinnedFile[], options: DownloadOptions): Promise<void> {
  const total = files.reduce((bytes, file) => bytes + file.bytes, 0);
  let arrived = 0;
  for (const file of files) {
    const content = await fetchPinned(file, options, (count) =>
      options.onProgress((arrived += count) / total),
    );
    await writeWhole(file.path, content);
  }
}
