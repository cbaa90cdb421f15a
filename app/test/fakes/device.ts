import type { Language } from '@lorito/contract';
import { createSignal } from '@/domain/signal';
import type { Clipboard } from '@/services/device/clipboard';
import type { Network } from '@/services/device/network';
import type { System } from '@/services/device/system';
import type { WakeLock } from '@/services/device/wakeLock';

export class FakeClipboard implements Clipboard {
  text = '';
  read = async () => this.text;
  write = async (text: string) => {
    this.text = text;
    return true;
  };
}

export class FakeNetwork implements Network {
  private online = true;
  private changes = createSignal<boolean>();
  isOnline = async () => this.online;
  onChange = this.changes.listen;

  setOnline(online: boolean) {
    this.online = online;
    this.changes.emit(online);
  }
}

export class FakeSystem implements System {
  phoneLanguage: Language = 'en';
  announced: string[] = [];
  private foreground = createSignal<boolean>();
  language = () => this.phoneLanguage;
  announce = (message: string) => void this.announced.push(message);
  onForegroundChange = this.foreground.listen;
  setForeground = this.foreground.emit;
  openSettings = jest.fn(async () => undefined);
}

export class FakePreferences {
  values = new Map<string, string>();
  getItem = async (key: string) => this.values.get(key) ?? null;
  setItem = async (key: string, value: string) => void this.values.set(key, value);
  removeItem = async (key: string) => void this.values.delete(key);
}

export class FakeWakeLock implements WakeLock {
  holds = 0;

  hold() {
    this.holds += 1;
    return () => void (this.holds -= 1);
  }
}
