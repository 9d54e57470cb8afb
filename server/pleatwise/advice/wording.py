"""Phrases that refer to a room, for its owner or for a professional."""

import hashlib
import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field

from pleatwise.advice.room.profile import Feature, RoomProfile, Surface

# A floor of less chroma is as likely a rug.
MIN_BARE_FLOOR_CHROMA = 20
MAX_NAMED_MENTION_COUNT = 2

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
    _used_phrases: list[str] = field(default_factory=list)
    _mention_counts: Counter[Feature] = field(default_factory=Counter)

    def mention_feature(self, feature: Feature) -> str:
        """Describe `feature`. A surface's main color is left out once it is familiar."""
        self._mention_counts[feature] += 1
        is_familiar = self._mention_counts[feature] > MAX_NAMED_MENTION_COUNT
        is_main_color = feature == self.room.get_feature(feature.surface)
        if is_familiar and is_main_color and feature.surface in (Surface.WALL, Surface.FURNITURE):
            return f"{{your}} {_SURFACE_NOUNS[feature.surface]}"
        return _describe_feature(feature)

    def has_mentioned(self, feature: Feature) -> bool:
        return feature in self._mention_counts

    def write_line(self, templates: Sequence[str], **values: str) -> str:
        """Fill one of `templates`. Both they and `values` may contain "{your}"."""
        template = self.choose_phrase(templates, key="".join(values.values()))
        line = template.format(your="{your}", **values)
        line = line.replace("{your}", "the" if self.is_professional else "your")
        line = re.sub(r"\b([Aa]) (?=[aeio])", r"\1n ", line)
        return capitalize_first(line).replace("'", "\N{RIGHT SINGLE QUOTATION MARK}")

    def choose_phrase(self, phrases: Sequence[str], key: str = "") -> str:
        """Return one of the least used `phrases`. The room's colors and `key` decide which."""
        colors = "".join(feature.color.hex for feature in self.room.features)
        digest = hashlib.blake2s((colors + key + phrases[0]).encode()).digest()
        start = digest[0] % len(phrases)
        phrase = min([*phrases[start:], *phrases[:start]], key=self._used_phrases.count)
        self._used_phrases.append(phrase)
        return phrase


def _describe_feature(feature: Feature) -> str:
    """For example "{your} beige walls" or "the pale tones in {your} furnishings"."""
    name = feature.color_name
    noun = f"{name.removesuffix('-toned')} tones" if feature.is_ambiguous else name
    if feature.surface is Surface.FURNITURE:
        return f"the {noun} in {{your}} furnishings"
    if feature.surface is Surface.FLOOR and feature.color.chroma < MIN_BARE_FLOOR_CHROMA:
        return f"the {noun} underfoot"
    return f"{{your}} {name_feature(feature)}"


def name_feature(feature: Feature) -> str:
    """For example "beige walls"."""
    return f"{feature.color_name} {_SURFACE_NOUNS[feature.surface]}"


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]
