"""Phrases that refer to a room, for its owner or for a professional."""

import re
import zlib
from collections.abc import Sequence
from dataclasses import dataclass, field

from pleatwise.advice.room.profile import Feature, RoomProfile, Surface

_FEATURE_PHRASES = {
    Surface.WALL: "{your} {name} walls",
    Surface.FLOOR: "{your} {name} floor",
    Surface.FURNITURE: "the {name} in {your} furnishings",
    Surface.ACCENT: "the touches of {name} in {your} room",
}
_SURFACE_NOUNS = {
    Surface.WALL: "walls",
    Surface.FLOOR: "floor",
    Surface.FURNITURE: "furnishings",
    Surface.ACCENT: "accents",
}


@dataclass
class Writer:
    """Writes the lines of one answer, and uses no template twice while another is left.

    A professional works on a client's room, and reads "the walls" for "your walls".
    """

    room: RoomProfile
    is_professional: bool = False
    _used_templates: list[str] = field(default_factory=list)

    @property
    def possessive(self) -> str:
        return "the" if self.is_professional else "your"

    def describe_feature(self, feature: Feature) -> str:
        """For example "your beige walls" or "the navy in your furnishings"."""
        phrase = _FEATURE_PHRASES[feature.surface]
        return phrase.format(your=self.possessive, name=feature.color_name)

    def write_line(self, templates: Sequence[str], **values: str) -> str:
        """Fill one of `templates`; "{your}" is always available. The room decides which one."""
        colors = "".join(feature.color_name for feature in self.room.features)
        start = zlib.crc32((colors + templates[0]).encode()) % len(templates)
        template = min([*templates[start:], *templates[:start]], key=self._used_templates.count)
        self._used_templates.append(template)
        line = re.sub(
            r"\b([Aa]) (?=[aeio])", r"\1n ", template.format(your=self.possessive, **values)
        )
        return capitalize_first(line).replace("'", "\N{RIGHT SINGLE QUOTATION MARK}")


def name_feature(feature: Feature) -> str:
    """For example "beige walls"."""
    return f"{feature.color_name} {_SURFACE_NOUNS[feature.surface]}"


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]
