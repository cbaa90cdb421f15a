import { join } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';

export interface Graphs {
  encoder: InferenceSession;
  decoder: InferenceSession;
}

export async function loadGraphs(folder: string): Promise<Graphs> {
  // Shapes change at every run, so remembered memory plans would only pile up.
  const options = { intraOpNumThreads: 1, enableMemPattern: false };
  const [encoder, decoder] = await Promise.all(
    ['encoder.onnx', 'decoder.onnx'].map((file) => InferenceSession.create(join(folder, file), options)),
  );
  return { encoder, decoder };
}

/** Rows of translations that are being written together, a piece at a time. */
export class Decoding {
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
    return new Decoding(decoder, parts, state);
  }

  /** Appends one piece to each row, and gives each row's likeliest next piece. */
  async best(ids: number[]): Promise<number[]> {
    return Array.from((await this.step(ids, 'best')).data as BigInt64Array, Number);
  }

  /** Appends one piece to each row, and gives each row's score for every next piece. */
  async logits(ids: number[]): Promise<Float32Array[]> {
    const logits = await this.step(ids, 'logits');
    return ids.map((_, row) => rowOf(logits, row));
  }

  /** Drops, repeats or reorders rows. */
  keep(rows: number[]): void {
    for (const [name, tensor] of Object.entries(this.state)) this.state[name] = takeRows(tensor, rows);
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

function rowOf(tensor: Tensor, row: number): Float32Array {
  const size = tensor.size / tensor.dims[0];
  return (tensor.data as Float32Array).subarray(row * size, (row + 1) * size);
}

function takeRows(tensor: Tensor, rows: number[]): Tensor {
  const size = tensor.size / tensor.dims[0];
  const data = new (tensor.type === 'int32' ? Int32Array : Float32Array)(rows.length * size);
  rows.forEach((row, index) => data.set(rowOf(tensor, row), index * size));
  return new Tensor(tensor.type, data, [rows.length, ...tensor.dims.slice(1)]);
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
