import { join } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { CONTROL } from './control-ids';
import { SESSION_OPTIONS, type Decoding, type Network } from './network';
import { keepRows, rowOf } from './tensor-rows';

interface Graphs {
  encoder: InferenceSession;
  decoder: InferenceSession;
}

/** Lorito's own model, whose graphs training/steps.py defines. */
export async function loadModelNetwork(folder: string): Promise<Network> {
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
    private readonly state: Record<string, Tensor>,
  ) {}

  static async begin({ encoder, decoder }: Graphs, sources: number[][]): Promise<Decoding> {
    const memories: Tensor[] = [];
    for (const ids of sources)
      memories.push((await encoder.run({ ids: new Tensor('int32', ids, [1, ids.length]) })).memory);

    const parts = decoder.inputNames.flatMap((name) => name.match(/(?<=^past_).+/) ?? []);
    const state: Record<string, Tensor> = {
      lengths: new Tensor(
        'int32',
        sources.map((ids) => ids.length),
      ),
    };
    const [, heads, , width] = memories[0].dims;
    parts.forEach((part, index) => {
      state[`memory_${part}`] = stackPadded(memories, index);
      state[`past_${part}`] = new Tensor('float32', [], [sources.length, heads, 0, width]);
    });
    return new ModelDecoding(decoder, parts, state);
  }

  async best(ids: number[]): Promise<number[]> {
    return Array.from((await this.step(ids, 'best')).data as BigInt64Array, Number);
  }

  async logits(ids: number[]): Promise<Float32Array[]> {
    const logits = await this.step(ids, 'logits');
    return ids.map((_, row) => rowOf(logits, row));
  }

  keep(rows: number[]): void {
    keepRows(this.state, rows);
  }

  private async step(ids: number[], wanted: 'best' | 'logits'): Promise<Tensor> {
    const inputs = {
      ...this.state,
      ids: new Tensor('int32', ids, [ids.length, 1]),
      position: new Tensor('int32', [this.position++]),
    };
    const outputs = await this.decoder.run(inputs, [wanted, ...this.parts.map((part) => `present_${part}`)]);
    for (const part of this.parts) this.state[`past_${part}`] = outputs[`present_${part}`];
    return outputs[wanted];
  }
}

/** Joins one part of each sentence's [part, head, piece, width] into [sentence, head, piece, width]. */
function stackPadded(memories: Tensor[], part: number): Tensor {
  const [, heads, , width] = memories[0].dims;
  const longest = Math.max(...memories.map(({ dims }) => dims[2]));
  const data = new Float32Array(memories.length * heads * longest * width);
  memories.forEach((memory, sentence) => {
    const values = rowOf(memory, part);
    const size = values.length / heads;
    for (let head = 0; head < heads; head++) {
      data.set(values.subarray(head * size, (head + 1) * size), (sentence * heads + head) * longest * width);
    }
  });
  return new Tensor('float32', data, [memories.length, heads, longest, width]);
}
