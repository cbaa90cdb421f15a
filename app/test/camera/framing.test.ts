import fc from 'fast-check';
import { dragEdges, planEdit, slideArea, turnClockwise, turnedSize, WHOLE_PHOTO } from '@/domain/framing';
import { placeBox, splitPrice } from '@/domain/photoText';
import { paintedSize } from '@/domain/textSize';

test('after any drags and turns, the crop lies inside the photo and what is sent fits the limit', () => {
  const share = fc.double({ min: -2, max: 2, noNaN: true });
  const move = fc.tuple(
    fc.constantFrom('turn', 'slide', 'drag'),
    fc.subarray(['left', 'top']),
    fc.boolean(),
    share,
    share,
  );
  const length = fc.integer({ min: 1, max: 9000 });
  fc.assert(
    fc.property(length, length, fc.array(move), (width, height, moves) => {
      const framing = moves.reduce((now, [kind, near, far, across, down]) => {
        if (kind === 'turn') return turnClockwise(now);
        const edges = far ? ['right', 'bottom'] : near;
        return {
          ...now,
          area:
            kind === 'slide' ? slideArea(now.area, across, down) : dragEdges(now.area, edges, across, down),
        };
      }, WHOLE_PHOTO);
      const { crop, size } = planEdit({ width, height }, framing, 2000);
      const turned = turnedSize({ width, height }, framing.turns);

      expect(Math.min(crop.originX, crop.originY)).toBeGreaterThanOrEqual(0);
      expect(crop.originX + crop.width).toBeLessThanOrEqual(turned.width);
      expect(crop.originY + crop.height).toBeLessThanOrEqual(turned.height);
      expect(Math.min(size.width, size.height)).toBeGreaterThanOrEqual(1);
      expect(Math.max(size.width, size.height)).toBeLessThanOrEqual(2000);
    }),
    { seed: 1 },
  );
});

test('a small crop of a large photo keeps every pixel, and turns with the photo', () => {
  const topLeft = { turns: 0, area: { left: 0, top: 0, right: 0.25, bottom: 0.1 } };
  expect(planEdit({ width: 4000, height: 3000 }, turnClockwise(topLeft), 2000)).toEqual({
    degrees: 90,
    crop: { originX: 2700, originY: 0, width: 300, height: 1000 },
    size: { width: 300, height: 1000 },
  });
});

test('text that runs down the photo is painted down the photo', () => {
  const downwards = [
    [60, 0],
    [60, 200],
    [20, 200],
    [20, 0],
  ];
  expect(placeBox(downwards, 0.5)).toEqual({
    width: 100,
    height: 20,
    left: -30,
    top: 40,
    radians: Math.PI / 2,
  });
});

test.each([
  ['Garlic shrimp 11,00 €', { words: 'Garlic shrimp', price: '11,00 €' }],
  ['2 tacos $85', { words: '2 tacos', price: '$85' }],
  ['Gate 12', { words: 'Gate 12' }],
])('finds the closing price of %s', (text, parts) => expect(splitPrice(text)).toEqual(parts));

test('a longer translation is painted smaller, and never at no size', () => {
  const box = { width: 200, height: 23 };
  expect(paintedSize('Exit', box, 23).fontSize).toBeCloseTo(20);
  expect(paintedSize('Emergency exit only, an alarm will sound', box, 23).fontSize).toBeLessThan(11);
  expect(paintedSize('', { width: 0, height: 0 }, 0).fontSize).toBe(1);
});
