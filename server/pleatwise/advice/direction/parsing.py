"""Reads a design direction: a preset's name, or free text."""

from pleatwise.advice.direction.descriptions import resolve_descriptions
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.direction.negation import find_negated_indices
from pleatwise.advice.direction.terms import TERMS, Term, TermKind
from pleatwise.advice.direction.tokens import DESCRIPTION_MARKERS, Marker, Token, tokenize_text

_DARK, _BLACKOUT, _BRIGHT, _BOLD = (TERMS[it] for it in ("Dark", "Blackout", "Bright", "Bold"))
_TONES_BY_MODIFIER = {"Light": "light", "Dark": "dark"}
_MAX_PURPOSE_DISTANCE = 4


def parse_direction(text: str | None) -> Direction:
    """Return the terms of `text`. A term that is both asked for and negated is excluded."""
    tokens = _simplify_markers(resolve_descriptions(_merge_modifiers(tokenize_text(text or ""))))
    negated_indices = find_negated_indices(tokens)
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
