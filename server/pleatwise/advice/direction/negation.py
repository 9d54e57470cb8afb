"""Finds the terms that a direction's negations cover."""

from itertools import pairwise, takewhile

from pleatwise.advice.direction.terms import Term, TermKind
from pleatwise.advice.direction.tokens import Marker, Token, is_room_type

_NOUN_KINDS = (TermKind.COLOR, TermKind.MATERIAL)


def find_negated_indices(tokens: list[Token]) -> set[int]:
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
