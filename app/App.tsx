import AsyncStorage from '@react-native-async-storage/async-storage';
import { Root } from '@/navigation/Root';
import { provideServices } from '@/services';
import { backendAddress } from '@/services/backend/address';
import { createDiagnosticsSender } from '@/services/backend/diagnostics';
import { createHttpPhotoTranslator } from '@/services/backend/photoTranslator';
import { createHttpTranslator } from '@/services/backend/translator';
import { deviceCamera } from '@/services/camera/camera';
import { devicePhotoEditor } from '@/services/camera/devicePhotoEditor';
import { deviceClipboard } from '@/services/device/clipboard';
import { onCrash } from '@/services/device/crashes';
import { deviceHaptics } from '@/services/device/haptics';
import { deviceNetwork } from '@/services/device/network';
import { newId } from '@/services/device/newId';
import { keepOfflineCopy } from '@/services/device/offlineCopy';
import { deviceSystem } from '@/services/device/system';
import { deviceWakeLock } from '@/services/device/wakeLock';
import { createThumbnails } from '@/services/files/deviceThumbnails';
import { shareCsv } from '@/services/files/shareCsv';
import { createConversationRepository } from '@/services/storage/conversations';
import { createDatabase } from '@/services/storage/database';
import { createHistoryRepository } from '@/services/storage/history';
import { openConnection } from '@/services/storage/openConnection';
import { createTrash } from '@/services/storage/trash';
import { createRecogniser } from '@/services/voice/createRecogniser';
import { deviceSynthesiser } from '@/services/voice/synthesiser';
import { unlockSpeech } from '@/services/voice/unlockSpeech';
import { startApp } from '@/stores/startup';
import { version } from './package.json';

const backend = backendAddress();
const database = createDatabase(openConnection);

provideServices({
  translator: createHttpTranslator(backend),
  photoTranslator: createHttpPhotoTranslator(backend),
  diagnostics: createDiagnosticsSender(backend),
  build: { version, backend },

  history: createHistoryRepository(database, newId),
  conversations: createConversationRepository(database, newId),
  trash: createTrash(database),
  thumbnails: createThumbnails(newId),
  preferences: AsyncStorage,
  newId,

  recogniser: createRecogniser(),
  synthesiser: deviceSynthesiser,

  camera: deviceCamera,
  photoEditor: devicePhotoEditor,

  clipboard: deviceClipboard,
  haptics: deviceHaptics,
  network: deviceNetwork,
  system: deviceSystem,
  shareCsv,
  onCrash,
  wakeLock: deviceWakeLock,
});
void startApp();
keepOfflineCopy();
unlockSpeech();

export default Root;
