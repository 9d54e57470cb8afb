"""The terms that a direction can contain. Each file in vocabulary/ holds one kind, by label."""

import tomllib
from enum import StrEnum
from pathlib import Path
from typing import Any

from pydantic import BaseModel, ConfigDict

from pleatwise.imaging.style import HardwareFinish, Heading, Length, Mount, Treatment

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
    paints: tuple[str, ...] = ()
    materials: tuple[str, ...] = ()
    lamps: tuple[str, ...] = ()


class Term(BaseModel):
    """A tag is a value of ColorFamily, Tone, Fiber, Pattern, Motif or Opacity, or "high_contrast".

    A fabric or color matches the term if it has one of `tags`, or is near `hex`, and also has
    `tone`. `weights` favor or penalize tags without requiring them. The favorable ones add up
    to at most `max_gain`; the lower it is, the more the room decides.
    """

    model_config = ConfigDict(frozen=True, extra="forbid")

    kind: TermKind
    label: str
    phrases: tuple[str, ...]
    tags: frozenset[str] = frozenset()
    hex: str | None = None
    tone: str | None = None
    weights: dict[str, float] = {}
    max_gain: float = 0.8
    look: Look | None = None
    finish: HardwareFinish | None = None
    treatment: Treatment | None = None
    heading: Heading | None = None
    length: Length | None = None
    mount: Mount | None = None
    is_for_walls: bool = False
    roman_reason: str | None = None
    needs_washable_paint: bool = False

    @property
    def adjective(self) -> str:
        """The label as it is written within a sentence."""
        return self.label if self.label in PROPER_ADJECTIVES else self.label.lower()


def read_vocabulary(name: str) -> dict[str, Any]:
    return tomllib.loads((VOCABULARY_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


TERMS = {
    label: Term(kind=kind, label=label, **fields)
    for kind in TermKind
    for label, fields in read_vocabulary(kind).items()
}
