"""The graphs' form of `offer_layers.py`."""

import numpy as np
from onnx import TensorProto

from graph import Graph
from offer_layers import EAGERNESS, HIGHEST_SCORE, KEY_WIDTH, PIECE_GAIN
from progress import STAGES


def glosses(graph: Graph) -> str:
    apply, constant = graph.apply, graph.constant
    place = graph.leading_rows(constant(np.arange(len(graph.stored["source_positions.weight"]))[:, None], np.int32))
    cover = apply("And", apply("LessOrEqual", "first", place), apply("LessOrEqual", place, "last"))
    liking = apply("Transpose", apply("Exp", graph.small_linear("traits", "glosses.weigh")))
    weights = apply("Mul", apply("Cast", cover, to=TensorProto.FLOAT), liking)
    shares = apply("Div", weights, apply("Add", apply("ReduceSum", weights, constant([1])), constant(1, np.float32)))
    ends = apply("MatMul", shares, apply("Flatten", graph.embed("source_pieces", "ends")))
    ends = apply("Mul", ends, constant(PIECE_GAIN, np.float32))
    return graph.linear(apply("Concat", ends, apply("MatMul", shares, "traits"), axis=1), "glosses.mix")


def offer_keys(graph: Graph, memory: str) -> str:
    apply = graph.apply
    places = apply("Flatten", graph.linear(memory, "offer_keys.places"), axis=2)
    as_first, as_last = graph.several("Split", [places], 2, axis=1, num_outputs=2)
    hidden = apply(
        "Sum",
        apply("Gather", as_first, "first"),
        apply("Gather", as_last, "last"),
        graph.small_linear("traits", "offer_keys.traits"),
    )
    return apply("Concat", "traits", graph.small_linear(apply("Relu", hidden), "offer_keys.out"), axis=1)


def offer_weights(graph: Graph, query: str, own_log_chances: str) -> str:
    apply, constant = graph.apply, graph.constant
    queries = apply("Reshape", query, constant([-1, 2 * len(STAGES), KEY_WIDTH]))
    matches = apply("MatMul", queries, apply("Transpose", "keys", perm=[0, 2, 1]))
    of_stage = apply("Add", apply("Add", "stages", "stages"), constant([[0], [1]], np.int32))
    chosen = apply("Flatten", apply("GatherElements", matches, of_stage, axis=1))
    gain, power = graph.several("Split", [chosen], 2, axis=1, num_outputs=2)
    eagerness = apply("Flatten", apply("Gather", constant(EAGERNESS, np.float32), "stages"))
    score = apply("Sum", gain, eagerness, apply("Mul", apply("Sigmoid", power), own_log_chances))
    return apply("Exp", apply("Min", score, constant(HIGHEST_SCORE, np.float32)))
