import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { planEdit, turnClockwise, WHOLE_PHOTO } from '@/domain/framing';
import { createHttpPhotoTranslator } from '@/services/backend/photoTranslator';
import { deviceCamera } from '@/services/camera/camera';
import { devicePhotoEditor } from '@/services/camera/devicePhotoEditor';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn(), launchCameraAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));

test.each([
  [{ granted: true }, false, 'granted'],
  [{ granted: false, canAskAgain: true }, true, 'granted'],
  [{ granted: false, canAskAgain: true }, false, 'denied'],
  [{ granted: false, canAskAgain: false }, true, 'granted'],
])(
  'with the permission %j and asking %s, a user who would say yes gets %s',
  async (permission, mayAsk, access) => {
    Camera.getCameraPermissionsAsync.mockResolvedValue(permission);
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    expect(await deviceCamera.access(mayAsk)).toBe(access);
  },
);

test('the picker gives a photo, or null when it is closed', async () => {
  launchImageLibraryAsync
    .mockResolvedValueOnce({ assets: [{ uri: 'file:///menu.heic' }] })
    .mockResolvedValueOnce({ canceled: true, assets: null });
  expect([await deviceCamera.pick('library'), await deviceCamera.pick('library')]).toEqual([
    'file:///menu.heic',
    null,
  ]);
});

function watchManipulator() {
  const steps = [];
  const step = (name, result) => (value) => (steps.push([name, value]), result());
  const image = { saveAsync: step('save', async () => 'saved'), release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  for (const name of ['rotate', 'crop', 'resize']) context[name] = step(name, () => context);
  ImageManipulator.manipulate.mockReturnValue(context);
  return { steps, context, image };
}

test('a photo is turned, cropped, scaled and saved as JPEG, and its memory is freed', async () => {
  const { steps, context, image } = watchManipulator();
  const photo = { uri: 'file:///menu.heic', width: 4000, height: 3000 };

  expect(await devicePhotoEditor.render(photo, planEdit(photo, turnClockwise(WHOLE_PHOTO), 2000))).toBe(
    'saved',
  );
  expect(steps).toMatchObject([
    ['rotate', 90],
    ['crop', { width: 3000, height: 4000 }],
    ['resize', { width: 1500, height: 2000 }],
    ['save', { format: 'jpeg' }],
  ]);
  expect([context, image].map(({ release }) => release.mock.calls.length)).toEqual([1, 1]);
});

test('an upright picture is not turned, and its transparency is not left for Android to paint black', async () => {
  const { steps } = watchManipulator();
  const picture = { uri: 'file:///label.png', width: 800, height: 600 };

  await devicePhotoEditor.render(picture, planEdit(picture, WHOLE_PHOTO, 2000));

  expect(steps).toMatchObject([
    ['crop', {}],
    ['resize', {}],
    ['save', { format: Platform.OS === 'android' ? 'webp' : 'jpeg' }],
  ]);
});

test("the upload describes its file as React Native's networking reads it, reports progress and can be aborted", async () => {
  const request = { upload: {}, open: jest.fn(), send: jest.fn(), abort: () => request.onabort() };
  globalThis.XMLHttpRequest = jest.fn(() => request);
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  const cancel = new AbortController();
  const onProgress = jest.fn();
  const reply = createHttpPhotoTranslator('https://backend.test').translate(
    'file:///a.jpg',
    { source: 'es', target: 'en' },
    { signal: cancel.signal, onProgress },
  );
  await jest.advanceTimersByTimeAsync(0);

  expect(request.open).toHaveBeenCalledWith('POST', 'https://backend.test/ocr-translate');
  expect(request.send.mock.lastCall[0].getParts()).toMatchObject([
    { fieldName: 'source', string: 'es' },
    { fieldName: 'target', string: 'en' },
    { fieldName: 'image', uri: 'file:///a.jpg', headers: { 'content-type': 'image/jpeg' } },
  ]);
  request.upload.onprogress();
  expect(onProgress).toHaveBeenCalled();
  cancel.abort();
  await expect(reply).rejects.toThrow('not sent');
});
