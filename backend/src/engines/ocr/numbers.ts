export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: number[]): number {
  return sum(values) / (values.length || 1);
}

/** The value that `share` of the others lie below. */
export function quantile(values: ArrayLike<number>, share: number): number {
  return Float64Array.from(values).sort()[Math.round(share * (values.length - 1))];
}

export function median(values: ArrayLike<number>): number {
  return quantile(values, 0.5);
}

/** How many times the larger holds the smaller. */
export function ratio(a: number, b: number): number {
  return a > b ? a / b : b / a;
}

export function minBy<Item>(items: Item[], cost: (item: Item) => number): Item | undefined {
  let best: Item | undefined;
  let lowest = Infinity;
  for (const item of items) {
    const value = cost(item);
    if (value < lowest) [best, lowest] = [item, value];
  }
  return best;
}

/** A smooth curve through noisy [x, y] samples: at each x, the straight line that fits those within about `reach`. */
export function trend(samples: [number, number][], reach: number): (x: number) => number {
  return (at) => {
    let [total, sx, sy, sxx, sxy] = [0, 0, 0, 0, 0];
    for (const [position, y] of samples) {
      const x = (position - at) / reach;
      const weight = Math.exp((-x * x) / 2) + 1e-3;
      total += weight;
      sx += weight * x;
      sy += weight * y;
      sxx += weight * x * x;
      sxy += weight * x * y;
    }
    // The constant keeps the line level where the samples are too few or too close to show a slope.
    const slope = (sxy - (sx * sy) / total) / (sxx - (sx * sx) / total + 0.2);
    return (sy - slope * sx) / total;
  };
}
