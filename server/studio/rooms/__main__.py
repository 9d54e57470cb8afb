"""Path-trace one sample room: `python -m studio.rooms ROOM OUTPUT.jpg`."""

import argparse
from pathlib import Path

import bpy

from studio.rooms.scenes import SCENE_BUILDERS


def configure_renderer(width_px: int, sample_count: int, thread_count: int) -> None:
    scene = bpy.context.scene
    render, cycles = scene.render, scene.cycles
    render.engine = "CYCLES"
    render.resolution_x, render.resolution_y = width_px, width_px * 3 // 4
    render.threads_mode, render.threads = "FIXED", thread_count
    render.image_settings.file_format, render.image_settings.quality = "JPEG", 90
    cycles.samples, cycles.adaptive_threshold = sample_count, 0.04
    cycles.max_bounces, cycles.diffuse_bounces, cycles.glossy_bounces = 5, 4, 2
    cycles.caustics_reflective = cycles.caustics_refractive = False
    cycles.sample_clamp_indirect = 4
    cycles.filter_width = 1.5
    cycles.use_denoising, cycles.denoiser = True, "OPENIMAGEDENOISE"
    cycles.denoising_prefilter = "FAST"
    view = scene.view_settings
    view.view_transform, view.look, view.exposure = "Filmic", "High Contrast", 0.3
    view.use_white_balance, view.white_balance_temperature = True, 6150


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("room", choices=SCENE_BUILDERS)
    parser.add_argument("output", type=Path)
    parser.add_argument("--width", type=int, default=1600, help="in pixels; the ratio is 4:3")
    parser.add_argument("--samples", type=int, default=11)
    parser.add_argument("--threads", type=int, default=1)
    arguments = parser.parse_args()

    bpy.ops.wm.read_factory_settings(use_empty=True)
    SCENE_BUILDERS[arguments.room]()
    configure_renderer(arguments.width, arguments.samples, arguments.threads)
    bpy.context.scene.render.filepath = str(arguments.output.resolve())
    bpy.ops.render.render(write_still=True)


main()
