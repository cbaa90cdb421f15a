import { act, screen } from '@testing-library/react-native';
import { pass } from '../support/render';
import { input, openTranslate, press, resultCard, savedTexts, type } from './driver';

const OFFLINE = 'No connection – translation unavailable';

/** One of each is always in the header. */
function expectShortcuts() {
  expect(screen.getAllByRole('button', { name: 'Saved' })).toHaveLength(2);
  expect(screen.getAllByRole('button', { name: 'Phrasebook' })).toHaveLength(2);
}

test.each([
  ['timeout', 'That took too long'],
  ['quota', 'Too many translations at once'],
  ['server', 'The translator isn’t answering'],
  ['tooLong', 'That’s too long to translate'],
] as const)('%s shows its message, saves nothing, and Retry recovers', async (code, message) => {
  const { translator, system } = await openTranslate(({ translator }) => (translator.failure = code));
  await type('hello');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText(/connection/)).toBeNull();
  expect(system.announced).toEqual([message]);
  expectShortcuts();
  expect(await savedTexts()).toEqual([]);

  translator.failure = null;
  await press('Retry');
  expect(resultCard().getByText('es(hello)')).toBeOnTheScreen();
  expect(await savedTexts()).toEqual(['hello']);
});

test('a request is given up after 10 s, and its late reply is ignored', async () => {
  const { translator } = await openTranslate(({ translator }) => (translator.delayMs = 11_000));
  await type('hello');
  await pass(9_999);
  expect(screen.queryByText('That took too long')).toBeNull();

  await pass(1);
  expect(translator.calls[0].signal?.aborted).toBe(true);
  await pass(2_000);
  expect(screen.getByText('That took too long')).toBeOnTheScreen();
  expect(await savedTexts()).toEqual([]);
});

test('offline, the text stays editable and translates by itself when the network returns', async () => {
  const { network, translator } = await openTranslate(({ network }) => network.setOnline(false));
  await type('hello');
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
  expect(input()).toHaveDisplayValue('hello');
  expectShortcuts();
  expect(translator.calls).toEqual([]);
  expect(await savedTexts()).toEqual([]);

  act(() => network.setOnline(true));
  await pass();
  expect(screen.queryByText(OFFLINE)).toBeNull();
  expect(await savedTexts()).toEqual(['hello']);
});

test.each([
  [true, 'The translator isn’t answering'],
  [false, OFFLINE],
])('a request that never connects is blamed by whether the phone is online (%s)', async (online, message) => {
  const { translator, network } = await openTranslate();
  translator.translate = async () => {
    network.isOnline = async () => online;
    throw new TypeError('Network request failed');
  };
  await type('hello');
  expect(screen.getByText(message)).toBeOnTheScreen();
});
