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

const PHOTO = { uri: 'file:///photo.jpg', width: 800, height: 600 };
const resize = jest.fn().mockReturnThis();
jest.mocked(ImageManipulator.manipulate).mockReturnValue({
  crop: jest.fn().mockReturnThis(),
  resize,
  renderAsync: async () => ({ release() {}, saveAsync: async () => cached('ImageManipulator/small.jpg') }),
  release() {},
});

afterEach(() => thumbnails.removeAll());

test.each([
  [2000, 1500, { width: 400, height: 300 }],
  [900, 2000, { width: 180, height: 400 }],
  [300, 200, { width: 300, height: 200 }],
])('a photo of %i × %i is kept at %j, under a relative path', async (width, height, size) => {
  const path = await thumbnails.save({ ...PHOTO, width, height });

  expect(resize).toHaveBeenLastCalledWith(size);
  expect(path).toBe('thumbnails/id.jpg');
  expect(await thumbnails.uriOf(path)).toBe(`${Paths.document.uri}${path}`);
  expect(filesIn(Paths.cache)).toEqual([]);
});

test('removing goes on past a thumbnail that has already gone', async () => {
  const path = await thumbnails.save(PHOTO);
  await thumbnails.remove(['thumbnails/gone.jpg', path]);
  expect(await thumbnails.uriOf(path)).toBeNull();
});

test('removing all leaves no thumbnail, cached photo or export', async () => {
  await thumbnails.save(PHOTO);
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
