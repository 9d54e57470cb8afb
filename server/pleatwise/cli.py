"""The command line: `python -m pleatwise`.

A command's module is imported only when it runs, so that the preview commands start without the
server's libraries and the operator commands without the renderer's.
"""

import sys
from argparse import ArgumentParser
from collections.abc import Sequence
from enum import StrEnum
from pathlib import Path
from pkgutil import resolve_name
from typing import Any

from pleatwise.catalog.attributes import ColorFamily, Fiber, Motif, Pattern
from pleatwise.commands.output import describe_error
from pleatwise.core.errors import DomainError
from pleatwise.imaging.material import Opacity, Sheen
from pleatwise.imaging.style import HardwareFinish, Heading, Length, Mount, OpeningState, Treatment


def main(argv: Sequence[str] | None = None) -> int:
    """Run a command and return its exit status."""
    arguments = create_parser().parse_args(argv)
    try:
        status: int = resolve_name(f"pleatwise.commands.{arguments.handler}")(arguments)
    except (ValueError, OSError, DomainError) as error:
        print(f"error: {describe_error(error)}", file=sys.stderr)
        return 1
    return status


def create_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="python -m pleatwise")
    subparsers = parser.add_subparsers(required=True, metavar="COMMAND")

    def add_command(name: str, module: str, summary: str) -> ArgumentParser:
        command = subparsers.add_parser(name, help=summary, description=summary)
        command.set_defaults(handler=f"{module}:{name.replace('-', '_')}")
        return command

    add_command("list-fabrics", "seed_catalog", "print the bundled fabrics as JSON lines")
    command = add_command("analyze-photos", "previews", "print each photo's windows as JSON")
    command.add_argument("photos", nargs="+", metavar="PHOTO")
    _add_preview_arguments(add_command("render-preview", "previews", "render one preview"))

    add_command("load-catalog", "catalog", "add the bundled fabrics that the database lacks")
    _add_fabric_arguments(add_command("add-fabric", "catalog", "add a fabric from a swatch image"))
    command = add_command("deactivate-fabric", "catalog", "stop offering a fabric")
    command.add_argument("fabric_id", metavar="ID")
    command = add_command("activate-fabric", "catalog", "offer a deactivated fabric again")
    command.add_argument("fabric_id", metavar="ID")

    command = add_command("grant-credits", "ledger", "add credits to an account")
    command.add_argument("email", metavar="EMAIL")
    command.add_argument("units", type=int, metavar="UNITS")
    command.add_argument(
        "--description", default="Credits from Pleatwise", help="shown to the user"
    )
    add_command("audit-ledger", "ledger", "print the accounts whose records disagree")
    return parser


def _add_preview_arguments(command: ArgumentParser) -> None:
    command.add_argument("photo", type=Path, metavar="PHOTO")
    command.add_argument("--fabric", required=True, metavar="ID")
    _add_choice(command, "--treatment", Treatment, required=True)
    _add_choice(command, "--heading", Heading, required=True)
    _add_choice(command, "--mount", Mount, default=Mount.OUTSIDE)
    _add_choice(command, "--length", Length, help="default: floor for outside drapery, else sill")
    _add_choice(command, "--opening-state", OpeningState, help="default: open; roman: half_open")
    _add_choice(command, "--hardware-finish", HardwareFinish, default=HardwareFinish.BLACK)
    command.add_argument("--corners", metavar="JSON", help="four [x, y]; overrides detection")
    command.add_argument("--seed", type=int, default=0, help="selects the folds")
    command.add_argument("--output", type=Path, required=True, metavar="FILE.png|FILE.jpg")


def _add_fabric_arguments(command: ArgumentParser) -> None:
    command.add_argument("swatch", type=Path, metavar="IMAGE", help="a print: exactly one repeat")
    command.add_argument("--name", required=True)
    command.add_argument("--repeat-width-cm", type=float, required=True, help="the image's width")
    command.add_argument("--repeat-height-cm", type=float, help="default: from the aspect ratio")
    _add_choice(command, "--color-family", ColorFamily, required=True)
    _add_choice(command, "--opacity", Opacity, required=True)
    _add_choice(command, "--pattern", Pattern, required=True)
    _add_choice(command, "--fiber", Fiber, required=True)
    _add_choice(command, "--sheen", Sheen, default=Sheen.MATTE)
    _add_choice(command, "--motif", Motif)
    command.add_argument("--description", default="")
    command.add_argument("--id", help="default: from the name")
    command.add_argument("--hex", help="default: the image's mean color")


def _add_choice(command: ArgumentParser, flag: str, choices: type[StrEnum], **options: Any) -> None:
    command.add_argument(flag, type=choices, choices=list(choices), **options)
