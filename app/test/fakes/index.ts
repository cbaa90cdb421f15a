import { randomUUID } from 'node:crypto';
import { provideServices } from '@/services';
import { createConversationRepository } from '@/services/storage/conversations';
import { createDatabase } from '@/services/storage/database';
import { createHistoryRepository } from '@/services/storage/history';
import { createTrash } from '@/services/storage/trash';
import { startApp } from '@/stores/startup';
import { FakeCamera, FakePhotoEditor, FakePhotoTranslator } from './camera';
import { FakeClipboard, FakeNetwork, FakePreferences, FakeSystem, FakeWakeLock } from './device';
import { FakeThumbnails } from './files';
import { FakeRecogniser } from './recogniser';
import { MemoryConnection } from './sqlite';
import { FakeSynthesiser } from './synthesiser';
import { FakeTranslator } from './translator';

async function createFakes() {
  const sqlite = await MemoryConnection.open();
  const database = createDatabase(async () => sqlite);
  return {
    translator: new FakeTranslator(),
    photoTranslator: new FakePhotoTranslator(),
    diagnostics: { send: jest.fn(async () => true) },
    build: { version: '1.2.3', backend: 'https://lorito.example' },

    sqlite,
    history: createHistoryRepository(database, randomUUID),
    conversations: createConversationRepository(database, randomUUID),
    trash: createTrash(database),
    thumbnails: new FakeThumbnails(),
    preferences: new FakePreferences(),
    newId: randomUUID,

    recogniser: new FakeRecogniser(),
    synthesiser: new FakeSynthesiser(),

    camera: new FakeCamera(),
    photoEditor: new FakePhotoEditor(),

    clipboard: new FakeClipboard(),
    haptics: { tap: jest.fn() },
    network: new FakeNetwork(),
    system: new FakeSystem(),
    shareCsv: jest.fn(async () => undefined),
    onCrash: jest.fn(),
    wakeLock: new FakeWakeLock(),
  };
}

export type Fakes = Awaited<ReturnType<typeof createFakes>>;

/** Does what App.tsx does, with fakes and the real storage code. `prepare` runs before the app starts. */
export async function startWithFakes(prepare?: (fakes: Fakes) => unknown) {
  const fakes = await createFakes();
  provideServices(fakes);
  await prepare?.(fakes);
  await startApp();
  return fakes;
}
