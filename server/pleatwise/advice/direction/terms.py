"""The terms that a direction can contain. Each file in vocabulary/ holds one kind, by label."""

import tomllib
from enum import StrEnum
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from pleatwise.imaging.style import HardwareFinish, Heading, Treatment

VOCABULARY_DIRECTORY = Path(__file__).with_name("vocabulary")
PROPER_ADJECTIVES = ("Scandinavian", "Japandi", "Mediterranean")


class TermKind(StrEnum):
    STYLE = "style"
    COLOR = "color"
    MOOD = "mood"
    MATERIAL = "material"
    OPACITY = "opacity"
    ROOM = "room"
    CONSTRUCTION = "construction"


class Look(BaseModel):
    """How a style builds a treatment, and what it suggests for the rest of the room."""

    model_config = ConfigDict(frozen=True, extra="forbid")

    fullness: float = 1.0
    finish: HardwareFinish = HardwareFinish.BLACK
    heading: Heading | None = None
    fold: Heading | None = None
    materials: str | None = None
    lamp: str | None = None


class Term(BaseModel):
    """A tag is a value of ColorFamily, Tone, Fiber, Pattern, Motif or Opacity.

    A fabric or color matches the term if it has one of `tags`, or is near `hex`, and also has
    `tone`. `weights` favor or penalize tags without requiring them.
    """

    model_config = ConfigDict(frozen=True, extra="forbid")

    kind: TermKind
    label: str
    phrases: tuple[str, ...]
    tags: frozenset[str] = frozenset()
    hex: str | None = None
    tone: str | None = None
    weights: dict[str, float] = {}
    look: Look | None = None
    finish: HardwareFinish | None = None
    treatment: Treatment | None = None
    roman_reason: str | None = None

    @property
    def adjective(self) -> str:
        """The label as it is written within a sentence."""
        return self.label if self.label in PROPER_ADJECTIVES else self.label.lower()


def _load_terms(kind: TermKind) -> list[Term]:
    entries = tomllib.loads((VOCABULARY_DIRECTORY / f"{kind}.toml").read_text(encoding="utf-8"))
    return [Term(kind=kind, label=label, **fields) for label, fields in entries.items()]


TERMS = {term.label: term for kind in TermKind for term in _load_terms(kind)}
