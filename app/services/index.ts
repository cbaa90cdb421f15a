import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { DiagnosticsSender } from './backend/diagnostics';
import type { PhotoTranslator } from './backend/photoTranslator';
import type { Translator } from './backend/translator';
import type { Camera } from './camera/camera';
import type { PhotoEditor } from './camera/photoEditor';
import type { Clipboard } from './device/clipboard';
import type { Haptics } from './device/haptics';
import type { Network } from './device/network';
import type { System } from './device/system';
import type { WakeLock } from './device/wakeLock';
import type { Thumbnails } from './files/thumbnails';
import type { ConversationRepository } from './storage/conversations';
import type { HistoryRepository } from './storage/history';
import type { Trash } from './storage/trash';
import type { Recogniser } from './voice/recogniser';
import type { Synthesiser } from './voice/synthesiser';

/** Everything outside the app's own memory. App.tsx provides the real ones. */
export interface Services {
  translator: Translator;
  photoTranslator: PhotoTranslator;
  diagnostics: DiagnosticsSender;
  build: { version: string; backend: string };

  history: HistoryRepository;
  conversations: ConversationRepository;
  trash: Trash;
  thumbnails: Thumbnails;
  preferences: Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem'>;
  newId: () => string;

  recogniser: Recogniser;
  synthesiser: Synthesiser;

  camera: Camera;
  photoEditor: PhotoEditor;

  clipboard: Clipboard;
  haptics: Haptics;
  network: Network;
  system: System;
  shareCsv: (name: string, content: string) => Promise<void>;
  onCrash: (listener: () => Promise<void>) => void;
  wakeLock: WakeLock;
}

let provided: Services | undefined;

export function provideServices(implementations: Services): void {
  provided = implementations;
}

export function services(): Services {
  if (!provided) throw new Error('A service was used before provideServices() was called.');
  return provided;
}
