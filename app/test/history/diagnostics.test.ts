import { MAX_DIAGNOSTIC_COUNT } from '@lorito/contract';
import { changeSettings } from '@/stores/settings';
import { incidents } from '@/stores/signals';
import { startWithFakes } from '../fakes';

const KEY = 'lorito.diagnostics';
const aMinute = () => jest.advanceTimersByTimeAsync(60_000);

async function launch(diagnostics: boolean, leftOver?: string) {
  const fakes = await startWithFakes(({ preferences: { values } }) => {
    values.set('lorito.settings', JSON.stringify({ diagnostics }));
    if (leftOver) values.set(KEY, leftOver);
  });
  await jest.advanceTimersByTimeAsync(0);
  return { ...fakes, send: fakes.diagnostics.send, stored: () => fakes.preferences.values.get(KEY) };
}

test('counts go in one report, once', async () => {
  const { send, stored } = await launch(true);
  for (const name of ['timeout', 'camera', 'timeout'] as const) incidents.emit(name);
  await aMinute();
  await aMinute();
  expect(send.mock.calls).toEqual([[{ timeout: 2, camera: 1 }]]);
  expect(stored()).toBeUndefined();
});

test('what happened while they were off is never sent', async () => {
  const { send, stored, onCrash } = await launch(false, '{"crash":1}');
  incidents.emit('server');
  await onCrash.mock.lastCall[0]();
  expect(stored()).toBeUndefined();

  changeSettings({ diagnostics: true });
  await aMinute();
  expect(send).not.toHaveBeenCalled();
});

test('switching off drops the counts that were waiting', async () => {
  const { send, stored } = await launch(true);
  incidents.emit('server');
  changeSettings({ diagnostics: false });
  await aMinute();
  expect(send).not.toHaveBeenCalled();
  expect(stored()).toBeUndefined();
});

test('a crash is stored before the app ends', async () => {
  const { stored, onCrash } = await launch(true);
  await onCrash.mock.lastCall[0]();
  expect(stored()).toBe('{"crash":1}');
});

test.each([
  ['{"crash":1}', [[{ crash: 1 }]]],
  ['{"my words":1}', []],
  ['{"cra', []],
])('the next launch sends only sound counts: %s', async (leftOver, reports) => {
  const { send, stored } = await launch(true, leftOver);
  await aMinute();
  expect(send.mock.calls).toEqual(reports);
  expect(stored()).toBeUndefined();
});

test('counts outlast no network and a refusal, and stay within what the backend takes', async () => {
  const { send, network } = await launch(true);
  network.setOnline(false);
  for (let count = 0; count <= MAX_DIAGNOSTIC_COUNT; count++) incidents.emit('offline');
  await aMinute();
  expect(send).not.toHaveBeenCalled();

  network.setOnline(true);
  send.mockResolvedValueOnce(false);
  await aMinute();
  await aMinute();
  expect(send.mock.calls).toEqual(Array(2).fill([{ offline: MAX_DIAGNOSTIC_COUNT }]));
});

test('a failure during a report goes in the next', async () => {
  const { send } = await launch(true);
  send.mockImplementationOnce(async () => {
    incidents.emit('speech');
    return true;
  });
  incidents.emit('speech');
  await aMinute();
  await aMinute();
  expect(send.mock.calls).toEqual([[{ speech: 1 }], [{ speech: 1 }]]);
});
