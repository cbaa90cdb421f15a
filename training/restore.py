"""Reads the exact weights back from exported graphs, for training to go on from: restore.py FOLDER WEIGHTS."""

import sys
from pathlib import Path

import onnx
from safetensors.numpy import save_file


def main(folder: Path, weights: Path) -> None:
    tensors = (each for name in ("encoder", "decoder") for each in onnx.load(folder / f"{name}.onnx").graph.initializer)
    save_file({t.name: onnx.numpy_helper.to_array(t) for t in tensors if not t.name.startswith("#")}, weights)


if __name__ == "__main__":
    main(*map(Path, sys.argv[1:]))
