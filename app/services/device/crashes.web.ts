export function onCrash(listener: () => Promise<void>): void {
  addEventListener('error', () => void listener());
}
