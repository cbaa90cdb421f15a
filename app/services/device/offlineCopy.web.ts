/** Has the browser keep the app's files, so that it opens with no signal. The app works without that too. */
export function keepOfflineCopy(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
  // Spares the history when the browser frees space. Asked only once installed, since Firefox prompts for it.
  if (matchMedia('(display-mode: standalone)').matches) void navigator.storage.persist();
}
