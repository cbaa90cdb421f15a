import { Tensor } from 'onnxruntime-node';

export function rowOf(tensor: Tensor, row: number): Float32Array {
  const size = tensor.size / tensor.dims[0];
  return (tensor.data as Float32Array).subarray(row * size, (row + 1) * size);
}

/** Replaces each tensor, of whatever type of number, with these rows of it. */
export function keepRows(tensors: Record<string, Tensor>, rows: number[]): void {
  for (const [name, tensor] of Object.entries(tensors)) {
    const size = tensor.size / tensor.dims[0];
    const data = new (tensor.data.constructor as Float32ArrayConstructor)(rows.length * size);
    rows.forEach((row, index) => data.set(rowOf(tensor, row), index * size));
    tensors[name] = new Tensor(tensor.type, data, [rows.length, ...tensor.dims.slice(1)]);
  }
}
