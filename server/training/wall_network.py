"""The wall network: the scene network, then a second pass that compares colors with the wall's."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from pleatwise.imaging.paint.tensors import WallFinish
from training.network import DecoderBlock, ResidualBlock, SceneNetwork, create_convolution

NEIGHBORHOOD_CELL_COUNTS = (3, 9)
"""The widths over which the wall's color is averaged, in cells of 16 px, narrowest first."""
WIDER_MEAN_WEIGHT = 0.02
OFFSET_COUNT = 3 * (len(NEIGHBORHOOD_CELL_COUNTS) + 1)
LIGHTNESS_GAIN, HUE_GAIN = 2.5, 12.0


class WallNetwork(SceneNetwork):
    """Convolutions cannot tell whether a gap between chair legs has the color of a wall some way
    off. So the second pass is given each pixel's difference from the paint that the first found.
    """

    def __init__(self) -> None:
        super().__init__()
        self.draft_head = nn.Conv2d(32, len(WallFinish), 1)
        self.fusion = nn.Conv2d(32 + 4 * OFFSET_COUNT, 32, 1)
        self.context = nn.Sequential(create_convolution(32, 48, 2), ResidualBlock(48, 3))
        self.refinement = DecoderBlock(48, 32)
        self.finish_head = nn.Conv2d(32, 4 * len(WallFinish), 1)
        nn.init.zeros_(self.finish_head.weight)

    def predict_finishes(self, features: Tensor, colors: Tensor) -> tuple[Tensor, Tensor]:
        """Return the `WallFinish` logits of both passes. The second have the size of `colors`."""
        draft = self.draft_head(features)
        enlarged = functional.interpolate(draft, scale_factor=2, mode="bilinear")
        is_paint = enlarged.detach().softmax(1)[:, WallFinish.PAINT, None]
        offsets = functional.pixel_unshuffle(_compare_colors(colors, is_paint**4), 2)
        fused = functional.relu(self.fusion(torch.cat([features, offsets], 1)))
        refined = self.refinement(self.context(fused), fused)
        return draft, enlarged + functional.pixel_shuffle(self.finish_head(refined), 2)


def _compare_colors(colors: Tensor, weights: Tensor) -> Tensor:
    """Return the offsets of `colors` from their weighted mean, overall and in each neighborhood."""
    red, green, blue = colors.unbind(1)
    opponents = torch.stack(
        [green * LIGHTNESS_GAIN, (red - green) * HUE_GAIN, (blue - green) * HUE_GAIN], 1
    )
    cells = functional.avg_pool2d(torch.cat([opponents * weights, weights], 1), 8)
    sums = cells.mean((2, 3), keepdim=True).expand_as(cells)
    levels = [sums]
    for width in reversed(NEIGHBORHOOD_CELL_COUNTS):
        sums = functional.avg_pool2d(cells, width, 1, width // 2) + WIDER_MEAN_WEIGHT * sums
        levels.append(sums)
    means = torch.cat([level[:, :3] / (level[:, 3:] + 1e-12) for level in levels], 1)
    enlarged = functional.interpolate(means, scale_factor=8, mode="bilinear")
    return functional.softsign(opponents.repeat(1, len(levels), 1, 1) - enlarged) * 3
