import { createHttpTranslator } from '@/services/backend/translator';

describe('the HTTP translator', () => {
  const translator = createHttpTranslator('https://backend.test');

  function answerWith(status: number, body: string) {
    return (globalThis.fetch = jest.fn().mockResolvedValue({ status, text: async () => body }));
  }

  test('posts the texts, and gives their translations in order', async () => {
    const fetch = answerWith(200, '{"translations":["uno","dos"]}');
    const { signal } = new AbortController();
    const reply = await translator.translate(['one', 'two'], 'en', 'es', { region: 'es-ES', signal });

    expect(reply.translations).toEqual(['uno', 'dos']);
    const [address, request] = fetch.mock.lastCall;
    expect([address, request.method, request.signal]).toEqual([
      'https://backend.test/translate',
      'POST',
      signal,
    ]);
    expect(JSON.parse(request.body)).toEqual({
      source: 'en',
      target: 'es',
      texts: ['one', 'two'],
      region: 'es-ES',
    });
  });

  test.each([
    [429, '', 'quota'],
    [413, '<html>Too large</html>', 'tooLong'],
    [503, '{"error":{"code":"busy","message":"Busy"}}', 'server'],
    [200, '<html>Sign in to this Wi-Fi</html>', 'server'],
    [200, '{"translations":[]}', 'server'],
    [200, '{"translations":[" "]}', 'server'],
    [200, '{"translations":[7]}', 'server'],
  ])('%i with %j fails as %s', async (status, body, code) => {
    answerWith(status, body);
    await expect(translator.translate(['one'], 'en', 'es')).rejects.toMatchObject({ code });
  });
});

describe("the backend's address", () => {
  function addressWhen(build: 'development' | 'release', setting: string) {
    jest.resetModules();
    jest.doMock('expo-constants', () => ({ expoConfig: { hostUri: 'laptop.test:8081' } }));
    process.env.EXPO_PUBLIC_BACKEND_URL = setting;
    const { backendAddress } = jest.requireActual('@/services/backend/address');
    const flag = jest.replaceProperty(globalThis, '__DEV__', build === 'development');
    try {
      return backendAddress();
    } finally {
      flag.restore();
    }
  }

  test('in development is the machine that serves the bundle, unless it is set', () => {
    expect(addressWhen('development', '')).toBe('http://laptop.test:8080');
    expect(addressWhen('development', 'http://other.test:9000')).toBe('http://other.test:9000');
  });

  test('in a release must be set, and HTTPS', () => {
    expect(addressWhen('release', 'https://backend.test/')).toBe('https://backend.test');
    expect(() => addressWhen('release', 'http://backend.test')).toThrow(/https/);
    expect(() => addressWhen('release', '')).toThrow(/https/);
  });
});
