"""Rebuilds a checkpoint from an exported model, so that training can continue from it.

The export folds each batch normalization into its convolution. This measures the convolution's
statistics on training batches and sets the normalization so that the outputs stay the same.
"""

import argparse
from pathlib import Path

import onnx
import torch
from onnx import numpy_helper
from torch import Tensor, nn

from training.dataset import BatchSource
from training.real_photos import load_real_photos
from training.sampler import Sampler
from training.wall_network import WallNetwork

FILTER_RMS = 0.08
"""The size of a normalized convolution's weights, which sets its effective learning rate."""
CALIBRATION_BATCH_COUNT = 8


def restore_network(model: onnx.ModelProto, images: Tensor, colors: Tensor) -> WallNetwork:
    """Layers and output channels that `model` lacks keep their random weights."""
    arrays = {
        item.name: torch.tensor(numpy_helper.to_array(item)) for item in model.graph.initializer
    }
    network = WallNetwork()
    network.eval().requires_grad_(False)
    for name, parameter in network.named_parameters():
        if name in arrays:
            parameter[: len(arrays[name])] = arrays[name]
    for name, module in network.named_modules():
        if f"{name}.0.weight_bias" in arrays:
            convolution, normalization, *_ = module.children()
            _unfold_normalization(convolution, normalization, arrays[f"{name}.0.weight_bias"])
    network.predict_finishes(network.extract_features(images), colors)
    return network


def _unfold_normalization(
    convolution: nn.Conv2d, normalization: nn.BatchNorm2d, bias: Tensor
) -> None:
    gain = convolution.weight.square().mean((1, 2, 3)).sqrt() / FILTER_RMS + 1e-12
    convolution.weight /= gain[:, None, None, None]

    def calibrate_normalization(_: nn.Module, inputs: tuple[Tensor]) -> None:
        variance, mean = torch.var_mean(inputs[0], (0, 2, 3))
        normalization.running_mean, normalization.running_var = mean, variance
        normalization.weight.copy_(gain * (variance + normalization.eps).sqrt())
        normalization.bias.copy_(bias + gain * mean)
        hook.remove()

    hook = normalization.register_forward_pre_hook(calibrate_normalization)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model", type=Path)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--views", type=Path, required=True)
    parser.add_argument("--photos", type=Path, required=True)
    arguments = parser.parse_args()
    photos = load_real_photos(arguments.photos, arguments.views)
    batches = BatchSource(Sampler(0), arguments.views, photos)
    samples = [batches.draw_batch(1) for _ in range(CALIBRATION_BATCH_COUNT)]
    images = torch.cat([batch.images[..., :160, :192] for batch in samples])
    colors = torch.cat([batch.colors[..., :80, :96] for batch in samples])
    network = restore_network(onnx.load(arguments.model), images, colors)
    torch.save(network.state_dict(), arguments.checkpoint)


if __name__ == "__main__":
    main()
