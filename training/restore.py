"""Reads the exact weights back from exported graphs, for training to go on from: restore.py FOLDER WEIGHTS."""

import sys
from pathlib import Path

import numpy as np
import onnx
from safetensors.numpy import save_file

from graph import ZERO_POINT


def main(folder: Path, weights: Path) -> None:
    stored = {}
    for tensor in (
        tensor for name in ("encoder", "decoder") for tensor in onnx.load(folder / f"{name}.onnx").graph.initializer
    ):
        if not tensor.name.startswith("#"):
            value = onnx.numpy_helper.to_array(tensor)
            stored[tensor.name] = (
                (value.astype(np.int16) - ZERO_POINT).astype(np.int8) if value.dtype == np.uint8 else value
            )
    save_file(stored, weights)


if __name__ == "__main__":
    main(*map(Path, sys.argv[1:]))
