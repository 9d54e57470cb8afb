"""Blends a rendered layer and its shadow into the photo, in linear light."""

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, Mask, RgbImage
from pleatwise.imaging.color import DECODING_TABLE, ENCODING_TABLE
from pleatwise.imaging.render.camera_response import CameraResponse
from pleatwise.imaging.render.kernels import compile_kernel
from pleatwise.imaging.render.projection import Region

GRAIN_TILE_SIZE_PX = 256


def composite_layer(
    image: RgbImage,
    region: Region,
    layer: FloatArray,
    darkness: FloatArray,
    occluder: Mask,
    response: CameraResponse,
) -> None:
    """Apply `darkness` and the premultiplied `layer` to `region` of `image`, in place.

    Both go behind `occluder`, which has the size of `image`. The layer takes the photo's grain.
    """
    noise = np.random.default_rng(0).standard_normal((GRAIN_TILE_SIZE_PX,) * 2, np.float32)
    noise = np.asarray(cv2.GaussianBlur(noise, (0, 0), response.blur_px), np.float32)
    grain = noise * np.float32(response.grain / noise.std())
    pixels, occlusion = image[region.slices].copy(), occluder[region.slices].copy()
    _blend_pixels(pixels, layer, darkness, occlusion, grain, DECODING_TABLE, ENCODING_TABLE)
    image[region.slices] = pixels


def match_sharpness(layer: FloatArray, response: CameraResponse) -> None:
    """Blur `layer`, in place, as much as the photo is blurred."""
    kernel_size = 2 * round(2 * response.blur_px) + 1
    cv2.GaussianBlur(layer, (kernel_size, kernel_size), response.blur_px, dst=layer)


@compile_kernel
def _blend_pixels(
    pixels: RgbImage,
    layer: FloatArray,
    darkness: FloatArray,
    occluder: Mask,
    grain: FloatArray,
    decoding_table: FloatArray,
    encoding_table: RgbImage,
) -> None:
    last_level = len(encoding_table) - 1
    for y in range(pixels.shape[0]):
        for x in range(pixels.shape[1]):
            alpha = layer[y, x, 3]
            if (alpha == 0 and darkness[y, x] == 0) or occluder[y, x] == 255:
                continue
            visibility = 1 - occluder[y, x] / 255
            retained = 1 - visibility * (1 - (1 - alpha) * (1 - darkness[y, x]))
            noise = grain[y % GRAIN_TILE_SIZE_PX, x % GRAIN_TILE_SIZE_PX] * alpha * visibility
            for channel in range(3):
                value = decoding_table[pixels[y, x, channel]] * retained
                value += layer[y, x, channel] * visibility
                # sRGB is nearly a square root, so this adds even noise to the encoded value.
                value += 2 * noise * np.sqrt(max(value, 0.0))
                level = min(max(int(value * last_level + 0.5), 0), last_level)
                pixels[y, x, channel] = encoding_table[level]
