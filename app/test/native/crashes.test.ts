import { onCrash } from '@/services/device/crashes';

test.each([
  ['has stored it', 100, 100],
  ['hangs', 60_000, 500],
])('an uncaught error still reaches the system after a listener that %s', async (_, listenerMs, waitMs) => {
  const system = jest.fn();
  const error = new Error('fatal');
  ErrorUtils.setGlobalHandler(system);
  onCrash(() => new Promise((resolve) => setTimeout(resolve, listenerMs)));

  ErrorUtils.getGlobalHandler()(error, true);
  await jest.advanceTimersByTimeAsync(waitMs - 1);
  expect(system).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(system.mock.calls).toEqual([[error, true]]);
});
