import { LIMITS, type PhotoReply } from '@lorito/contract';
import { create } from 'zustand';
import { cameraWording } from '@/constants/wording/camera';
import { type Framing, type Photo, planEdit, WHOLE_PHOTO } from '@/domain/framing';
import { joinBlocks } from '@/domain/photoText';
import { type Services, services } from '@/services';
import { wordsOf } from './device';
import { changeHistory, whenSavingAllowed } from './history';
import { type Outcome, runRequest } from './requests';
import { useSettings } from './settings';
import { dataWiped, incidents } from './signals';
import { showToast } from './toast';

export type Reading = Exclude<Outcome<PhotoReply>, { status: 'cancelled' }> | { status: 'loading' };

interface PhotoState {
  original: Photo | null;
  framing: Framing;
  /** The framed and scaled photo. Blocks' boxes are in its pixels. */
  framed: Photo | null;
  reading: Reading;
  request: AbortController | null;
  saving: 'unsaved' | 'saving' | 'saved';
}

export const usePhoto = create<PhotoState>(() => ({
  original: null,
  framing: WHOLE_PHOTO,
  framed: null,
  reading: { status: 'loading' },
  request: null,
  saving: 'unsaved',
}));

export function stopReading(): void {
  usePhoto.getState().request?.abort();
}

function forgetPhoto(): void {
  const { original, framed } = usePhoto.getState();
  stopReading();
  usePhoto.setState(usePhoto.getInitialState());
  for (const photo of [original, framed]) if (photo) services().photoEditor.discard(photo);
}

dataWiped.listen(forgetPhoto);

function tellOf(failure: 'notTaken' | 'notAPicture' | 'notPrepared'): false {
  incidents.emit('camera');
  showToast(wordsOf(cameraWording)[failure]);
  return false;
}

/** True once there is a new photo to crop. `choice` gives null when the user backed out. */
export async function openPhoto(
  choice: Promise<string | null>,
  failure: 'notTaken' | 'notAPicture',
): Promise<boolean> {
  try {
    const uri = await choice;
    if (!uri) return false;
    const original = await services().photoEditor.open(uri);
    forgetPhoto();
    usePhoto.setState({ original });
    return true;
  } catch {
    return tellOf(failure);
  }
}

/** True once the chosen part is on its way to be read. */
export async function framePhoto(original: Photo, framing: Framing): Promise<boolean> {
  const { photoEditor } = services();
  const earlier = usePhoto.getState().framed;
  try {
    const framed = await photoEditor.render(original, planEdit(original, framing, LIMITS.photoLongSide));
    if (usePhoto.getState().original !== original) {
      photoEditor.discard(framed);
      return false;
    }
    usePhoto.setState({ framing, framed, saving: 'unsaved' });
  } catch {
    return tellOf('notPrepared');
  }
  if (earlier) photoEditor.discard(earlier);
  void readPhoto();
  return true;
}

export async function readPhoto(): Promise<void> {
  const { framed } = usePhoto.getState();
  if (!framed) return;
  const { lastPair, esVoice } = useSettings.getState();
  const request = new AbortController();
  stopReading();
  usePhoto.setState({ request, reading: { status: 'loading' } });
  const reading = await runRequest(
    ({ signal, keepAlive }) =>
      services().photoTranslator.translate(
        framed.uri,
        { ...lastPair, region: esVoice },
        { signal, onProgress: keepAlive },
      ),
    request.signal,
  );
  if (reading.status !== 'cancelled') usePhoto.setState({ reading });
}

async function storeEntry({ history, thumbnails }: Services, photo: Photo, reply: PhotoReply): Promise<true> {
  const imagePath = await thumbnails.save(photo);
  let pathInUse: string | null = null;
  try {
    pathInUse = (await history.save({ ...joinBlocks(reply), sourceType: 'camera', imagePath })).entry
      .imagePath;
    return true;
  } finally {
    // The save failed, or it joined an entry that has a thumbnail already.
    if (pathInUse !== imagePath) await thumbnails.remove([imagePath]);
  }
}

export function savePhoto(): void {
  const { framed, reading } = usePhoto.getState();
  if (!framed || reading.status !== 'success') return;
  const isCurrent = (): boolean => usePhoto.getState().framed === framed;

  whenSavingAllowed(async () => {
    if (!isCurrent() || usePhoto.getState().saving !== 'unsaved') return;
    usePhoto.setState({ saving: 'saving' });
    const stored = await changeHistory((all) => storeEntry(all, framed, reading.value));
    if (stored) showToast(wordsOf(cameraWording).savedToHistory);
    if (isCurrent()) usePhoto.setState({ saving: stored ? 'saved' : 'unsaved' });
  });
}
