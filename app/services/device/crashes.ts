const LAST_WORDS_MS = 500;

/** Tells of each uncaught error. A fatal one ends the app, so the listener first gets a moment to store it. */
export function onCrash(listener: () => Promise<void>): void {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const timeUp = new Promise((resolve) => setTimeout(resolve, LAST_WORDS_MS));
    void Promise.race([listener(), timeUp]).finally(() => handle(error, isFatal));
  });
}
