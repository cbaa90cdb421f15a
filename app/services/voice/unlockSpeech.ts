/** An app on a phone may speak at any time. */
export function unlockSpeech(): void {}
