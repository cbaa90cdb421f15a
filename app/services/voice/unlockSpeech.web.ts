function sayNothing(): void {
  const wasTap = navigator.userActivation.isActive;
  if (!wasTap) return;
  speechSynthesis.speak(new SpeechSynthesisUtterance(''));
  removeEventListener('touchend', sayNothing, true);
}

/** Browsers on iOS drop all speech until some has begun in a tap, which a reply that is read by itself never does. */
export function unlockSpeech(): void {
  if (navigator.vendor.startsWith('Apple')) addEventListener('touchend', sayNothing, true);
}
