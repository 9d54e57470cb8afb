"""Tells what a direction says about the room as it is from what it asks for."""

from itertools import dropwhile, takewhile

from pleatwise.advice.direction.terms import TERMS, Term, TermKind
from pleatwise.advice.direction.tokens import Marker, Token, is_room_type

_CLAUSE_ENDS = (Marker.COMMA, Marker.STOP)
_SURFACES = (Marker.WALL, Marker.FURNISHING)
_ADJECTIVE_KINDS = (TermKind.COLOR, TermKind.MOOD, TermKind.MATERIAL)
_REMEDIES_BY_COMPLAINT = {"Dark": TERMS["Light"], "Cool": TERMS["Warm"]}


def resolve_descriptions(tokens: list[Token]) -> list[Token]:
    """Drop "gray" from "my gray sofa", and read "the room feels cold" as a request for warmth.

    "Match my gray sofa" and "I hate the gray walls" keep their color. In "sage walls", the color
    becomes a request for paint.
    """
    return [
        _resolve_term(token, tokens[:index], tokens[index + 1 :])
        if isinstance(token, Term)
        else token
        for index, token in enumerate(tokens)
    ]


def _resolve_term(term: Term, preceding: list[Token], following: list[Token]) -> Token:
    clause = list(takewhile(lambda token: token not in _CLAUSE_ENDS, reversed(preceding)))
    if not _is_adjective(term) or Marker.NEGATION in clause or Marker.MATCH in clause:
        return term
    previous, subject, *_ = [*dropwhile(_is_adjective, clause), None, None]
    noun = next(dropwhile(_is_adjective, following), None)
    if previous is Marker.COPULA and Marker.INTENT not in clause:
        if subject in _SURFACES:
            return Marker.OTHER_WORD
        if subject in (None, Marker.SPACE) or is_room_type(subject):
            return _REMEDIES_BY_COMPLAINT.get(term.label, term)
    if noun is Marker.WALL and previous is not Marker.POSSESSIVE and term.kind is TermKind.COLOR:
        return term.model_copy(update={"label": f"{term.label} walls", "is_for_walls": True})
    return Marker.OTHER_WORD if noun in _SURFACES else term


def _is_adjective(token: Token) -> bool:
    return isinstance(token, Term) and (token.kind in _ADJECTIVE_KINDS or token.finish is not None)
