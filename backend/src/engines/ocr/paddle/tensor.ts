import { Tensor, type InferenceSession } from 'onnxruntime-node';
import type { Picture } from '../reader';

/** For blue, green and red, the order in which both models take the channels, on a scale of 0 to 1. */
export interface Normalisation {
  mean: number[];
  spread: number[];
}

/** Runs a model on pictures of one size. */
export async function runOnPictures(
  session: InferenceSession,
  pictures: Picture[],
  { mean, spread }: Normalisation,
): Promise<Float32Array> {
  const { width, height } = pictures[0];
  const input = new Float32Array(pictures.length * 3 * height * width);
  pictures.forEach(({ pixels }, item) => {
    for (let channel = 0; channel < 3; channel++) {
      const scale = 1 / (255 * spread[channel]);
      const shift = mean[channel] / spread[channel];
      const start = (item * 3 + channel) * height * width;
      for (let i = 0; i < height * width; i++) input[start + i] = pixels[3 * i + 2 - channel] * scale - shift;
    }
  });
  const outputs = await session.run({
    [session.inputNames[0]]: new Tensor(input, [pictures.length, 3, height, width]),
  });
  return outputs[session.outputNames[0]].data as Float32Array;
}
