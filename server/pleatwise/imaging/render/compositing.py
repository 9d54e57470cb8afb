"""Blends a rendered layer and its shadow into the photo, in linear light."""

from collections.abc import Sequence
from dataclasses import replace

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, Mask, RgbImage
from pleatwise.imaging.color import DECODING_TABLE, ENCODING_TABLE
from pleatwise.imaging.render.camera_response import CameraResponse
from pleatwise.imaging.render.kernels import compile_kernel
from pleatwise.imaging.render.projection import Region
from pleatwise.imaging.render.shadows import Shadow

# Working in strips bounds the memory.
STRIP_HEIGHT_PX = 128
GRAIN_WIDTH_PX = 512


def composite_layer(
    image: RgbImage,
    region: Region,
    layer: FloatArray,
    shadows: Sequence[Shadow],
    occluder: Mask,
    response: CameraResponse,
) -> None:
    """Apply `shadows`, and the premultiplied `layer` stretched over `region`, to `image` in place.

    Both go behind `occluder`, which has the size of `image`. The layer takes the photo's grain.
    """
    noise = np.random.default_rng(0).standard_normal((STRIP_HEIGHT_PX, GRAIN_WIDTH_PX), np.float32)
    noise = np.asarray(cv2.GaussianBlur(noise, (0, 0), response.blur_px), np.float32)
    grain = noise * np.float32(response.grain / noise.std())
    for row in range(0, region.height, STRIP_HEIGHT_PX):
        strip = replace(
            region, top=region.top + row, height=min(STRIP_HEIGHT_PX, region.height - row)
        )
        darkness = np.zeros((strip.height, strip.width), np.float32)
        for shadow in shadows:
            np.maximum(darkness, shadow.grid.warp_map(shadow.darkness, strip), out=darkness)
        colors = _stretch_strip(layer, region, strip)
        pixels, occlusion = image[strip.slices].copy(), occluder[strip.slices].copy()
        _blend_pixels(pixels, colors, darkness, occlusion, grain, DECODING_TABLE, ENCODING_TABLE)
        image[strip.slices] = pixels


def _stretch_strip(layer: FloatArray, region: Region, strip: Region) -> FloatArray:
    row = strip.top - region.top
    x_scale, y_scale = region.width / layer.shape[1], region.height / layer.shape[0]
    if x_scale == y_scale == 1:
        return layer[row : row + strip.height]
    matrix = np.array([[x_scale, 0, (x_scale - 1) / 2], [0, y_scale, (y_scale - 1) / 2 - row]])
    size = (strip.width, strip.height)
    return np.asarray(
        cv2.warpAffine(layer, matrix, size, borderMode=cv2.BORDER_REPLICATE), np.float32
    )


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
            visibility = 1 - occluder[y, x] * (1 / 255)
            retained = 1 - visibility * (1 - (1 - alpha) * (1 - darkness[y, x]))
            noise = grain[y, x % GRAIN_WIDTH_PX] * alpha * visibility
            for channel in range(3):
                value = decoding_table[pixels[y, x, channel]] * retained
                value += layer[y, x, channel] * visibility
                # sRGB is nearly a square root, so this adds even noise to the encoded value.
                value += 2 * noise * np.sqrt(max(value, 0.0))
                level = min(max(int(value * last_level + 0.5), 0), last_level)
                pixels[y, x, channel] = encoding_table[level]
