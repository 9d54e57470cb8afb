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
    becomes a request for paint. "Beige is too dull" negates beige.
    """
    resolved = list(tokens)
    for index, token in enumerate(tokens):
        following = tokens[index + 1 :]
        if not (isinstance(token, Term) and _is_adjective(token)):
            continue
        if following[:2] == [Marker.COPULA, Marker.NEGATION]:
            resolved[index + 1] = Marker.TRAILING_NEGATION
        else:
            resolved[index] = _resolve_term(token, tokens[:index], following)
    return resolved


def _resolve_term(term: Term, preceding: list[Token], following: list[Token]) -> Token:
    clause = list(takewhile(lambda token: token not in _CLAUSE_ENDS, reversed(preceding)))
    if Marker.NEGATION in clause or Marker.MATCH in clause:
        return term
    previous, subject, *_ = [*dropwhile(_is_adjective, clause), None, None]
    noun = next(dropwhile(_is_adjective, following), None)
    if previous is Marker.COPULA and Marker.INTENT not in clause:
        if subject in _SURFACES:
            return Marker.OTHER_WORD
        if subject in (None, Marker.SPACE) or is_room_type(subject):
            return _REMEDIES_BY_COMPLAINT.get(term.label, term)
    precedes_walls = noun is Marker.WALL and previous is not Marker.POSSESSIVE
    follows_walls = previous is Marker.WALL and noun in (None, Marker.AND, *_CLAUSE_ENDS)
    if term.kind is TermKind.COLOR and (precedes_walls or follows_walls):
        return term.model_copy(update={"label": f"{term.label} walls", "is_for_walls": True})
    return Marker.OTHER_WORD if noun in _SURFACES else term


def _is_adjective(token: Token) -> bool:
    return isinstance(token, Term) and (token.kind in _ADJECTIVE_KINDS or token.finish is not None)
