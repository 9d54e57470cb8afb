"""Normalization of text that users type."""

import unicodedata
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

MAX_SEARCH_LENGTH = 100

_PLAIN_PUNCTUATION = str.maketrans(
    {
        "\N{LEFT SINGLE QUOTATION MARK}": "'",
        "\N{RIGHT SINGLE QUOTATION MARK}": "'",
        "\N{LEFT DOUBLE QUOTATION MARK}": '"',
        "\N{RIGHT DOUBLE QUOTATION MARK}": '"',
        "\N{EN DASH}": " ",
        "\N{EM DASH}": " ",
        "-": " ",
        ",": " ",
    }
)


def normalize_line(text: str) -> str:
    """Return `text` on one line with single spaces. Raises `ValueError` for a control character."""
    line = " ".join(unicodedata.normalize("NFC", text).split())
    if any(unicodedata.category(character) == "Cc" for character in line):
        raise ValueError("Control characters are not allowed")
    return line


def fold_text(text: str) -> str:
    """Return `text` without case, accents and typographic punctuation, for matching."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(_PLAIN_PUNCTUATION)
    return "".join(character for character in decomposed if not unicodedata.combining(character))


SearchText = Annotated[
    str, StringConstraints(max_length=MAX_SEARCH_LENGTH), AfterValidator(normalize_line)
]
