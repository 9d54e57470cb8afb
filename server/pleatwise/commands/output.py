"""What commands print."""

import json

from pydantic import ValidationError


def print_json_line(value: object) -> None:
    print(json.dumps(value, default=str), flush=True)


def describe_error(error: Exception) -> str:
    """Return the message of `error` on one line."""
    if not isinstance(error, ValidationError):
        return str(error)
    return "; ".join(
        f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}" for problem in error.errors()
    )
