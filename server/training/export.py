"""Exports a checkpoint's scene or wall network to the ONNX file that the server runs."""

import argparse
from pathlib import Path

import onnx
import torch
from torch import Tensor

from pleatwise.imaging.paint.tensors import OUTPUT_STRIDE
from pleatwise.imaging.scene.tensors import INPUT_MULTIPLE
from training.wall_network import WallNetwork


class ExportedWallNetwork(WallNetwork):
    """Also returns the scene's channels, from which the server takes the ceiling."""

    def forward(self, image: Tensor, colors: Tensor) -> tuple[Tensor, Tensor]:  # type: ignore[override]
        features = self.extract_features(image)
        return self.predict_finishes(features, colors)[1], self.head(features)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=["scene", "wall"])
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("output", type=Path)
    arguments = parser.parse_args()
    network, cell_sizes, output_names = WallNetwork(), {"image": INPUT_MULTIPLE}, ["channels"]
    if arguments.network == "wall":
        network, output_names = ExportedWallNetwork(), ["finishes", "channels"]
        cell_sizes["colors"] = INPUT_MULTIPLE // OUTPUT_STRIDE
    network.load_state_dict(torch.load(arguments.checkpoint))
    rows, columns = torch.export.Dim("rows"), torch.export.Dim("columns")
    program = torch.onnx.export(
        network.eval(),
        tuple(torch.zeros(1, 3, 6 * size, 8 * size) for size in cell_sizes.values()),
        input_names=list(cell_sizes),
        output_names=output_names,
        dynamic_shapes=tuple({2: size * rows, 3: size * columns} for size in cell_sizes.values()),
        opset_version=18,
        verbose=False,
    )
    model = program.model_proto
    for node in model.graph.node:  # Node metadata holds stack traces with local paths.
        del node.metadata_props[:]
    onnx.save(model, arguments.output)


if __name__ == "__main__":
    main()
