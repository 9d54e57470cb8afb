"""Fabric textures and swatches in the media store."""

from pleatwise.catalog.description import SwatchSize
from pleatwise.catalog.materials import create_material
from pleatwise.catalog.models import Fabric
from pleatwise.core.storage import Storage
from pleatwise.imaging.material import Material
from pleatwise.imaging.photo import encode_jpeg
from pleatwise.imaging.swatch import render_swatch

SWATCH_SIZES_PX = {SwatchSize.GRID: 384, SwatchSize.LARGE: 1024}


def store_texture(storage: Storage, fabric_id: str, texture: bytes) -> None:
    """Store `texture` and drop any swatches of an earlier one."""
    storage.write_file(_get_texture_path(fabric_id), texture)
    for size in SwatchSize:
        storage.delete_file(_get_swatch_path(fabric_id, size))


def load_material(storage: Storage, fabric: Fabric) -> Material:
    return create_material(fabric, storage.read_file(_get_texture_path(fabric.id)))


def load_swatch(storage: Storage, fabric: Fabric, size: SwatchSize) -> bytes:
    """Return the swatch as a JPEG. The first call renders and stores it."""
    path = _get_swatch_path(fabric.id, size)
    try:
        return storage.read_file(path)
    except FileNotFoundError:
        swatch = encode_jpeg(render_swatch(load_material(storage, fabric), SWATCH_SIZES_PX[size]))
        storage.write_file(path, swatch)
        return swatch


def _get_texture_path(fabric_id: str) -> str:
    return f"fabrics/{fabric_id}/texture"


def _get_swatch_path(fabric_id: str, size: SwatchSize) -> str:
    return f"fabrics/{fabric_id}/swatch-{size}.jpg"
