import { getStringAsync, setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  /** False when the system refused. */
  write(text: string): Promise<boolean>;
  /** Empty when there is no text or the user refused: iOS does not tell the two apart. */
  read(): Promise<string>;
}

export const deviceClipboard: Clipboard = {
  write: (text) => setStringAsync(text).catch(() => false),
  read: () => getStringAsync().catch(() => ''),
};
