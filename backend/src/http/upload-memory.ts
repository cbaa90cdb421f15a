import { Refusal } from '../refusal';

export interface UploadShare {
  grow(bytes: number): void;
  release(): void;
}

/** Bounds the bytes of all photos held at once. It counts those that have arrived, so a stalled upload holds little. */
export class UploadMemory {
  heldBytes = 0;

  constructor(private readonly maxBytes: number) {}

  requireRoom(bytes: number): void {
    if (this.heldBytes + bytes > this.maxBytes) {
      throw new Refusal('busy', 'Too many photos are being sent at once. Try again in a moment.');
    }
  }

  share(): UploadShare {
    let size = 0;
    let released = false;
    return {
      grow: (bytes) => {
        if (released) return;
        this.requireRoom(bytes);
        size += bytes;
        this.heldBytes += bytes;
      },
      release: () => {
        released = true;
        this.heldBytes -= size;
      },
    };
  }
}
