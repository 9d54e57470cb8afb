"""Turns a view's light passes into a photograph, with random lights and camera response."""

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, RgbImage
from training.sampler import Sampler
from training.view import Pass, View

NIGHT_PROBABILITY = 0.05


def expose_view(sampler: Sampler, view: View, exterior: RgbImage) -> RgbImage:
    """Return `view` lit at random, with `exterior` behind the glass."""
    passes = view.passes
    size = (passes.shape[2], passes.shape[1])
    is_night = sampler.draw_boolean(NIGHT_PROBABILITY)
    sky = 0.0 if is_night else sampler.draw_log_uniform(0.7, 9)
    lamps = sampler.uniform(0.2, 1.8) if is_night or sampler.draw_boolean(0.55) else 0.0
    warmth = sampler.random() ** 2
    lamp_color = np.array([1, 1 - 0.3 * warmth, 1 - 0.65 * warmth], np.float32)[:, None, None]
    sky_color = np.array([sampler.uniform(0.8, 1.05), 1, sampler.uniform(0.9, 1.2)], np.float32)[
        :, None, None
    ]

    spread = cv2.blur(passes[Pass.DAYLIGHT], (81, 81)) * sky * sampler.uniform(0, 0.7)
    fill = np.exp(sampler.draw_noise(size, 4, 3) * 0.15) * sampler.uniform(0.35, 1.1) + spread
    ambient = passes[Pass.AMBIENT : Pass.AMBIENT + 3]
    if sampler.draw_boolean(0.5):  # Deeper contact shadows.
        ambient = ambient * ambient[1] * 1.3
    light = ambient * fill * (lamp_color if lamps > 0.8 else 1)
    light += passes[Pass.LAMPLIGHT] * (lamps * lamp_color)
    light += (passes[Pass.DAYLIGHT] + passes[Pass.SUNLIGHT] * sampler.uniform(0, 1.2)) * (
        sky * sky_color
    )
    radiance = passes[Pass.ALBEDO : Pass.ALBEDO + 3] * light + passes[Pass.REFLECTION] * (
        sky * sky_color
    )

    gray_level = float(np.percentile(radiance[:, ::8, ::8], 65)) + 0.02
    radiance *= sampler.draw_log_uniform(0.13, 0.85) / gray_level**0.85
    brightness = (
        sampler.draw_log_uniform(0.01, 0.3) if is_night else sampler.draw_log_uniform(0.2, 12)
    )
    glass_reflection = (
        radiance[..., ::-1] * (1 - passes[Pass.OUTSIDE, :, ::-1]) * sampler.uniform(0, 0.15)
    )
    outside = _crop_exterior(sampler, exterior, size) * brightness + glass_reflection
    radiance += passes[Pass.OUTSIDE] * outside
    return _apply_camera_response(sampler, np.asarray(cv2.merge(list(radiance)), np.float32))


def _crop_exterior(sampler: Sampler, exterior: RgbImage, size: tuple[int, int]) -> FloatArray:
    scale = max(size) / exterior.shape[1] * sampler.uniform(0.35, 1.0)
    offset_y = size[1] * 0.45 - exterior.shape[0] * scale / 2
    transform = np.array([[scale, 0, sampler.uniform(-100, 100)], [0, scale, offset_y]])
    pixels = cv2.warpAffine(exterior, transform, size, borderMode=cv2.BORDER_REFLECT)
    linear = np.square(pixels.transpose(2, 0, 1) / np.float32(255), order="C")
    saturation = sampler.uniform(0.3, 1)
    haze = sampler.random() ** 3 * 0.35
    return np.asarray(linear * saturation + linear.mean(axis=0) * (1 - saturation) + haze)


def _apply_camera_response(sampler: Sampler, radiance: FloatArray) -> RgbImage:
    if sampler.draw_boolean(0.55):
        highlights = np.clip(radiance[::4, ::4] - 1, 0, 4)
        glare = cv2.GaussianBlur(highlights, (0, 0), sampler.uniform(0.5, 3.5))
        radiance = radiance + cv2.resize(glare * sampler.uniform(0.02, 0.25), radiance.shape[1::-1])
    compressed = 1 - cv2.exp(radiance * -1.5) if sampler.draw_boolean(0.7) else radiance
    codes = cv2.convertScaleAbs(cv2.sqrt(compressed), alpha=255)
    levels = np.linspace(0, 1, 256) ** sampler.uniform(0.8, 1.15)
    contrast = sampler.uniform(0, 0.6)
    levels += contrast * (levels * levels * (3 - 2 * levels) - levels)
    return np.asarray(cv2.LUT(codes, (levels * 255).astype(np.uint8)), np.uint8)
