"""Reads a design direction: a preset's name, or free text."""

from itertools import pairwise, takewhile

from pleatwise.advice.direction.descriptions import resolve_descriptions
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.direction.terms import TERMS, Term, TermKind
from pleatwise.advice.direction.tokens import (
    DESCRIPTION_MARKERS,
    Marker,
    Token,
    is_room_type,
    tokenize_text,
)

_DARK, _BLACKOUT, _BRIGHT, _BOLD = (TERMS[it] for it in ("Dark", "Blackout", "Bright", "Bold"))
_TONES_BY_MODIFIER = {"Light": "light", "Dark": "dark"}
_NOUN_KINDS = (TermKind.COLOR, TermKind.MATERIAL)
_MAX_PURPOSE_DISTANCE = 4


def parse_direction(text: str | None) -> Direction:
    """Return the terms of `text`. A term that is both asked for and negated is excluded."""
    tokens = _simplify_markers(resolve_descriptions(_merge_modifiers(tokenize_text(text or ""))))
    negated_indices = _find_negated_indices(tokens)
    terms = [(index, token) for index, token in enumerate(tokens) if isinstance(token, Term)]
    excluded = {term.label: term for index, term in terms if index in negated_indices}
    preferred = {term.label: term for _, term in terms if term.label not in excluded}
    return Direction(
        preferred=tuple(term for term in preferred.values() if not term.is_for_walls),
        excluded=tuple(excluded.values()),
        wall_colors=tuple(term for term in preferred.values() if term.is_for_walls),
    )


def _simplify_markers(tokens: list[Token]) -> list[Token]:
    """To a negation, the markers of a description are words like any other."""
    return [Marker.OTHER_WORD if token in DESCRIPTION_MARKERS else token for token in tokens]


def _merge_modifiers(tokens: list[Token]) -> list[Token]:
    """Make one term of "dark blue". "Dark for naps" means blackout, and "bright red" vivid."""
    merged: list[Token] = []
    for index, token in enumerate(tokens):
        previous = merged[-1] if merged else None
        if token is _DARK and _is_followed_by_purpose(tokens[index + 1 :]):
            merged.append(_BLACKOUT)
        elif not isinstance(token, Term) or token.kind is not TermKind.COLOR:
            merged.append(token)
        elif previous is _BRIGHT:
            merged[-1:] = [token] if token.label == "White" else [_BOLD, token]
        elif isinstance(previous, Term) and previous.label in _TONES_BY_MODIFIER:
            merged[-1] = _add_tone(token, _TONES_BY_MODIFIER[previous.label])
        else:
            merged.append(token)
    return merged


def _is_followed_by_purpose(following: list[Token]) -> bool:
    tokens = _simplify_markers(following[:_MAX_PURPOSE_DISTANCE])
    return next((token for token in tokens if token is not Marker.OTHER_WORD), None) is _BLACKOUT


def _add_tone(color: Term, tone: str) -> Term:
    """A shade such as navy already has its tone."""
    if color.hex is not None:
        return color
    return color.model_copy(update={"label": f"{tone} {color.label}".capitalize(), "tone": tone})


def _find_negated_indices(tokens: list[Token]) -> set[int]:
    """A negation covers the next term of its clause, and the list that this term begins."""
    indices: set[int] = set()
    is_pending = False
    for index, token in enumerate(tokens):
        if token is Marker.TRAILING_NEGATION:
            indices.add(index - 1)
        elif token is Marker.NEGATION:
            is_pending = True
        elif token in (Marker.AFFIRMATION, Marker.COMMA, Marker.STOP):
            is_pending = False
        elif is_pending and isinstance(token, Term) and not is_room_type(token):
            indices.update(range(index, index + _measure_list(token, tokens[index + 1 :])))
            is_pending = False
    return {index for index in indices if not is_room_type(tokens[index])}


def _measure_list(first: Term, following: list[Token]) -> int:
    """Return how many tokens the list that begins with `first` spans."""
    # "No gray, beige or brown" is a list, and "not gray, blue" is a correction.
    run = list(takewhile(lambda token: _is_list_item(first, token), following))
    comma_count = sum(a is Marker.COMMA and isinstance(b, Term) for a, b in pairwise(run))
    term_indices = [index for index, token in enumerate(run) if isinstance(token, Term)]
    is_list = bool(term_indices) and (Marker.OR in run or comma_count > 1)
    length = term_indices[-1] + 2 if is_list else 1

    gap: set[Marker] = set()
    for index in range(length - 1, len(following)):
        token = following[index]
        if isinstance(token, Marker):
            gap.add(token)
        elif _continues_list(first, gap, token):
            length, gap = index + 2, set()
        else:
            break
    return length


def _continues_list(first: Term, gap: set[Marker], term: Term) -> bool:
    """`gap` holds the markers between the list and `term`."""
    if not gap:
        return term.kind in _NOUN_KINDS or term.kind is first.kind
    if gap == {Marker.AND}:
        return term.kind is first.kind
    return Marker.OR in gap and gap <= {Marker.OR, Marker.COMMA, Marker.OTHER_WORD}


def _is_list_item(first: Term, token: Token) -> bool:
    if isinstance(token, Marker):
        return token in (Marker.COMMA, Marker.AND, Marker.OR)
    return token.kind is first.kind or {token.kind, first.kind} <= set(_NOUN_KINDS)
