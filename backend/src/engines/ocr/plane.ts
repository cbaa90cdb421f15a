import type { Picture } from './reader';

/** One byte a pixel, row by row. */
export interface Plane {
  values: Uint8Array;
  width: number;
  height: number;
}

export function blankPlane(width: number, height: number): Plane {
  return { values: new Uint8Array(width * height), width, height };
}

export function brightnessOf({ pixels, width, height }: Picture): Plane {
  const values = new Uint8Array(width * height);
  for (let i = 0; i < values.length; i++) {
    values[i] = (77 * pixels[3 * i] + 150 * pixels[3 * i + 1] + 29 * pixels[3 * i + 2]) >> 8;
  }
  return { values, width, height };
}

export function inverted({ values, width, height }: Plane): Plane {
  const negative = new Uint8Array(values.length);
  for (let i = 0; i < values.length; i++) negative[i] = 255 - values[i];
  return { values: negative, width, height };
}

export function halved({ values, width, height }: Plane): Plane {
  const half = blankPlane(width >> 1, height >> 1);
  for (let y = 0, at = 0; y < half.height; y++) {
    for (let x = 0, i = 2 * y * width; x < half.width; x++, i += 2) {
      half.values[at++] = (values[i] + values[i + 1] + values[i + width] + values[i + width + 1] + 2) >> 2;
    }
  }
  return half;
}

/** One value for each square of `size` pixels: its brightest. */
export function brightestPerTile({ values, width, height }: Plane, size: number): Plane {
  const tiles = blankPlane(Math.ceil(width / size), Math.ceil(height / size));
  for (let y = 0; y < height; y++) {
    let tile = Math.floor(y / size) * tiles.width;
    for (let x = 0; x < width; tile++) {
      let brightest = tiles.values[tile];
      for (const end = Math.min(width, x + size); x < end; x++)
        brightest = Math.max(brightest, values[y * width + x]);
      tiles.values[tile] = brightest;
    }
  }
  return tiles;
}

/** Spreads bright values along the rows, and swaps rows with columns: done twice, it has spread them both ways. */
function spreadAndTranspose({ values, width, height }: Plane, reach: number): Plane {
  const result = blankPlane(height, width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let brightest = 0;
      const end = Math.min(width, x + reach + 1);
      for (let i = Math.max(0, x - reach); i < end; i++)
        brightest = Math.max(brightest, values[y * width + i]);
      result.values[x * height + y] = brightest;
    }
  }
  return result;
}

export function brightestNearby(plane: Plane, reach: number): Plane {
  return spreadAndTranspose(spreadAndTranspose(plane, reach), reach);
}

export function darkestNearby(plane: Plane, reach: number): Plane {
  return inverted(brightestNearby(inverted(plane), reach));
}

export function widened({ values, width, height }: Plane, factor: number): Plane {
  const wide = blankPlane(Math.floor((width - 1) * factor), height);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < wide.width; x++) {
      const i = y * width + Math.floor(x / factor);
      wide.values[at++] = values[i] + (values[i + 1] - values[i]) * ((x / factor) % 1);
    }
  }
  return wide;
}
