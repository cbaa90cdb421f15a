import { Tensor } from 'onnxruntime-node';

export function rowOf<Row extends Float32Array | Int32Array = Float32Array>(
  tensor: Tensor,
  row: number,
): Row {
  const size = tensor.size / tensor.dims[0];
  return (tensor.data as Row).subarray(row * size, (row + 1) * size) as Row;
}

/** Replaces each tensor, of whatever type of number, with these rows of it. Each must have its buffer to itself. */
export function keepRows(tensors: Record<string, Tensor>, rows: number[]): void {
  for (const [name, tensor] of Object.entries(tensors)) {
    const size = tensor.size / tensor.dims[0];
    const old = tensor.data as Float32Array;
    // New memory is slow to touch, so the old is used where it is enough, and the new has room to grow.
    const Numbers = old.constructor as Float32ArrayConstructor;
    const bytes = rows.length * size * old.BYTES_PER_ELEMENT;
    const inPlace = bytes <= old.buffer.byteLength;
    const data = new Numbers(
      inPlace ? (old.buffer as ArrayBuffer) : new ArrayBuffer(2 * bytes),
      0,
      rows.length * size,
    );
    const isOverwritten = (row: number, index: number): boolean =>
      inPlace && row < index && rows[row] !== row;
    rows
      .map((row, index) => (isOverwritten(row, index) ? rowOf(tensor, row).slice() : rowOf(tensor, row)))
      .forEach((values, index) => {
        if (!inPlace || rows[index] !== index) data.set(values, index * size);
      });
    tensors[name] = new Tensor(tensor.type, data, [rows.length, ...tensor.dims.slice(1)]);
  }
}

/** Cuts `values` into runs of `length`, and writes them `stride` apart. */
export function spread(values: Float32Array, length: number, into: Float32Array, stride: number): void {
  for (let run = 0; run * length < values.length; run++)
    into.set(values.subarray(run * length, (run + 1) * length), run * stride);
}
