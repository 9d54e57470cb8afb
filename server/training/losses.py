"""The training objective."""

import math

import torch
from torch import Tensor
from torch.nn import functional

from pleatwise.imaging.paint.tensors import WallFinish
from pleatwise.imaging.scene import tensors
from pleatwise.imaging.scene.description import SurfaceClass
from training.augmentation import LABEL_SUBSAMPLE_COUNT
from training.dataset import SYNTHETIC_COUNT
from training.view import MAX_HEIGHT_M, UNLABELLED, Label

WINDOW_VICINITY_CELLS = 13
BORDER_CELLS = 5
SYNTHETIC_CLASS_WEIGHTS = torch.tensor([1.1, 1.4, 1.0, 1.0, 1.5, 0.85])
REAL_CLASS_WEIGHTS = torch.tensor([0.8, 1.0, 0.8, 0.8, 1.2, 0.6])
"""By `SurfaceClass`. Real photos are half furniture, and their furniture regions take in wall."""


def compute_finish_loss(draft: Tensor, final: Tensor, labels: Tensor) -> Tensor:
    """Borders count more, since that is where paint looks wrong."""
    finishes = labels[:, Label.FINISH]
    is_paint = _pool_samples((finishes == WallFinish.PAINT).float())
    is_other = _pool_samples(((finishes != WallFinish.PAINT) & (finishes != UNLABELLED)).float())
    weights = 1 + _dilate_map(is_paint, BORDER_CELLS) * _dilate_map(is_other, BORDER_CELLS)
    final_losses = functional.cross_entropy(
        final, finishes.long(), ignore_index=UNLABELLED, reduction="none"
    )
    losses = _compute_cross_entropy(draft, finishes) + 2 * _pool_samples(final_losses)
    return (losses * weights).mean()


def compute_scene_loss(outputs: Tensor, labels: Tensor) -> Tensor:
    has_window_label = labels[:, Label.WINDOW] != UNLABELLED
    window_numbers = (labels[:, Label.WINDOW] * has_window_label).float()
    window_weights = _pool_samples(has_window_label.float())
    window = _pool_samples((window_numbers > 0).float())
    outline = _pool_samples(_find_outlines(window_numbers)).clamp(max=0.5) * 2
    drapery_zone = _dilate_map(window, WINDOW_VICINITY_CELLS).cummax(1).values
    class_weights = REAL_CLASS_WEIGHTS.repeat(len(labels), 1)
    class_weights[:SYNTHETIC_COUNT] = SYNTHETIC_CLASS_WEIGHTS
    class_loss = _compute_cross_entropy(
        outputs[:, tensors.CLASS_CHANNELS],
        labels[:, Label.SURFACE_CLASS],
        class_weights[..., None, None],
    )
    window_loss = functional.binary_cross_entropy_with_logits(
        outputs[:, tensors.WINDOW_CHANNEL], window, (1 + outline) * window_weights
    )
    outline_loss = functional.binary_cross_entropy_with_logits(
        outputs[:, tensors.OUTLINE_CHANNEL], outline, window_weights
    )
    shell_loss = _compute_shell_loss(outputs[:SYNTHETIC_COUNT], labels[:SYNTHETIC_COUNT])
    fixture_loss = _compute_fixture_loss(outputs, labels)
    return (
        (class_loss * (0.6 + 1.2 * drapery_zone)).mean()
        + 2 * window_loss
        + 2 * outline_loss
        + shell_loss
        + fixture_loss
    )


def _compute_fixture_loss(outputs: Tensor, labels: Tensor) -> Tensor:
    is_wall = labels[:, Label.SURFACE_CLASS] == SurfaceClass.WALL
    wall_share = _pool_samples(is_wall.float())
    fixture_share = _pool_samples((labels[:, Label.FIXTURE] * is_wall).float())
    return functional.binary_cross_entropy_with_logits(
        outputs[:, tensors.FIXTURE_CHANNEL], fixture_share / wall_share.clamp(min=1e-3), wall_share
    )


def _compute_shell_loss(outputs: Tensor, labels: Tensor) -> Tensor:
    is_wall = _pool_samples((labels[:, Label.SHELL_CLASS] == SurfaceClass.WALL).float())
    height = _pool_samples(labels[:, Label.HEIGHT] / 255) * MAX_HEIGHT_M
    yaw = (_pool_samples(labels[:, Label.YAW] / 255) - 0.5) * math.pi
    height_loss = functional.smooth_l1_loss(
        outputs[:, tensors.HEIGHT_CHANNEL], height, reduction="none", beta=0.1
    )
    yaw_loss = functional.smooth_l1_loss(
        outputs[:, tensors.YAW_CHANNEL], yaw, reduction="none", beta=0.1
    )
    shell_loss = _compute_cross_entropy(
        outputs[:, tensors.SHELL_CHANNELS], labels[:, Label.SHELL_CLASS]
    )
    return (0.4 * shell_loss + (0.4 * height_loss + 0.5 * yaw_loss) * is_wall).mean()


def _compute_cross_entropy(logits: Tensor, classes: Tensor, weights: Tensor | float = 1) -> Tensor:
    """Return the loss per cell; unlabelled samples match no class and contribute nothing."""
    class_ids = torch.arange(logits.shape[1], dtype=torch.uint8)[:, None, None]
    shares = _pool_samples((classes[:, None] == class_ids).float())
    return -(weights * shares * logits.contiguous().log_softmax(1)).sum(1)


def _find_outlines(window_numbers: Tensor) -> Tensor:
    outlines = torch.zeros_like(window_numbers, dtype=torch.bool)
    across = window_numbers[..., 1:] != window_numbers[..., :-1]
    down = window_numbers[:, 1:] != window_numbers[:, :-1]
    outlines[..., 1:] |= across
    outlines[..., :-1] |= across
    outlines[:, 1:] |= down
    outlines[:, :-1] |= down
    return outlines.float()


def _dilate_map(values: Tensor, size: int) -> Tensor:
    rows = functional.max_pool2d(values, (1, size), 1, (0, size // 2))
    return functional.max_pool2d(rows, (size, 1), 1, (size // 2, 0))


def _pool_samples(values: Tensor) -> Tensor:
    return functional.avg_pool2d(values, LABEL_SUBSAMPLE_COUNT)
