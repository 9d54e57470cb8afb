"""Lists the bundled catalog without a database."""

from argparse import Namespace

from pleatwise.catalog.description import FabricResponse
from pleatwise.catalog.seed import load_seed_fabrics
from pleatwise.commands.output import print_json_line


def list_fabrics(_: Namespace) -> int:
    for fabric in load_seed_fabrics():
        print_json_line(FabricResponse.model_validate(fabric).model_dump(by_alias=True))
    return 0
