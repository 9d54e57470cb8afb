"""Splits free text into terms and the words that connect or negate them."""

import re
from difflib import get_close_matches
from enum import Enum, auto

from pleatwise.advice.direction.terms import TERMS, Term, TermKind, read_vocabulary
from pleatwise.core.text import fold_text

MIN_CORRECTED_LENGTH = 6
MIN_SPELLING_SIMILARITY = 0.88


class Marker(Enum):
    """vocabulary/marker.toml has the phrases of those that are not punctuation."""

    NEGATION = auto()
    TRAILING_NEGATION = auto()
    AFFIRMATION = auto()
    AND = auto()
    OR = auto()
    COMMA = auto()
    STOP = auto()
    WALL = auto()
    FURNISHING = auto()
    SPACE = auto()
    POSSESSIVE = auto()
    COPULA = auto()
    INTENT = auto()
    MATCH = auto()
    FILLER = auto()
    OTHER_WORD = auto()


Token = Term | Marker

DESCRIPTION_MARKERS = (
    Marker.WALL,
    Marker.FURNISHING,
    Marker.SPACE,
    Marker.POSSESSIVE,
    Marker.COPULA,
    Marker.INTENT,
    Marker.MATCH,
)

_MARKERS_BY_SYMBOL = {",": Marker.COMMA, "/": Marker.OR, "&": Marker.AND, "+": Marker.AND}
_SEPARATOR = re.compile(r"([,/&+.;:!?()\n\N{EM DASH}]|\s[-\N{EN DASH}]\s)")


def _split_words(text: str) -> tuple[str, ...]:
    """Return folded words without apostrophes and plural endings."""
    words = re.findall(r"[^\W_]+", fold_text(text).replace("'", ""))
    return tuple(word.removesuffix("s") if len(word) > 3 else word for word in words)


_TOKENS_BY_PHRASE: dict[tuple[str, ...], Token] = {
    **{
        _split_words(phrase): Marker[name]
        for name, phrases in read_vocabulary("marker").items()
        for phrase in phrases
    },
    **{_split_words(phrase): term for term in TERMS.values() for phrase in term.phrases},
}
_KNOWN_WORDS = frozenset(word for phrase in _TOKENS_BY_PHRASE for word in phrase)
_MAX_PHRASE_LENGTH = max(map(len, _TOKENS_BY_PHRASE))


def tokenize_text(text: str) -> list[Token]:
    tokens: list[Token] = []
    for part in _SEPARATOR.split(text):
        if _SEPARATOR.fullmatch(part):
            tokens.append(_MARKERS_BY_SYMBOL.get(part, Marker.STOP))
        else:
            tokens += _match_phrases(tuple(map(_correct_spelling, _split_words(part))))
    return [token for token in tokens if token is not Marker.FILLER]


def is_room_type(token: Token | None) -> bool:
    return isinstance(token, Term) and token.kind is TermKind.ROOM


def _match_phrases(words: tuple[str, ...]) -> list[Token]:
    """Take the longest known phrase at each position."""
    tokens = []
    while words:
        lengths = range(_MAX_PHRASE_LENGTH, 0, -1)
        length = next((length for length in lengths if words[:length] in _TOKENS_BY_PHRASE), 1)
        tokens.append(_TOKENS_BY_PHRASE.get(words[:length], Marker.OTHER_WORD))
        words = words[length:]
    return tokens


def _correct_spelling(word: str) -> str:
    if word in _KNOWN_WORDS or len(word) < MIN_CORRECTED_LENGTH:
        return word
    candidates = [
        known
        for known in _KNOWN_WORDS
        if known[0] == word[0] and len(known) >= MIN_CORRECTED_LENGTH
    ]
    return next(iter(get_close_matches(word, candidates, 1, MIN_SPELLING_SIMILARITY)), word)
