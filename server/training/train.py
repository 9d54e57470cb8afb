"""Trains both networks for a fixed time, resuming from the checkpoint if it exists.

Single-threaded workers update shared weights without locks (Hogwild), which keeps every core
busy where a small network's own parallelism would not.
"""

import argparse
import copy
import multiprocessing
import secrets
import time
from dataclasses import dataclass
from pathlib import Path

import cv2
import torch

from training.dataset import BatchSource
from training.losses import compute_finish_loss, compute_scene_loss
from training.optimizer import SharedOptimizer
from training.real_photos import RealPhotos, load_real_photos
from training.sampler import Sampler
from training.wall_network import WallNetwork

WARMUP_SECONDS = 60
MAX_STALE_STEPS = 10
AVERAGING_INTERVAL_SECONDS = 2
AVERAGING_WEIGHT = 0.03
CHECKPOINT_INTERVAL_SECONDS = 60


@dataclass(frozen=True)
class Schedule:
    """A warm-up, a constant rate, then a linear decay over the last `decay_seconds`."""

    peak_rate: float
    start_time: float
    end_time: float
    decay_seconds: float

    @property
    def is_running(self) -> bool:
        return time.monotonic() < self.end_time

    def get_learning_rate(self) -> float:
        now = time.monotonic()
        factor = min(
            1, (now - self.start_time) / WARMUP_SECONDS, (self.end_time - now) / self.decay_seconds
        )
        return self.peak_rate * max(0, factor)


class Trainer:
    def __init__(self, network: WallNetwork, schedule: Schedule) -> None:
        self.network = network.to(memory_format=torch.channels_last).share_memory()
        self.schedule = schedule
        self.optimizer = SharedOptimizer(network)
        self.step_count = torch.zeros((), dtype=torch.int64).share_memory_()
        self.mean_loss = torch.zeros(()).share_memory_()

    def run_worker(self, view_directory: Path, photos: RealPhotos, crop_scale: float) -> None:
        batches = BatchSource(Sampler(secrets.randbits(32)), view_directory, photos)
        while self.schedule.is_running:
            batch = batches.draw_batch(crop_scale)
            first_step = int(self.step_count)
            self.network.zero_grad()
            features = self.network.extract_features(batch.images)
            draft, final = self.network.predict_finishes(features, batch.colors)
            loss = compute_scene_loss(self.network.head(features), batch.labels)
            loss += compute_finish_loss(draft, final, batch.labels)
            loss.backward()
            if self.step_count - first_step <= MAX_STALE_STEPS:
                self.optimizer.apply_gradients(self.schedule.get_learning_rate())
                self.step_count += 1
                self.mean_loss.lerp_(loss.detach(), 0.01)

    def save_checkpoints(self, path: Path) -> None:
        """Save a moving average of the weights periodically and when the schedule ends."""
        average = copy.deepcopy(self.network).state_dict()
        save_time = time.monotonic()
        while self.schedule.is_running:
            time.sleep(AVERAGING_INTERVAL_SECONDS)
            for name, value in self.network.state_dict().items():
                if value.is_floating_point():
                    average[name].lerp_(value, AVERAGING_WEIGHT)
            if time.monotonic() > save_time or not self.schedule.is_running:
                save_time += CHECKPOINT_INTERVAL_SECONDS
                torch.save(average, path.with_suffix(".partial"))
                path.with_suffix(".partial").rename(path)
                print(f"step={int(self.step_count)} loss={float(self.mean_loss):.3f}", flush=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--views", type=Path, required=True)
    parser.add_argument("--photos", type=Path, required=True)
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--decay-minutes", type=float, required=True)
    parser.add_argument("--learning-rate", type=float, default=3e-3)
    parser.add_argument("--crop-scale", type=float, default=1, help="enlarges every crop")
    parser.add_argument("--workers", type=int, default=multiprocessing.cpu_count())
    arguments = parser.parse_args()
    torch.set_num_threads(1)
    cv2.setNumThreads(1)
    network = WallNetwork()
    if arguments.checkpoint.exists():
        network.load_state_dict(torch.load(arguments.checkpoint))
    photos = load_real_photos(arguments.photos, arguments.views)
    now = time.monotonic()
    trainer = Trainer(
        network,
        Schedule(
            arguments.learning_rate, now, now + arguments.minutes * 60, arguments.decay_minutes * 60
        ),
    )
    context = multiprocessing.get_context("fork")
    for _ in range(arguments.workers):
        context.Process(
            target=trainer.run_worker,
            args=(arguments.views, photos, arguments.crop_scale),
            daemon=True,
        ).start()
    trainer.save_checkpoints(arguments.checkpoint)


if __name__ == "__main__":
    main()
