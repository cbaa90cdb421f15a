import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MessageChannel } from 'node:worker_threads';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { SESSION_OPTIONS, type Decoding, type Network } from '../network';
import { keepRows, rowOf } from '../tensor-rows';
import { likeliestOf } from './logits';
import { FILE_NAMES, OPUS_IDS } from './model-files';
import { withEightBitOutput } from './output-layer';

/** An arena would hold on to the memory of the largest batch. Warnings are of unused constants. */
const OPTIONS = { ...SESSION_OPTIONS, enableCpuMemArena: false, logSeverityLevel: 3 } as const;
const PAST = 'past_key_values';

/** One direction of OPUS-MT, as Hugging Face's Optimum exports a Marian model. */
export async function loadOpusNetwork(folder: string): Promise<Network> {
  const decoder = await loadDecoder(join(folder, FILE_NAMES.decoder));
  const encoder = await InferenceSession.create(join(folder, FILE_NAMES.encoder), OPTIONS);
  return {
    start: OPUS_IDS.pad,
    end: OPUS_IDS.end,
    async begin(sources) {
      const rows = sources.map(({ ids }) => ids);
      const mask = padded(
        rows.map((ids) => ids.map(() => 1)),
        0,
      );
      const encoded = await encoder.run({ input_ids: padded(rows, OPUS_IDS.pad), attention_mask: mask });
      return startDecoding(decoder, {
        encoder_hidden_states: encoded.last_hidden_state,
        encoder_attention_mask: mask,
        ...emptyCaches(decoder, sources.length),
      });
    },
  };
}

async function loadDecoder(path: string): Promise<InferenceSession> {
  const published = await readFile(path);
  const edited = withEightBitOutput(published);
  release(published);
  const decoder = await InferenceSession.create(edited, OPTIONS);
  release(edited);
  return decoder;
}

/** Frees bytes now, by handing them to no one. An idle worker would never collect them. */
function release({ buffer }: Uint8Array): void {
  const { port1, port2 } = new MessageChannel();
  port2.close();
  port1.postMessage(undefined, [buffer as ArrayBuffer]);
}

function startDecoding(decoder: InferenceSession, state: Record<string, Tensor>): Decoding {
  const caches = decoder.outputNames.filter((name) => name.startsWith('present'));
  let cached = false;

  async function logits(ids: number[]): Promise<Float32Array[]> {
    // The first step fills the caches of the source, and later steps put out empty ones in their place.
    const renewed = caches.filter((name) => !cached || name.includes('.decoder.'));
    const inputs = {
      ...state,
      input_ids: new Tensor('int64', ids, [ids.length, 1]),
      use_cache_branch: new Tensor('bool', [cached]),
    };
    const outputs = await decoder.run(inputs, ['logits', ...renewed]);
    for (const name of renewed) state[name.replace('present', PAST)] = outputs[name];
    cached = true;
    return ids.map((_, row) => {
      const scores = rowOf(outputs.logits, row);
      scores[OPUS_IDS.pad] = scores[OPUS_IDS.unknown] = -Infinity;
      return scores;
    });
  }

  return {
    likeliest: async (ids, count) => (await logits(ids)).map((scores) => likeliestOf(scores, count)),
    keep: (rows) => keepRows(state, rows),
  };
}

function padded(rows: number[][], filler: number): Tensor {
  const length = Math.max(...rows.map((row) => row.length));
  const values = rows.flatMap((row) => Array.from({ length }, (_, index) => row[index] ?? filler));
  return new Tensor('int64', values, [rows.length, length]);
}

function emptyCaches({ inputMetadata }: InferenceSession, rows: number): Record<string, Tensor> {
  const caches: Record<string, Tensor> = {};
  for (const input of inputMetadata) {
    if (!input.isTensor || !input.name.startsWith(PAST)) continue;
    const [, heads, , width] = input.shape.map(Number);
    caches[input.name] = new Tensor('float32', [], [rows, heads, 0, width]);
  }
  return caches;
}
