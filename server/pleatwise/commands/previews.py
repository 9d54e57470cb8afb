"""Analyzes photos and renders previews without a database."""

import json
import time
from argparse import Namespace
from collections.abc import Callable
from pathlib import Path

from pleatwise.catalog.materials import create_material
from pleatwise.catalog.seed import load_seed_fabrics, load_seed_texture
from pleatwise.commands.output import print_json_line
from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.generator import NoWindowError, Variant
from pleatwise.imaging.local_generator import LocalImageGenerator
from pleatwise.imaging.material import Material
from pleatwise.imaging.photo import PhotoError, encode_jpeg, encode_png, read_photo
from pleatwise.imaging.render.preview import warm_up_renderer
from pleatwise.imaging.style import (
    OPENING_STATES_BY_TREATMENT,
    Length,
    Mount,
    OpeningState,
    Style,
    Treatment,
)
from pleatwise.projects.edits import SceneEdits, WindowEdit, apply_edits

_ENCODERS: dict[str, Callable[[RgbImage], bytes]] = {
    ".png": encode_png,
    ".jpg": encode_jpeg,
    ".jpeg": encode_jpeg,
}


def analyze_photos(arguments: Namespace) -> int:
    """A bad photo gets a line with `error`, and the others are still analyzed."""
    generator = LocalImageGenerator()
    for file in arguments.photos:
        try:
            photo = read_photo(Path(file))
        except (PhotoError, OSError) as error:
            print_json_line({"file": file, "error": str(error)})
            continue
        scene = generator.analyze_scene(photo)
        windows = [{"corners": window.corners} for window in scene.windows]
        height, width = photo.shape[:2]
        print_json_line({"file": file, "width": width, "height": height, "windows": windows})
    return 0


def render_preview(arguments: Namespace) -> int:
    encode_image = _ENCODERS.get(arguments.output.suffix.lower())
    if encode_image is None:
        raise ValueError(f"--output must end in .png or .jpg, got {arguments.output.name}")
    style = _build_style(arguments)
    edits = _parse_corners(arguments.corners)
    if arguments.seed < 0:
        raise ValueError(f"--seed must not be negative, got {arguments.seed}")
    material = _load_seed_material(arguments.fabric)
    variant = Variant(material, _choose_opening_state(arguments), arguments.seed)
    photo = read_photo(arguments.photo)
    if arguments.output.exists() and arguments.output.samefile(arguments.photo):
        raise ValueError("--output must not overwrite PHOTO")
    generator = LocalImageGenerator()
    warm_up_renderer()

    start_time = time.perf_counter()
    scene = apply_edits(generator.analyze_scene(photo), edits)
    analysis_end_time = time.perf_counter()
    try:
        [image] = generator.render_previews(photo, scene, style, [variant])
    except NoWindowError as error:
        raise ValueError("No window found in this photo; mark it with --corners") from error
    render_end_time = time.perf_counter()

    arguments.output.write_bytes(encode_image(image))
    print_json_line(
        {
            "analysis_seconds": round(analysis_end_time - start_time, 3),
            "render_seconds": round(render_end_time - analysis_end_time, 3),
        }
    )
    return 0


def _build_style(arguments: Namespace) -> Style:
    reaches_floor = arguments.treatment is Treatment.DRAPERY and arguments.mount is Mount.OUTSIDE
    return Style(
        treatment=arguments.treatment,
        heading=arguments.heading,
        mount=arguments.mount,
        length=arguments.length or (Length.FLOOR if reaches_floor else Length.SILL),
        hardware_finish=arguments.hardware_finish,
    )


def _choose_opening_state(arguments: Namespace) -> OpeningState:
    is_roman = arguments.treatment is Treatment.ROMAN
    state: OpeningState = arguments.opening_state or (
        OpeningState.HALF_OPEN if is_roman else OpeningState.OPEN
    )
    if state not in OPENING_STATES_BY_TREATMENT[arguments.treatment]:
        raise ValueError(f"opening_state={state} is invalid for treatment={arguments.treatment}")
    return state


def _parse_corners(corners_json: str | None) -> SceneEdits:
    if corners_json is None:
        return SceneEdits()
    try:
        return SceneEdits(windows=[WindowEdit(corners=json.loads(corners_json))])
    except json.JSONDecodeError as error:
        raise ValueError(f"--corners is not JSON: {error}") from error


def _load_seed_material(fabric_id: str) -> Material:
    for fabric in load_seed_fabrics():
        if fabric.id == fabric_id:
            return create_material(fabric, load_seed_texture(fabric_id))
    raise ValueError(f"The bundled catalog has no fabric with id={fabric_id}; see list-fabrics")
