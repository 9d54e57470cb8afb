"""The development entry point: `python -m dev`."""

import logging
import os
import signal
import socket
import sys
from argparse import ArgumentParser, Namespace
from contextlib import ExitStack, suppress
from typing import Any

from dev import environment
from dev.generator_switch import MODES, REAL_MODE
from dev.inbox import LOOPBACK_HOST, Inbox, ReceivedMail
from dev.server import run_server
from pleatwise.core.logs import configure_logging


def parse_arguments() -> Namespace:
    parser = ArgumentParser(
        prog="python -m dev", description="Run the API, a worker, the scheduler and an SMTP inbox."
    )
    parser.add_argument("--host", default=LOOPBACK_HOST)
    parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
    parser.add_argument("--generator", choices=MODES, default=REAL_MODE)
    parser.add_argument("--generation-timeout", type=int, default=120, metavar="SECONDS")
    parser.add_argument("--reset", action="store_true", help="recreate the development database")
    parser.add_argument("--isolated", action="store_true", help="use temporary data, for tests")
    parser.add_argument("--verbose", action="store_true", help="log every request")
    return parser.parse_args()


def open_listener(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        sys.exit(f"Cannot listen on {host}:{port}: {error.strerror}")


def print_mail(mail: ReceivedMail) -> None:
    print(f"E-mail to {mail.to}: {mail.body.splitlines()[0]}", file=sys.stderr, flush=True)


def serve_until_interrupted(arguments: Namespace) -> None:
    listener = open_listener(arguments.host, arguments.port)
    inbox = Inbox(print_mail)
    overrides: dict[str, Any] = {
        "smtp_port": inbox.port,
        "generation_timeout_seconds": arguments.generation_timeout,
    }
    with ExitStack() as stack:
        if arguments.isolated:
            settings = stack.enter_context(environment.create_temporary_environment(**overrides))
        else:
            settings = environment.prepare_environment(
                environment.DEVELOPMENT_DATABASE, arguments.reset, **overrides
            )
        stack.enter_context(inbox.serve_smtp())
        with suppress(KeyboardInterrupt):
            run_server(settings, listener, inbox, arguments.generator)
        # Worker threads would report the removal of their database.
        logging.disable()


def main() -> None:
    arguments = parse_arguments()
    configure_logging(logging.INFO if arguments.verbose else logging.WARNING)
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        serve_until_interrupted(arguments)
    except environment.ServiceMissingError as error:
        sys.exit(str(error))
    # A normal exit would wait for a worker thread that is in a hanging render.
    os._exit(0)


main()
