"""Writes openapi.json: `python -m dev.openapi [--check]`."""

import json
import sys
from argparse import ArgumentParser

from pleatwise.api import define_api
from pleatwise.core.settings import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    return json.dumps(define_api().openapi(), indent=2) + "\n"


def main() -> None:
    parser = ArgumentParser(prog="python -m dev.openapi", description="Write openapi.json.")
    parser.add_argument("--check", action="store_true", help="fail if the file is out of date")
    if not parser.parse_args().check:
        OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != render_openapi():
        sys.exit("openapi.json is out of date; run `python -m dev.openapi` in server/")


if __name__ == "__main__":
    main()
