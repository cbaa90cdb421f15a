import fc from 'fast-check';
import { Tensor } from 'onnxruntime-node';
import { expect, test } from 'vitest';
import { beamSearch } from '../../src/engines/translation/beam-search';
import { CLOSE_CALLS, WIDE } from '../../src/engines/translation/search';
import { keepRows } from '../../src/engines/translation/tensor-rows';

/** Its chances hang on the source and on all that a row has written, so a row that is mixed up shows. */
const network = {
  start: 9,
  end: 0,
  async begin(sources) {
    let states = sources.map(({ ids }) => ids[0]);
    return {
      async likeliest(ids, count) {
        states = states.map((state, row) => (state * 31 + ids[row]) % 1009);
        return states.map((state) =>
          Array.from({ length: 6 }, (_, id) => ({
            id,
            logProbability: -((state * (id + 3) ** 3) % 97) - id / 7,
          }))
            .sort((a, b) => b.logProbability - a.logProbability)
            .slice(0, count),
        );
      },
      keep: (rows) => (states = rows.map((row) => states[row])),
    };
  },
};

test('a search finds in a batch what it finds alone', async () => {
  const search = fc.record({
    source: fc.record({ ids: fc.tuple(fc.nat(999)) }),
    breadth: fc.constantFrom(WIDE, CLOSE_CALLS, { width: 3, margin: 20 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(search), async (searches) => {
      const together = await beamSearch(network, searches, () => false);
      const alone = await Promise.all(searches.map((each) => beamSearch(network, [each], () => false)));
      const written = (results) => results.map((found) => found.map(({ ids, finished }) => [ids, finished]));
      expect(written(together)).toEqual(written(alone.flat()));
      searches.forEach(({ breadth }, index) => {
        expect(together[index].length).toBeGreaterThanOrEqual(breadth === WIDE ? WIDE.width : 1);
        expect(together[index].length).toBeLessThanOrEqual(breadth.width);
      });
    }),
    { seed: 1 },
  );
});

test.each([
  [0.45, [2]],
  [0.2, [1, 3]],
])('a first piece with a chance of %d beside one of 0.5 leads to %j', async (chance, ids) => {
  // Piece 1 leads to a poor choice, and piece 2 to a sure end.
  const after = { 9: { 1: 0.5, 2: chance }, 1: { 3: 0.3 }, 2: { 0: 1 }, 3: { 0: 1 } };
  const likeliest = async (last) =>
    last.map((id) =>
      Object.entries(after[id]).map(([next, p]) => ({ id: Number(next), logProbability: Math.log(p) })),
    );
  const scripted = { ...network, begin: async () => ({ likeliest, keep() {} }) };
  const [[best]] = await beamSearch(scripted, [{ source: { ids: [1] }, breadth: CLOSE_CALLS }], () => false);
  expect(best.ids).toEqual(ids);
});

test('rows can be dropped, repeated and reordered, again and again', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.nat(), { minLength: 1, maxLength: 8 })), (picks) => {
      const tensors = { some: new Tensor('int32', [0, 0, 1, 1, 2, 2, 3, 3], [4, 2]) };
      let held = [0, 1, 2, 3];
      for (const pick of picks) {
        const rows = pick.map((row) => row % held.length);
        keepRows(tensors, rows);
        held = rows.map((row) => held[row]);
        expect([...tensors.some.data]).toEqual(held.flatMap((row) => [row, row]));
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
