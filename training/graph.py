"""Builds an ONNX graph from stored weights, out of ONNX Runtime's fused operators."""

from pathlib import Path
from typing import Any

import numpy as np
import onnx
from onnx import TensorProto, ValueInfoProto, helper, numpy_helper

FUSED = {"DynamicQuantizeMatMul", "MultiHeadAttention", "Gelu"}
EPSILON = 1e-5


class Graph:
    """Each weight keeps its name and shape, so that `restore.py` can read it back. The runtime joins and turns them once, on loading."""

    def __init__(self, stored: dict[str, np.ndarray]) -> None:
        self.stored = stored
        self.nodes: list[onnx.NodeProto] = []
        self.constants: dict[str, np.ndarray] = {}

    def weight(self, name: str) -> str:
        self.constants[name] = self.stored[name]
        return name

    def constant(self, value: Any, kind: type = np.int64) -> str:
        name = f"#{len(self.constants)}"
        self.constants[name] = np.array(value, kind)
        return name

    def several(self, operator: str, inputs: list[str], outputs: int | list[str], **attributes: Any) -> list[str]:
        names = [f"{operator}:{len(self.nodes)}:{n}" for n in range(outputs)] if isinstance(outputs, int) else outputs
        self.nodes.append(
            helper.make_node(operator, inputs, names, domain="com.microsoft" if operator in FUSED else "", **attributes)
        )
        return names

    def apply(self, operator: str, *inputs: str, **attributes: Any) -> str:
        return self.several(operator, list(inputs), 1, **attributes)[0]

    def embed(self, table: str, ids: str) -> str:
        rows = self.apply("Cast", self.apply("Gather", self.weight(f"{table}.weight"), ids), to=TensorProto.FLOAT)
        scales = self.apply("Gather", self.weight(f"{table}.weight.scale"), ids)
        return self.apply("Mul", rows, scales)

    def leading_rows(self, table: str) -> str:
        """One row for each source piece."""
        return self.apply("Slice", table, self.constant([0]), self.apply("Shape", "ids", start=1))

    def product(self, x: str, matrix: str, scales: str, bias: str) -> str:
        matrix, scales = self.apply("Transpose", matrix), self.apply("Squeeze", scales)
        return self.apply("DynamicQuantizeMatMul", x, matrix, scales, "", bias)

    def linear(self, x: str, *layers: str) -> str:
        """Several layers make one product, with their outputs side by side."""

        def joined(part: str) -> str:
            weights = [self.weight(f"{layer}.{part}") for layer in layers]
            return self.apply("Concat", *weights, axis=0) if len(weights) > 1 else weights[0]

        return self.product(x, *map(joined, ("weight", "weight.scale", "bias")))

    def small_linear(self, x: str, layer: str) -> str:
        """For a layer too small to be stored in 8 bits."""
        return self.apply("Gemm", x, self.weight(f"{layer}.weight"), self.weight(f"{layer}.bias"), transB=1)

    def output(self, name: str, value: str, kind: int, *shape: int | str) -> ValueInfoProto:
        self.several("Identity", [value], [name])
        return helper.make_tensor_value_info(name, kind, shape)

    def query_key_value(self, x: str, attention: str) -> list[str]:
        return self.several(
            "Split",
            [self.linear(x, *(f"{attention}.{part}" for part in ("query", "key", "value")))],
            3,
            axis=2,
            num_outputs=3,
        )

    def feed_forward(self, x: str, name: str) -> str:
        return self.linear(self.apply("Gelu", self.linear(x, f"{name}.up")), f"{name}.down")

    def add_and_norm(self, x: str, change: str, norm: str) -> tuple[str, str]:
        """Gives the sum, then the sum normalised. An `Add` would be fused into an operator that takes four times as long."""
        total, gain, bias = self.apply("Sum", x, change), self.weight(f"{norm}.weight"), self.weight(f"{norm}.bias")
        return total, self.apply("LayerNormalization", total, gain, bias, epsilon=EPSILON)

    def save(self, path: Path, inputs: list[ValueInfoProto], outputs: list[ValueInfoProto]) -> None:
        graph = helper.make_graph(
            self.nodes,
            path.stem,
            inputs,
            outputs,
            [numpy_helper.from_array(value, name) for name, value in self.constants.items()],
        )
        onnx.save(
            helper.make_model(
                graph,
                ir_version=9,
                opset_imports=[helper.make_opsetid("", 18), helper.make_opsetid("com.microsoft", 1)],
            ),
            path,
        )
