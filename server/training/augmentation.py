"""Random crops and photometric changes of labelled images."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.arrays import FloatArray, RgbImage
from pleatwise.imaging.paint.tensors import WallFinish
from pleatwise.imaging.scene.description import SurfaceClass
from pleatwise.imaging.scene.tensors import OUTPUT_STRIDE
from training.sampler import Sampler
from training.view import Label

LABEL_SUBSAMPLE_COUNT = 2
"""Labels keep this many samples per output cell and axis, so that edges get soft targets."""


@dataclass(frozen=True, eq=False)
class LabelledImage:
    """`labels` has the planes of `Label`. A real photo has no shell labels and may be skewed."""

    image: RgbImage
    labels: NDArray[np.uint8]
    is_real: bool


def crop_image(sampler: Sampler, source: LabelledImage, size: tuple[int, int]) -> LabelledImage:
    """Return a random crop of `size`, mirrored half of the time, with reduced labels."""
    source_size = np.array(source.image.shape[1::-1])
    extent = np.array(size) * [sampler.draw_log_uniform(0.87, 1.15), 1]
    extent *= (source_size / extent).min() * (1 - 0.35 * sampler.random() ** 2)
    square = np.array([[0, 0], [1, 0], [1, 1], [0, 1]])
    corners = square.astype(float)
    if source.is_real:
        corners += (0.5 - square) * sampler.arrays.uniform(0, 0.18, (4, 2))
    corners = corners * extent + (source_size - extent) * sampler.arrays.random(2)
    is_mirrored = sampler.draw_boolean(0.5)
    if is_mirrored:
        corners = corners[[1, 0, 3, 2]]

    def warp_plane(plane: NDArray[np.uint8], divisor: int, interpolation: int) -> NDArray[np.uint8]:
        output_size = (size[0] // divisor, size[1] // divisor)
        target = (square * output_size - 0.5).astype(np.float32)
        transform = cv2.getPerspectiveTransform((corners - 0.5).astype(np.float32), target)
        warped = cv2.warpPerspective(
            plane, transform, output_size, flags=interpolation, borderMode=cv2.BORDER_REPLICATE
        )
        return np.asarray(warped, np.uint8)

    divisor = OUTPUT_STRIDE // LABEL_SUBSAMPLE_COUNT
    labels = np.array([warp_plane(plane, divisor, cv2.INTER_NEAREST) for plane in source.labels])
    if is_mirrored:
        labels[Label.YAW] = 255 - labels[Label.YAW]
    return LabelledImage(warp_plane(source.image, 1, cv2.INTER_LINEAR), labels, source.is_real)


def add_photo_detail(
    sampler: Sampler, image: RgbImage, photo: RgbImage, strength: FloatArray
) -> RgbImage:
    """Add the fine detail of `photo` to `image`, weighted per pixel by `strength`."""
    resized = cv2.resize(photo, image.shape[1::-1]).astype(np.float32)
    detail = resized - cv2.blur(resized, (sampler.choice([5, 11, 25]),) * 2)
    return _clip_levels(image + detail * strength[..., None])


def add_wall_shadows(sampler: Sampler, crop: LabelledImage) -> RgbImage:
    """Darken the walls with the furniture's shifted outline, as a lamp or a flash does."""
    size = crop.image.shape[1::-1]
    classes = crop.labels[Label.SURFACE_CLASS]
    shift = np.array([[1, 0, sampler.gauss(0, 5)], [0, 1, sampler.gauss(0, 4)]])
    is_furniture = (classes == SurfaceClass.FOREGROUND).astype(np.float32)
    outline = cv2.warpAffine(is_furniture, shift, classes.shape[::-1])
    shadow = cv2.GaussianBlur(outline, (0, 0), sampler.draw_log_uniform(0.4, 5))
    darkness = cv2.resize(shadow * np.isin(classes, (SurfaceClass.WALL, SurfaceClass.FLOOR)), size)
    return _clip_levels(crop.image * (1 - sampler.uniform(0.2, 0.6) * darkness[..., None]))


def add_wall_streaks(sampler: Sampler, crop: LabelledImage) -> RgbImage:
    """Add the vertical streaks of a glossy wall, which resemble the folds of a curtain."""
    size = crop.image.shape[1::-1]
    is_wall = (crop.labels[Label.SURFACE_CLASS] == SurfaceClass.WALL).astype(np.float32)
    patches = np.clip(sampler.draw_noise(size, 4, 3) + 0.3, 0, 1) * cv2.resize(is_wall, size)
    streaks = sampler.draw_noise(size, sampler.randint(15, 80), 2) * sampler.uniform(0.1, 0.4)
    gloss = (patches * (sampler.random() + streaks))[..., None] * sampler.uniform(0.2, 0.9)
    return _clip_levels(
        crop.image + gloss * (255 * sampler.draw_color(0.3, 0.7) - 0.5 * crop.image)
    )


def add_sun_patch(sampler: Sampler, crop: LabelledImage) -> RgbImage:
    """Brighten a skewed grid of panes or slats, on everything but the ceiling and windows."""
    classes = crop.labels[Label.SURFACE_CLASS]
    height, width = classes.shape
    panes = np.full((48, 48), 255, np.uint8)
    panes[:: sampler.choice([4, 6, 24, 48])] = panes[:, :: sampler.choice([16, 24, 48])] = 0
    transform = np.array(
        [
            [sampler.uniform(0.15, 0.7), sampler.gauss(0, 0.1), sampler.uniform(-10, width - 10)],
            [sampler.gauss(0, 0.25), sampler.uniform(0.4, 1.2), sampler.uniform(0, height / 2)],
        ]
    )
    skewed = cv2.warpAffine(panes, transform, (width, height)).astype(np.float32) / 255
    blurred = cv2.GaussianBlur(skewed, (0, 0), sampler.draw_log_uniform(0.3, 2))
    patch = blurred * ~np.isin(classes, (SurfaceClass.CEILING, SurfaceClass.WINDOW))
    gains = np.array([1, 0.92, sampler.uniform(0.55, 1)], np.float32) * sampler.uniform(0.15, 1)
    return _scale_levels(crop.image, 1 + patch[..., None] * gains)


def add_colored_light(sampler: Sampler, image: RgbImage) -> RgbImage:
    """Vary the light smoothly between dim and bright, and between lamplight and daylight."""
    warmth, level = (sampler.draw_noise((16, 12), 4, 3)[..., None] for _ in range(2))
    cast = np.array([1, 0, -1.5], np.float32) * sampler.uniform(0, 0.08)
    return _scale_levels(image, np.exp(warmth * cast + level * sampler.uniform(0, 0.2)))


def recolor_walls(sampler: Sampler, crop: LabelledImage) -> RgbImage:
    """Tint the painted walls, to keep a real photo from being memorized."""
    is_paint = (crop.labels[Label.FINISH] == WallFinish.PAINT).astype(np.float32)
    tint = sampler.draw_color(0.5, 0.5) ** (1 / 2.2) * 1.15
    return _scale_levels(crop.image, 1 + is_paint[..., None] * (tint - 1))


def vary_colors(sampler: Sampler, image: RgbImage, amount: float) -> RgbImage:
    """Vary saturation, white balance, gamma, sharpness and noise; `amount` runs from 0 to 1."""
    saturation = sampler.uniform(1 - 0.8 * amount, 1 + 0.4 * amount)
    mixing = saturation * np.eye(3) + (1 - saturation) / 3
    mixing *= np.exp(
        sampler.arrays.normal(0, 0.08 * amount, (3, 1)) + sampler.gauss(0, 0.15 * amount)
    )
    if sampler.draw_boolean(0.15 * amount):
        mixing = sampler.arrays.permutation(mixing)
    levels = np.linspace(0, 1, 256) ** np.exp(sampler.gauss(0, 0.25 * amount))
    pixels = cv2.LUT(cv2.transform(image, mixing), (levels * 255).astype(np.float32))
    blurred = cv2.GaussianBlur(pixels, (5, 5), sampler.uniform(0.6, 2))
    sharpness = sampler.uniform(-0.7, 0.7)
    noise = sampler.arrays.random((*image.shape[:2], 1), np.float32) - 0.5
    return _clip_levels(
        pixels + (pixels - blurred) * sharpness + noise * (12 * sampler.random() ** 3)
    )


def _scale_levels(image: RgbImage, gains: FloatArray) -> RgbImage:
    """`gains` may have a lower resolution."""
    enlarged = cv2.resize(gains.astype(np.float32), image.shape[1::-1])
    return np.asarray(cv2.multiply(image, enlarged, dtype=cv2.CV_8U), np.uint8)


def _clip_levels(pixels: NDArray[np.number]) -> RgbImage:
    return np.asarray(np.clip(pixels, 0, 255), np.uint8)
