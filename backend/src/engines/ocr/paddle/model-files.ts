import { join } from 'node:path';
import type { PinnedFile } from '../../download';

const DETECTOR = {
  repository: 'PP-OCRv6_small_det_onnx',
  revision: '28fe5895c24fd108c19eb3e8479f4ab385fbfc62',
};
const RECOGNISER = {
  repository: 'PP-OCRv6_small_rec_onnx',
  revision: 'b8f84f0b80c529de40b4fbb3544b84fa7233a513',
};

const FILES = {
  detector: {
    ...DETECTOR,
    name: 'inference.onnx',
    bytes: 9_880_512,
    sha256: 'd73e0058b7a8086bbd57f3d10b8bcd4ff95363f67e06e2762b5e814fe9c9410e',
  },
  recogniser: {
    ...RECOGNISER,
    name: 'inference.onnx',
    bytes: 21_159_378,
    sha256: '5435fd747c9e0efe15a96d0b378d5bd157e9492ed8fd80edf08f30d02fa24634',
  },
  alphabet: {
    ...RECOGNISER,
    name: 'inference.yml',
    bytes: 150_579,
    sha256: 'ab078671bb49f06228eadccd34f1bb501e157f7a047095ffb943ba81512c77d1',
  },
};

/** The folder holds one folder for each of the hub's two repositories, under the repository's name. */
export function modelPath(folder: string, part: keyof typeof FILES): string {
  return join(folder, FILES[part].repository, FILES[part].name);
}

export function pinnedModelFiles(hub: string, folder: string): PinnedFile[] {
  return Object.entries(FILES).map(([part, { repository, revision, name, bytes, sha256 }]) => ({
    url: `${hub}/PaddlePaddle/${repository}/resolve/${revision}/${name}`,
    path: modelPath(folder, part as keyof typeof FILES),
    bytes,
    sha256,
  }));
}
