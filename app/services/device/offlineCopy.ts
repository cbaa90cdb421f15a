/** A phone's build already holds all of the app. */
export function keepOfflineCopy(): void {}
