import { act, fireEvent, screen } from '@testing-library/react-native';
import { Navigator } from '@/navigation/Navigator';
import { changeSettings } from '@/stores/settings';
import { dataWiped } from '@/stores/signals';
import { type Fakes, startWithFakes } from '../fakes';
import { pass, renderInShell } from '../support/render';

const mockPreview = { open: 0, props: {} };
jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'shot.jpg' });
    componentDidMount = () => void mockPreview.open++;
    componentWillUnmount = () => void mockPreview.open--;
    render() {
      mockPreview.props = this.props;
      return null;
    }
  },
}));

let fakes: Fakes;
beforeEach(async () => {
  fakes = await startWithFakes();
  await renderInShell(<Navigator />);
});

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(50);
}

async function translateImport() {
  await press('Camera', 'tab');
  await press('Import photo');
  await press('Translate');
}

const entries = () => fakes.history.list({ filter: 'all', search: '', limit: 10, offset: 0 });

test('a shot is turned, scaled and sent, and the camera is off meanwhile', async () => {
  fakes.camera.state = 'granted';
  await press('Camera', 'tab');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  await act(async () => mockPreview.props.onCameraReady());
  await press('Torch', 'switch');
  expect(mockPreview).toMatchObject({ open: 1, props: { enableTorch: true } });
  await press(/Swap languages/);
  await press('Take photo');
  await press('Rotate');
  await press('Translate');

  expect(mockPreview.open).toBe(0);
  expect(fakes.photoEditor.render.mock.lastCall).toMatchObject([
    { uri: 'shot.jpg' },
    { degrees: 90, size: { width: 1500, height: 2000 } },
  ]);
  expect(fakes.photoTranslator.calls).toMatchObject([
    { uri: 'framed-1.jpg', fields: { source: 'es', target: 'en' } },
  ]);
  expect(screen.getByText('Soup of the day')).toBeOnTheScreen();
  expect(screen.queryByText(/This photo is in/)).toBeNull();
});

test('a permission given in Settings works on return', async () => {
  await press('Camera', 'tab');
  await press('Open Settings');
  expect(fakes.system.openSettings).toHaveBeenCalled();
  fakes.camera.state = 'granted';
  await act(async () => fakes.system.setForeground(true));
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('where the preview cannot start, the system camera is offered', async () => {
  fakes.camera.state = 'granted';
  await press('Camera', 'tab');
  act(() => mockPreview.props.onMountError());
  await press('Open the camera app');
  expect(fakes.camera.pick).toHaveBeenCalledWith('systemCamera');
  expect(screen.getByText('Choose the text')).toBeOnTheScreen();
});

test('nothing is stored until Save, and saving twice makes one entry', async () => {
  await translateImport();
  expect(screen.getByText(/This photo is in Spanish/)).toBeOnTheScreen();
  expect(await entries()).toEqual([]);

  await press('Save');
  await press('Crop');
  await press('Translate');
  await press('Save');
  const [entry, ...others] = await entries();
  expect(others).toEqual([]);
  expect(entry).toMatchObject({
    sourceType: 'camera',
    sourceLang: 'es',
    targetText: 'Soup of the day\nRoast chicken 9,50 €',
  });
  expect([...fakes.thumbnails.files.keys()]).toEqual([entry.imagePath]);
});

test('a failed save leaves no thumbnail, and can be tried again', async () => {
  await translateImport();
  fakes.sqlite.failure = 'database or disk is full';
  await press('Save');
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  expect(fakes.thumbnails.files.size).toBe(0);
  fakes.sqlite.failure = null;
  await press('Save');
  expect(await entries()).toHaveLength(1);
});

test('with history off, Save offers to turn it on', async () => {
  act(() => changeSettings({ saveHistory: false }));
  await translateImport();
  await press('Save');
  expect(fakes.thumbnails.files.size).toBe(0);
  await press('Turn on and save');
  expect(await entries()).toHaveLength(1);
});

test('the timeout counts from the last progress, and Retry sends the same photo', async () => {
  fakes.photoTranslator.delayMs = 60_000;
  await translateImport();
  await pass(9_000);
  fakes.photoTranslator.calls[0].onProgress();
  await pass(9_000);
  expect(screen.getByText('Reading your photo…')).toBeOnTheScreen();
  await pass(1_000);
  expect(screen.getByText('That took too long')).toBeOnTheScreen();

  fakes.photoTranslator.delayMs = 0;
  await press('Retry');
  expect(fakes.photoTranslator.calls.map(({ uri }) => uri)).toEqual(['framed-1.jpg', 'framed-1.jpg']);
  expect(screen.getByText('2 blocks')).toBeOnTheScreen();
});

test('a photo taken offline is read when the network returns', async () => {
  act(() => fakes.network.setOnline(false));
  await translateImport();
  expect(fakes.photoTranslator.calls).toEqual([]);
  await act(async () => fakes.network.setOnline(true));
  expect(screen.getByText('2 blocks')).toBeOnTheScreen();
});

test('an empty list says that no text was found', async () => {
  fakes.photoTranslator.blocks = [];
  await translateImport();
  expect(screen.getByText('No text found – try closer or better light')).toBeOnTheScreen();
});

test("a block's warning shows beside it", async () => {
  fakes.photoTranslator.blocks[1].warnings = [{ kind: 'dose', excerpt: '5 mg' }];
  await translateImport();
  expect(screen.getByText('Check the dose: 5 mg')).toBeOnTheScreen();
});

test('leaving cancels the request, and deleting all data frees the photos', async () => {
  fakes.photoTranslator.delayMs = 5_000;
  await translateImport();
  await press('Back');
  expect(fakes.photoTranslator.calls[0].signal.aborted).toBe(true);
  await act(async () => dataWiped.emit());
  expect(fakes.photoEditor.discard.mock.calls.map(([{ uri }]) => uri)).toEqual([
    'picked.jpg',
    'framed-1.jpg',
  ]);
});

test('a crop that is finished after Delete all data leaves no file', async () => {
  const late = { uri: 'late.jpg', width: 2000, height: 1500 };
  fakes.photoEditor.render.mockImplementationOnce(async () => {
    dataWiped.emit();
    return late;
  });
  await translateImport();
  expect(fakes.photoEditor.discard).toHaveBeenCalledWith(late);
  expect(fakes.photoTranslator.calls).toEqual([]);
});
