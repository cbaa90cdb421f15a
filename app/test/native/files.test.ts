import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { createThumbnails } from '@/services/files/deviceThumbnails';
import { shareCsv } from '@/services/files/shareCsv';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const thumbnails = createThumbnails(() => 'id');

function cached(path: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  return file;
}

function filesIn(folder: Directory): string[] {
  return folder.list().flatMap((item) => (item instanceof Directory ? filesIn(item) : item.name));
}

/** Gives the manipulator's `resize`. */
function nextPhotoIs(width: number, height: number) {
  const image = { width, height, release() {}, saveAsync: async () => cached('ImageManipulator/small.jpg') };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release() {} };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context.resize;
}

afterEach(() => thumbnails.removeAll());

test.each([
  [2000, 1500, { width: 400 }],
  [900, 2000, { height: 400 }],
  [300, 200, { width: 300 }],
])('a photo of %i × %i is kept at %j, under a relative path', async (width, height, size) => {
  const resize = nextPhotoIs(width, height);

  const path = await thumbnails.save('file:///photo.jpg');

  expect(resize).toHaveBeenCalledWith(size);
  expect(path).toBe('thumbnails/id.jpg');
  expect(await thumbnails.uriOf(path)).toBe(`${Paths.document.uri}${path}`);
  expect(filesIn(Paths.cache)).toEqual([]);
});

test('removing goes on past a thumbnail that has already gone', async () => {
  nextPhotoIs(800, 600);
  const path = await thumbnails.save('file:///photo.jpg');
  await thumbnails.remove(['thumbnails/gone.jpg', path]);
  expect(await thumbnails.uriOf(path)).toBeNull();
});

test('removing all leaves no thumbnail, cached photo or export', async () => {
  nextPhotoIs(800, 600);
  await thumbnails.save('file:///photo.jpg');
  ['Camera/shot.jpg', 'ImagePicker/picked.jpg', 'ImageManipulator/cropped.jpg'].forEach(cached);
  await shareCsv('history.csv', 'words');
  expect([Paths.document, Paths.cache].flatMap(filesIn)).toHaveLength(5);

  await thumbnails.removeAll();

  expect([Paths.document, Paths.cache].flatMap(filesIn)).toEqual([]);
});

test('an export goes to the share sheet, and replaces the one before', async () => {
  await shareCsv('old.csv', 'old');
  await shareCsv('new.csv', '¿Dónde?');

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(await new File(uri).text()).toBe('¿Dónde?');
  expect(options?.mimeType).toBe('text/csv');
  expect(filesIn(Paths.cache)).toEqual(['new.csv']);
});
