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
// Nothing has a size under Jest, and a list draws only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  mockStoreResets.forEach((reset) => reset());
  jest.clearAllTimers();
});
