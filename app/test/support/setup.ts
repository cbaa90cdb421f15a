const mockStoreResets = new Set<() => void>();

// Every store goes back to its first state before each test, as zustand's testing guide advises.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const createResettable = (initializer) => {
    const store = zustand.create(initializer);
    mockStoreResets.add(() => store.setState(store.getInitialState(), true));
    return store;
  };
  return {
    ...zustand,
    create: (initializer) => (initializer ? createResettable(initializer) : createResettable),
  };
});
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  mockStoreResets.forEach((reset) => reset());
  jest.clearAllTimers();
});
