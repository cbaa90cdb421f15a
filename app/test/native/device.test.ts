import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as Localization from 'expo-localization';
import * as Network from 'expo-network';
import * as SQLite from 'expo-sqlite';
import { AccessibilityInfo, AppState } from 'react-native';
import { deviceClipboard } from '@/services/device/clipboard';
import { deviceHaptics } from '@/services/device/haptics';
import { deviceNetwork } from '@/services/device/network';
import { deviceSystem } from '@/services/device/system';
import { openConnection } from '@/services/storage/openConnection';

jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-linking');
jest.mock('expo-localization');
jest.mock('expo-network');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('the clipboard passes text both ways, and a refusal is no crash', async () => {
  jest
    .mocked(Clipboard.setStringAsync)
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('denied'));
  jest
    .mocked(Clipboard.getStringAsync)
    .mockResolvedValueOnce('año')
    .mockRejectedValueOnce(new Error('denied'));

  expect([await deviceClipboard.write('año'), await deviceClipboard.write('año')]).toEqual([true, false]);
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('año');
  expect([await deviceClipboard.read(), await deviceClipboard.read()]).toEqual(['año', '']);
});

test('a tap is a light impact, also on a device that cannot vibrate', () => {
  jest.mocked(Haptics.impactAsync).mockRejectedValue(new Error('unavailable'));
  deviceHaptics.tap();
  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});

test.each([
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('the network state %j counts as online: %s', async (state, online) => {
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue(state);
  expect(await deviceNetwork.isOnline()).toBe(online);

  const listener = jest.fn();
  deviceNetwork.onChange(listener);
  jest.mocked(Network.addNetworkStateListener).mock.lastCall![0](state);
  expect(listener).toHaveBeenCalledWith(online);
});

test.each([
  [['es', 'en'], 'es'],
  [['ca', 'es'], 'es'],
  [['en', 'es'], 'en'],
  [['fr', null], 'en'],
])('a phone that prefers %j gets %s', (codes, language) => {
  jest.mocked(Localization.getLocales).mockReturnValue(codes.map((languageCode) => ({ languageCode })));
  expect(deviceSystem.language()).toBe(language);
});

test('a system dialog over the app is not leaving it', () => {
  const listener = jest.fn();
  deviceSystem.onForegroundChange(listener);
  const [, changeState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  for (const state of ['inactive', 'background', 'active'] as const) changeState(state);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('announcements and Open Settings reach the system', async () => {
  deviceSystem.announce('Copied');
  await deviceSystem.openSettings!();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("the database keeps its file's name, or an update would lose the history", async () => {
  await openConnection();
  expect(SQLite.openDatabaseAsync).toHaveBeenCalledWith('lorito.db');
});
