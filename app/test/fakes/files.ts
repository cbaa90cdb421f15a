import type { Photo } from '@/domain/framing';
import { thumbnailPath, type Thumbnails } from '@/services/files/thumbnails';

export class FakeThumbnails implements Thumbnails {
  /** Each stored path, with the photo that it was made from. */
  files = new Map<string, string>();
  /** While set, saving fails with this message. */
  failure: string | null = null;
  private saves = 0;

  save = async ({ uri }: Photo) => {
    if (this.failure) throw new Error(this.failure);
    const path = thumbnailPath(String(++this.saves));
    this.files.set(path, uri);
    return path;
  };
  uriOf = async (path: string) => this.files.get(path) ?? null;
  remove = async (paths: string[]) => paths.forEach((path) => this.files.delete(path));
  removeAll = async () => this.files.clear();
}
