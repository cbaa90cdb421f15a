import { join } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { CONTROL } from './control-ids';
import {
  encoderInputs,
  filled,
  stackKeys,
  stackMemories,
  stackRare,
  withMoreRoom,
  zeros,
} from './model-inputs';
import { SESSION_OPTIONS, type Decoding, type Network, type NextPiece } from './network';
import type { OfferedSource } from './offers/offers';
import { COVERED, Progress } from './offers/progress';
import { keepRows, rowOf, spread } from './tensor-rows';

const UNSEEN = -1e4;

interface Graphs {
  encoder: InferenceSession;
  decoder: InferenceSession;
}

/** Lorito's own model. training/export.py defines its graphs. */
export async function loadModelNetwork(folder: string): Promise<Network<OfferedSource>> {
  const [encoder, decoder] = await Promise.all(
    ['encoder.onnx', 'decoder.onnx'].map((file) =>
      InferenceSession.create(join(folder, file), SESSION_OPTIONS),
    ),
  );
  return {
    start: CONTROL.start,
    end: CONTROL.end,
    begin: (sources) => ModelDecoding.begin({ encoder, decoder }, sources),
  };
}

class ModelDecoding implements Decoding {
  private position = 0;

  private constructor(
    private readonly decoder: InferenceSession,
    /** "key_0", "value_0" and so on, one pair for each decoder layer. */
    private readonly parts: string[],
    /** The decoder's inputs that last from step to step. Each has one row for each translation. */
    private readonly encoded: Record<string, Tensor>,
    private readonly past: Record<string, Tensor>,
    private rows: Progress[],
  ) {}

  static async begin({ encoder, decoder }: Graphs, sources: OfferedSource[]): Promise<Decoding> {
    const outputs: Record<string, Tensor>[] = [];
    for (const source of sources) outputs.push(await encoder.run(encoderInputs(source)));

    const rows = sources.map(Progress.of);
    const memories = outputs.map(({ memory }) => memory);
    const parts = decoder.inputNames.flatMap((name) => name.match(/(?<=^memory_).+/) ?? []);
    const past: Record<string, Tensor> = {};
    const encoded: Record<string, Tensor> = {
      keys: stackKeys(outputs.map(({ keys }) => keys)),
      rare: stackRare(rows),
    };
    const [, heads, , width] = memories[0].dims;
    parts.forEach((part, index) => {
      encoded[`memory_${part}`] = stackMemories(memories, index);
      past[`past_${part}`] = zeros([sources.length, heads, 0, width]);
    });
    return new ModelDecoding(decoder, parts, encoded, past, rows);
  }

  async likeliest(ids: number[], count: number): Promise<NextPiece[][]> {
    const room = this.past.past_key_0.dims[2];
    const outputs = await this.decoder.run({
      ...this.encoded,
      ...this.past,
      ...this.standingAfter(ids),
      ids: new Tensor('int32', ids, [ids.length, 1]),
      position: new Tensor('int32', [this.position]),
      past_bias: new Tensor(new Float32Array(room + 1).fill(UNSEEN, this.position, room), [
        1,
        1,
        1,
        room + 1,
      ]),
      count: new Tensor('int64', [count]),
    });
    this.remember(outputs.latest.data as Float32Array);
    return this.rows.map(({ columns }, row) =>
      Array.from(rowOf(outputs.chances, row), (chance, rank) => ({
        id: columns.pieceAt(Number(outputs.columns.data[row * count + rank])),
        logProbability: Math.log(chance),
      })),
    );
  }

  keep(rows: number[]): void {
    // A row that had the same source already holds what it needs.
    const holds = (row: number, index: number): boolean =>
      this.rows[index]?.columns === this.rows[row].columns;
    keepRows(
      this.encoded,
      rows.map((row, index) => (holds(row, index) ? index : row)),
    );
    keepRows(this.past, rows);
    this.rows = rows.map((row, index) =>
      rows.indexOf(row) < index ? this.rows[row].copy() : this.rows[row],
    );
  }

  /** Adds this step's [part, row, head, width] to each part's [row, head, step, width]. */
  private remember(latest: Float32Array): void {
    const size = latest.length / this.parts.length;
    this.parts.forEach((part, index) => {
      const name = `past_${part}`;
      if (this.past[name].dims[2] === this.position) this.past[name] = withMoreRoom(this.past[name]);
      const [, , room, width] = this.past[name].dims;
      const place = (this.past[name].data as Float32Array).subarray(this.position * width);
      spread(latest.subarray(index * size, (index + 1) * size), width, place, room * width);
    });
    this.position++;
  }

  private standingAfter(ids: number[]): Record<string, Tensor> {
    const [rows, offers] = this.encoded.keys.dims;
    const coverage = filled(COVERED.padding, [rows, 1, this.encoded.memory_key_0.dims[2]]);
    const stages = filled(0, [rows, 1, offers]);
    const offered = filled(CONTROL.pad, [rows, offers]);
    this.rows.forEach((progress, row) =>
      progress.after(ids[row], {
        coverage: rowOf(coverage, row),
        stages: rowOf(stages, row),
        offered: rowOf(offered, row),
      }),
    );
    return { coverage, stages, offered };
  }
}
