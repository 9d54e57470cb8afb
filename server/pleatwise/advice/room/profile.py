"""What the advice knows about a room."""

import math
from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property

from pleatwise.advice.color import Color
from pleatwise.advice.color_names import is_neutral, name_color, name_color_broadly

UNDEREXPOSED_BRIGHTNESS = 0.3
DIM_BRIGHTNESS = 0.39
BRIGHT_BRIGHTNESS = 0.6
WARM_WARMTH = 0.55
COOL_WARMTH = 0.17
CALM_BUSYNESS = 0.33
BUSY_BUSYNESS = 0.58


class Surface(StrEnum):
    """The scene does not tell one piece of furniture from another, so no text names one."""

    WALL = "wall"
    FLOOR = "floor"
    FURNITURE = "furniture"
    ACCENT = "accent"


@dataclass(frozen=True)
class Feature:
    """A color of the room under neutral light. `share` is its fraction of the visible interior.

    If `is_ambiguous`, the photo does not settle the color's name, and the text uses a broad one.
    """

    surface: Surface
    color: Color
    share: float
    is_ambiguous: bool = False

    @property
    def color_name(self) -> str:
        if self.is_ambiguous:
            return name_color_broadly(self.color)
        name = name_color(self.color)
        return name.name if self.surface is Surface.ACCENT else name.surface_name

    @property
    def prominence(self) -> float:
        """How strongly the color draws the eye."""
        return self.color.chroma * math.sqrt(self.share)


@dataclass(frozen=True)
class WindowProfile:
    """The main window, in meters.

    `obstruction` is the fraction of the wall below it that furniture hides, or None if that wall
    is outside the photo. `side_clearance` is the distance to the nearer corner of the room.
    `is_whole` is false if the photo cuts the window off, which makes its proportions unknown.
    """

    width: float
    height: float
    sill_height: float
    side_clearance: float
    obstruction: float | None
    is_whole: bool


@dataclass(frozen=True)
class RoomProfile:
    """`brightness` and `busyness` are 0 to 1. `warmth` is -1 (cool) to 1 (warm); gray is 0.

    `features` lists the colors of each surface from the largest. A surface that the photo barely
    shows has none.
    """

    features: tuple[Feature, ...]
    brightness: float
    warmth: float
    busyness: float
    window: WindowProfile | None

    def list_features(self, *surfaces: Surface) -> list[Feature]:
        return [feature for feature in self.features if feature.surface in surfaces]

    def get_feature(self, surface: Surface) -> Feature | None:
        return next(iter(self.list_features(surface)), None)

    @cached_property
    def colored_features(self) -> list[Feature]:
        """The features that are not neutral, from the most noticeable."""
        features = [feature for feature in self.features if not is_neutral(feature.color)]
        return sorted(features, key=lambda feature: -feature.prominence)

    @property
    def is_underexposed(self) -> bool:
        return self.brightness < UNDEREXPOSED_BRIGHTNESS

    @property
    def is_dim(self) -> bool:
        return self.brightness < DIM_BRIGHTNESS

    @property
    def is_bright(self) -> bool:
        return self.brightness > BRIGHT_BRIGHTNESS

    @property
    def light_level(self) -> str:
        return "dim" if self.is_dim else "bright" if self.is_bright else "moderate"

    @property
    def is_warm(self) -> bool:
        return self.warmth > WARM_WARMTH

    @property
    def is_cool(self) -> bool:
        return self.warmth < COOL_WARMTH

    @property
    def is_calm(self) -> bool:
        """An underexposed photo has few edges, whatever the room holds."""
        return self.busyness < CALM_BUSYNESS and not self.is_underexposed

    @property
    def is_busy(self) -> bool:
        return self.busyness > BUSY_BUSYNESS
