import fc from 'fast-check';
import { DEFAULT_SETTINGS, parseSettings } from '@/domain/settings';
import { changeSettings, loadSettings, useSettings } from '@/stores/settings';
import { useStartup } from '@/stores/startup';
import { useToast } from '@/stores/toast';
import { startWithFakes } from '../fakes';

test('a fresh install has the defaults', () => {
  expect(parseSettings(null)).toMatchObject({
    autoSpeak: true,
    speechRate: 1,
    esVoice: 'es-MX',
    enVoice: 'en-US',
    saveHistory: true,
    diagnostics: false,
    lastPair: { source: 'en', target: 'es' },
    formality: 'formal',
  });
});

test('a damaged value falls back by itself', () => {
  const stored = {
    saveHistory: false,
    speechRate: 9,
    esVoice: 'fr',
    lastPair: { source: 'es', target: 'es' },
  };
  expect(parseSettings(JSON.stringify(stored))).toEqual({ ...DEFAULT_SETTINGS, saveHistory: false });
});

test('anything else that is stored gives the defaults', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (stored) => {
      expect(parseSettings(stored)).toEqual(DEFAULT_SETTINGS);
    }),
    { seed: 7 },
  );
});

test('a change survives a restart', async () => {
  await startWithFakes();
  changeSettings({ lastPair: { source: 'es', target: 'en' } });
  useSettings.setState(DEFAULT_SETTINGS);
  await loadSettings();
  expect(useSettings.getState().lastPair.source).toBe('es');
});

test('with storage broken the app starts, and a change works but says that it was not saved', async () => {
  await startWithFakes(({ preferences }) => {
    preferences.getItem = preferences.setItem = () => Promise.reject(new Error('denied'));
  });
  expect(useStartup.getState().ready).toBe(true);

  changeSettings({ autoSpeak: false });
  await jest.advanceTimersByTimeAsync(0);
  expect(useSettings.getState().autoSpeak).toBe(false);
  expect(useToast.getState().toast?.message).toMatch(/Couldn’t save that setting/);
});
