import type { NextPiece } from '../network';

export function likeliestOf(logits: Float32Array, count: number): NextPiece[] {
  const ids = highest(logits, count);
  const total = logSumExp(logits, logits[ids[0]]);
  return ids.map((id) => ({ id, logProbability: logits[id] - total }));
}

/** The indices of the `count` highest values, highest first. */
function highest(values: Float32Array, count: number): number[] {
  let top: number[] = [];
  let bar = -Infinity;
  for (let index = 0; index < values.length; index++) {
    if (values[index] <= bar) continue;
    top = [...top, index].sort((a, b) => values[b] - values[a]).slice(0, count);
    if (top.length === count) bar = values[top[count - 1]];
  }
  return top;
}

function logSumExp(values: Float32Array, largest: number): number {
  // Below this a piece is 160,000 times less likely than the best, and most are: skipping them saves their exp().
  const negligible = largest - 12;
  let sum = 0;
  for (let index = 0; index < values.length; index++) {
    if (values[index] > negligible) sum += Math.exp(values[index] - largest);
  }
  return largest + Math.log(sum);
}
