"""Exports a checkpoint to the ONNX file that the server runs."""

import argparse
from pathlib import Path

import onnx
import torch

from pleatwise.imaging.scene.tensors import INPUT_MULTIPLE
from training.network import SceneNetwork


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("output", type=Path)
    arguments = parser.parse_args()
    network = SceneNetwork().eval()
    network.load_state_dict(torch.load(arguments.checkpoint))
    rows, columns = (INPUT_MULTIPLE * torch.export.Dim(name) for name in ("rows", "columns"))
    program = torch.onnx.export(
        network,
        (torch.zeros(1, 3, 6 * INPUT_MULTIPLE, 8 * INPUT_MULTIPLE),),
        input_names=["image"],
        output_names=["channels"],
        dynamic_shapes=({2: rows, 3: columns},),
        opset_version=18,
        verbose=False,
    )
    model = program.model_proto
    for node in model.graph.node:  # Node metadata holds stack traces with local paths.
        del node.metadata_props[:]
    onnx.save(model, arguments.output)


if __name__ == "__main__":
    main()
