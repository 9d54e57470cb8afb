"""Muon for the hidden convolutions and AdamW for the rest.

`torch.optim.Muon` takes only 2D parameters and computes in bfloat16, which is slow on most CPUs.
"""

import torch
from torch import Tensor

from training.wall_network import WallNetwork

MOMENTUM = 0.9
WEIGHT_DECAY = 0.06
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEPS = 4


class SharedOptimizer:
    """Its momentum is in shared memory, so forked workers update one trajectory."""

    def __init__(self, network: WallNetwork) -> None:
        blocks = (
            network.encoder,
            network.decoder,
            network.fusion,
            network.context,
            network.refinement,
        )
        hidden = [weight for block in blocks for weight in block.parameters()]
        self.momenta = {
            weight: torch.zeros_like(weight).share_memory_()
            for weight in hidden
            if weight.ndim == 4
        }
        others = [weight for weight in network.parameters() if weight not in self.momenta]
        self.adam = torch.optim.AdamW(others, betas=(0.8, 0.98), weight_decay=0)

    def apply_gradients(self, learning_rate: float) -> None:
        self.adam.param_groups[0]["lr"] = learning_rate
        self.adam.step()
        for weight, momentum in self.momenta.items():
            momentum.lerp_(weight.grad, 1 - MOMENTUM)
            direction = weight.grad.lerp(momentum, MOMENTUM).reshape(len(weight), -1)
            update = _orthogonalize_matrix(direction) * (0.2 * direction.shape[1] ** 0.5)
            weight.data.mul_(1 - learning_rate * WEIGHT_DECAY)
            weight.data.sub_(update.view(weight.shape), alpha=learning_rate)


def _orthogonalize_matrix(matrix: Tensor) -> Tensor:
    a, b, c = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(NEWTON_SCHULZ_STEPS):
        gram = matrix @ matrix.T
        matrix = a * matrix + (b * gram + c * gram @ gram) @ matrix
    return matrix
