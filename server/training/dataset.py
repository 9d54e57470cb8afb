"""Batches that mix synthetic views with labelled real photos."""

from collections import deque
from dataclasses import dataclass, replace
from pathlib import Path

import cv2
import numpy as np
import torch

from pleatwise.imaging.paint.tensors import WallFinish, encode_colors
from pleatwise.imaging.scene.description import SurfaceClass
from pleatwise.imaging.scene.tensors import INPUT_MULTIPLE, normalize_image
from training.augmentation import (
    LabelledImage,
    add_colored_light,
    add_photo_detail,
    add_sun_patch,
    add_wall_shadows,
    add_wall_streaks,
    crop_image,
    recolor_walls,
    vary_colors,
)
from training.exposure import expose_view
from training.exterior import draw_exterior
from training.real_photos import RealPhotos, label_background
from training.sampler import Sampler
from training.view import Label, load_view

CROP_SIZES = [(224, 160), (224, 160), (224, 192), (192, 192), (192, 224), (256, 192)]
SYNTHETIC_COUNT, WINDOW_PHOTO_COUNT, OTHER_PHOTO_COUNT = 9, 3, 4
FRESH_EXPOSURES_PER_BATCH = 4
"""Lighting a view costs a fifth of training on it, so exposures are reused from a pool."""
EXPOSURE_POOL_SIZE = 400
DETAIL_STRENGTH_BY_CLASS = np.array([0.4, 0.9, 0.1, 0.4, 0.3, 0.8], np.float32)


@dataclass(frozen=True)
class Batch:
    """The first `SYNTHETIC_COUNT` rows are synthetic."""

    images: torch.Tensor
    colors: torch.Tensor
    labels: torch.Tensor


class BatchSource:
    def __init__(self, sampler: Sampler, view_directory: Path, photos: RealPhotos) -> None:
        self.sampler, self.view_directory, self.photos = sampler, view_directory, photos
        self.exteriors = [draw_exterior(sampler) for _ in range(300)]
        self.pending_paths: list[Path] = []
        self.exposures = deque((self._expose_next_view() for _ in range(60)), EXPOSURE_POOL_SIZE)

    def draw_batch(self, crop_scale: float) -> Batch:
        sampler, photos = self.sampler, self.photos
        self.exposures.extend(self._expose_next_view() for _ in range(FRESH_EXPOSURES_PER_BATCH))
        sources = sampler.sample(self.exposures, SYNTHETIC_COUNT)
        sources += sampler.sample(photos.with_windows, WINDOW_PHOTO_COUNT)
        sources += sampler.sample(photos.others, OTHER_PHOTO_COUNT)
        if sampler.draw_boolean(0.3):
            sources[-1] = label_background(sampler.choice(photos.backgrounds))
        width, height = (
            round(side * crop_scale / INPUT_MULTIPLE) * INPUT_MULTIPLE
            for side in sampler.choice(CROP_SIZES)
        )
        size = (width, height)
        samples = [self._augment_crop(crop_image(sampler, source, size)) for source in sources]
        images = torch.from_numpy(np.stack([normalize_image(sample.image) for sample in samples]))
        colors = torch.from_numpy(np.stack([encode_colors(sample.image) for sample in samples]))
        labels = torch.from_numpy(np.stack([sample.labels for sample in samples]))
        return Batch(images.contiguous(memory_format=torch.channels_last), colors, labels)

    def _expose_next_view(self) -> LabelledImage:
        """List the directory once per epoch, so that views rendered meanwhile join in."""
        if not self.pending_paths:
            self.pending_paths = sorted(self.view_directory.glob("*.npy"))
            self.sampler.shuffle(self.pending_paths)
        view = load_view(self.pending_paths.pop())
        exteriors = self.exteriors if self.sampler.draw_boolean(0.6) else self.photos.backgrounds
        image = expose_view(self.sampler, view, self.sampler.choice(exteriors))
        return LabelledImage(image, view.labels.copy(), is_real=False)

    def _augment_crop(self, crop: LabelledImage) -> LabelledImage:
        sampler = self.sampler
        if not crop.is_real and sampler.draw_boolean(0.35):
            crop = replace(crop, image=add_wall_shadows(sampler, crop))
        if not crop.is_real and sampler.draw_boolean(0.2):
            crop = replace(crop, image=add_wall_streaks(sampler, crop))
        if crop.is_real and sampler.draw_boolean(0.2):
            crop = replace(crop, image=recolor_walls(sampler, crop))
        if sampler.draw_boolean(0.25):
            crop = replace(crop, image=add_sun_patch(sampler, crop))
        if sampler.draw_boolean(0.4):
            crop = replace(crop, image=add_colored_light(sampler, crop.image))
        image, size = crop.image, crop.image.shape[1::-1]
        if crop.is_real and sampler.draw_boolean(0.3):
            crop = self._paste_furniture(crop)
            image = crop.image
        elif not crop.is_real and sampler.draw_boolean(0.5):
            strength = cv2.resize(DETAIL_STRENGTH_BY_CLASS[crop.labels[Label.SURFACE_CLASS]], size)
            photo = sampler.choice(self.photos.others).image
            image = add_photo_detail(
                sampler, image, photo, np.asarray(strength * sampler.uniform(0.1, 0.7), np.float32)
            )
        return replace(crop, image=vary_colors(sampler, image, 1.0 if crop.is_real else 0.6))

    def _paste_furniture(self, crop: LabelledImage) -> LabelledImage:
        """Cover a real photo with a synthetic view's furniture, to keep it from being memorized."""
        height, width = crop.image.shape[:2]
        donor = crop_image(self.sampler, self.sampler.choice(self.exposures), (width, height))
        is_furniture = donor.labels[Label.SURFACE_CLASS] == SurfaceClass.FOREGROUND
        if is_furniture.mean() > 0.35:
            return crop
        alpha = cv2.resize(is_furniture.astype(np.float32), (width, height))
        labels = crop.labels.copy()
        labels[Label.SURFACE_CLASS][is_furniture] = SurfaceClass.FOREGROUND
        labels[Label.FINISH][is_furniture] = WallFinish.NONE
        image = cv2.blendLinear(donor.image, crop.image, alpha, 1 - alpha)
        return LabelledImage(np.asarray(image, np.uint8), labels, is_real=True)
