import protobuf from 'protobufjs';

interface Graph {
  nodes: GraphNode[];
}

interface GraphNode {
  inputs: string[];
  outputs: string[];
  operator: string;
  domain: string;
  attributes: { graph?: Graph }[];
}

/** As much of onnx.proto as is edited here. */
const ONNX_MODEL = protobuf
  .parse(
    `syntax = "proto3";
    message Model { Graph graph = 7; }
    message Graph { repeated Node nodes = 1; }
    message Attribute { Graph graph = 6; }
    message Node {
      repeated string inputs = 1; repeated string outputs = 2; string operator = 4;
      repeated Attribute attributes = 5; string domain = 7;
    }`,
  )
  .root.lookupType('Model');

/**
 * The published decoder turns its 33 million output weights back into floats for every piece that it writes,
 * which takes most of its time and much of its memory. This has it multiply in 8 bits, like its other layers.
 */
export function withEightBitOutput(onnx: Uint8Array): Uint8Array {
  const reader = protobuf.Reader.create(onnx);
  reader.discardUnknown = false;
  const model = ONNX_MODEL.decode(reader) as protobuf.Message & { graph: Graph };
  fuseDequantising(model.graph);
  const writer = protobuf.Writer.create();
  // Left to grow, the buffer would leave copies of the weights behind.
  writer.buf = Buffer.alloc(2 * onnx.length);
  return ONNX_MODEL.encode(model, writer).finish(true);
}

function fuseDequantising(graph: Graph): void {
  for (const node of graph.nodes) {
    for (const { graph: branch } of node.attributes) if (branch) fuseDequantising(branch);
    if (node.operator !== 'DequantizeLinear') continue;
    const [floats] = node.outputs;
    const [user, ...otherUsers] = graph.nodes.filter(({ inputs }) => inputs.includes(floats));
    if (user?.operator !== 'MatMul' || user.inputs[1] !== floats || otherUsers.length > 0) continue;
    user.domain = 'com.microsoft';
    user.operator = 'DynamicQuantizeMatMul';
    user.inputs = [user.inputs[0], ...node.inputs];
    graph.nodes = graph.nodes.filter((other) => other !== node);
  }
}
