"""Fills the sentences of templates.toml for one concept."""

import tomllib
from dataclasses import dataclass
from pathlib import Path

from pleatwise.advice.candidates import Candidate
from pleatwise.advice.color_names import name_color
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.paints import Paint
from pleatwise.advice.room.profile import Feature, RoomProfile
from pleatwise.advice.wording import Writer

TEMPLATES: dict[str, dict[str, list[str]]] = tomllib.loads(
    Path(__file__).with_name("templates.toml").read_text(encoding="utf-8")
)


@dataclass(frozen=True)
class NoteWriter:
    """`wall` and `fabric` are the concept's choices. If `is_repainted`, it shows `wall`."""

    writer: Writer
    direction: Direction
    wall: Paint
    fabric: Candidate
    is_repainted: bool

    @property
    def room(self) -> RoomProfile:
        return self.writer.room

    def write_feature_sentence(
        self, feature: Feature, note: str, situation: str, **values: str
    ) -> str:
        phrase = self.writer.mention_feature(feature)
        return self.write_sentence(note, situation, feature=phrase, **values)

    def write_sentence(self, note: str, situation: str, **values: str) -> str:
        return self.writer.write_line(
            TEMPLATES[note][situation],
            paint=self.wall.name,
            walls="the new walls" if self.is_repainted else "the walls",
            fabric=self.fabric.fabric.name,
            cloth=f"the {self.fabric.cloth_name}",
            color=name_color(self.fabric.color).name,
            description=self.fabric.description,
            **values,
        )
