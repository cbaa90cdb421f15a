import { boundsAround, centreOf, heightOf } from '../../engines/ocr/geometry';
import { median, minBy, sum } from '../../engines/ocr/numbers';
import type { PlacedLine } from './flatten';
import { isAmount } from './wording';

/** In font sizes, from a dish to its price. */
const SHIFTS = Array.from({ length: 17 }, (_, i) => 0.15 * (i - 8));

/**
 * Short dishes show the rows' slope too roughly to carry it across to the prices, which can then fall beside the
 * wrong dish. This finds the least further tilt, at the top and at the bottom, that lines them all up.
 */
export function alignAmounts(lines: PlacedLine[]): PlacedLine[] {
  const labels = lines.filter(({ text }) => !isAmount(text));
  const pairings = lines
    .filter(({ text }) => isAmount(text))
    .map((amount) => {
      const near = labels.filter(
        (label) => label.right < amount.left && Math.abs(label.top - amount.top) < 2 * amount.size,
      );
      const columnStart = Math.max(...near.map(({ left }) => left));
      return { amount, near: near.filter(({ right }) => right > columnStart) };
    })
    .filter(({ near }) => near.length > 0);
  if (pairings.length < 3) return lines;

  const size = median(pairings.map(({ amount }) => amount.size));
  const span = median(pairings.map(({ amount, near }) => centreOf(amount)[0] - centreOf(near[0])[0]));
  const area = boundsAround(pairings.map(({ amount }) => amount));
  const shiftOf = (line: PlacedLine, [atTop, atBottom]: number[]): number => {
    const [x, y] = centreOf(line);
    return (size * (atTop + ((atBottom - atTop) * (y - area.top)) / heightOf(area)) * (x - area.left)) / span;
  };
  const middleOf = (line: PlacedLine, tilt: number[]): number => centreOf(line)[1] + shiftOf(line, tilt);
  const misfit = (tilt: number[]): number => {
    const misses = pairings.map(({ amount, near }) =>
      Math.min(0.4, ...near.map((label) => Math.abs(middleOf(label, tilt) - middleOf(amount, tilt)) / size)),
    );
    return sum(misses) / misses.length + 0.05 * (Math.abs(tilt[0]) + Math.abs(tilt[1]));
  };

  const tilt = minBy(
    SHIFTS.flatMap((atTop) => SHIFTS.map((atBottom) => [atTop, atBottom])),
    misfit,
  ) ?? [0, 0];
  return lines.map((line) => ({
    ...line,
    top: line.top + shiftOf(line, tilt),
    bottom: line.bottom + shiftOf(line, tilt),
  }));
}
