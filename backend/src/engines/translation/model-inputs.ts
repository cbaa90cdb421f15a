import { Tensor } from 'onnxruntime-node';
import { CONTROL } from './control-ids';
import { TRAITS, type OfferedSource } from './offers/offers';
import type { Progress } from './offers/progress';
import { rowOf, spread } from './tensor-rows';

/** The room for keys and values grows by this many steps at a time. */
const PAST_GROWTH = 8;

export function encoderInputs({
  ids,
  offers: { first, last, ends, traits },
}: OfferedSource): Record<string, Tensor> {
  return {
    ids: new Tensor('int32', ids, [1, ids.length]),
    first: new Tensor(first),
    last: new Tensor(last),
    ends: new Tensor(ends, [first.length, 2]),
    traits: new Tensor(traits, [first.length, TRAITS.length]),
  };
}

const sizeOf = (dims: number[]): number => dims.reduce((size, length) => size * length);

export function zeros(dims: number[]): Tensor {
  return new Tensor(new Float32Array(sizeOf(dims)), dims);
}

export function filled(value: number, dims: number[]): Tensor {
  return new Tensor(new Int32Array(sizeOf(dims)).fill(value), dims);
}

export function stackRare(rows: Progress[]): Tensor {
  const rare = filled(CONTROL.pad, [
    rows.length,
    Math.max(1, ...rows.map(({ columns }) => columns.rare.length)),
  ]);
  rows.forEach(({ columns }, row) => rowOf(rare, row).set(columns.rare));
  return rare;
}

export function stackKeys(keys: Tensor[]): Tensor {
  const stacked = zeros([keys.length, Math.max(...keys.map(({ dims }) => dims[0])), keys[0].dims[1]]);
  keys.forEach(({ data }, row) => rowOf(stacked, row).set(data as Float32Array));
  return stacked;
}

/** Joins one part of each sentence's [part, head, piece, width] into [sentence, head, piece, width]. */
export function stackMemories(memories: Tensor[], part: number): Tensor {
  const [, heads, , width] = memories[0].dims;
  const longest = Math.max(...memories.map(({ dims }) => dims[2]));
  const stacked = zeros([memories.length, heads, longest, width]);
  memories.forEach((memory, row) =>
    spread(rowOf(memory, part), memory.dims[2] * width, rowOf(stacked, row), longest * width),
  );
  return stacked;
}

export function withMoreRoom({ data, dims: [rows, heads, room, width] }: Tensor): Tensor {
  const grown = zeros([rows, heads, room + PAST_GROWTH, width]);
  spread(data as Float32Array, room * width, grown.data as Float32Array, (room + PAST_GROWTH) * width);
  return grown;
}
