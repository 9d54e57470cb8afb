"""Changes to the catalog, which only operators make."""

from dataclasses import asdict

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pleatwise.catalog.errors import FabricNotFoundError
from pleatwise.catalog.images import store_texture
from pleatwise.catalog.models import Fabric
from pleatwise.catalog.search import build_search_text
from pleatwise.catalog.seed import SeedFabric, load_seed_fabrics, load_seed_texture
from pleatwise.core.storage import Storage


def load_seed_catalog(session: Session, storage: Storage) -> int:
    """Add the seed fabrics that the database lacks, and return their count."""
    existing_ids = set(session.scalars(select(Fabric.id)))
    added_count = 0
    for position, fabric in enumerate(load_seed_fabrics()):
        if fabric.id not in existing_ids:
            _insert_fabric(session, storage, fabric, load_seed_texture(fabric.id), position)
            added_count += 1
    return added_count


def add_fabric(session: Session, storage: Storage, fabric: SeedFabric, texture: bytes) -> None:
    """Append `fabric` to the catalog. Raises `ValueError` if its id is taken."""
    if session.get(Fabric, fabric.id) is not None:
        raise ValueError(f"A fabric with id={fabric.id} already exists")
    position = session.scalars(select(func.coalesce(func.max(Fabric.position) + 1, 0))).one()
    _insert_fabric(session, storage, fabric, texture, position)


def set_fabric_active(session: Session, fabric_id: str, active: bool) -> None:
    fabric = session.get(Fabric, fabric_id)
    if fabric is None:
        raise FabricNotFoundError(f"The catalog has no fabric with id={fabric_id}")
    fabric.active = active


def _insert_fabric(
    session: Session, storage: Storage, fabric: SeedFabric, texture: bytes, position: int
) -> None:
    store_texture(storage, fabric.id, texture)
    session.add(Fabric(**asdict(fabric), position=position, search_text=build_search_text(fabric)))
