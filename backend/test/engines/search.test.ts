import fc from 'fast-check';
import { Tensor } from 'onnxruntime-node';
import { expect, test } from 'vitest';
import { beamSearch } from '../../src/engines/translation/beam-search';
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
    width: fc.constantFrom(1, 5),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(search), async (searches) => {
      const together = await beamSearch(network, searches, () => false);
      const alone = await Promise.all(searches.map((each) => beamSearch(network, [each], () => false)));
      const written = (results) => results.map((found) => found.map(({ ids, finished }) => [ids, finished]));
      expect(written(together)).toEqual(written(alone.flat()));
      expect(together.map(({ length }) => length)).toEqual(searches.map(({ width }) => width));
    }),
    { seed: 1 },
  );
});

test('rows can be dropped, repeated and reordered', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3), { maxLength: 6 }), (rows) => {
      const tensors = { some: new Tensor('int32', [0, 0, 1, 1, 2, 2, 3, 3], [4, 2]) };
      keepRows(tensors, rows);
      expect([...tensors.some.data]).toEqual(rows.flatMap((row) => [row, row]));
    }),
    { seed: 1, numRuns: 500 },
  );
});
