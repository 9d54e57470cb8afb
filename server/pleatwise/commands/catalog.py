"""Operator commands that change the catalog."""

from argparse import Namespace

from pleatwise.catalog import administration
from pleatwise.catalog.custom_fabric import CustomFabric, build_custom_fabric
from pleatwise.commands.connection import begin_transaction
from pleatwise.commands.output import print_json_line
from pleatwise.core.settings import DataSettings
from pleatwise.core.storage import Storage
from pleatwise.imaging.photo import read_photo

MIN_SWATCH_SIDE_PX = 64


def load_catalog(_: Namespace) -> int:
    with begin_transaction() as session:
        added_count = administration.load_seed_catalog(session, _open_storage())
    print_json_line({"added_count": added_count})
    return 0


def add_fabric(arguments: Namespace) -> int:
    request = CustomFabric.model_validate(arguments, from_attributes=True)
    fabric, texture = build_custom_fabric(request, read_photo(arguments.swatch, MIN_SWATCH_SIDE_PX))
    with begin_transaction() as session:
        administration.add_fabric(session, _open_storage(), fabric, texture)
    print_json_line({"id": fabric.id, "hex": fabric.hex})
    return 0


def deactivate_fabric(arguments: Namespace) -> int:
    return _set_fabric_active(arguments.fabric_id, active=False)


def activate_fabric(arguments: Namespace) -> int:
    return _set_fabric_active(arguments.fabric_id, active=True)


def _set_fabric_active(fabric_id: str, active: bool) -> int:
    with begin_transaction() as session:
        administration.set_fabric_active(session, fabric_id, active)
    print_json_line({"id": fabric_id, "active": active})
    return 0


def _open_storage() -> Storage:
    return Storage(DataSettings().media_storage_url)
