"""The choices that define a window treatment."""

from dataclasses import dataclass
from enum import StrEnum


class Treatment(StrEnum):
    DRAPERY = "drapery"
    ROMAN = "roman"


class Heading(StrEnum):
    PINCH_PLEAT = "pinch_pleat"
    RIPPLE_FOLD = "ripple_fold"
    GROMMET = "grommet"
    ROD_POCKET = "rod_pocket"
    FLAT = "flat"
    HOBBLED = "hobbled"
    RELAXED = "relaxed"


class Mount(StrEnum):
    INSIDE = "inside"
    OUTSIDE = "outside"


class Length(StrEnum):
    SILL = "sill"
    APRON = "apron"
    FLOOR = "floor"


class OpeningState(StrEnum):
    OPEN = "open"
    HALF_OPEN = "half_open"
    CLOSED = "closed"
    TIED_BACK = "tied_back"


class HardwareFinish(StrEnum):
    BLACK = "black"
    BRASS = "brass"
    NICKEL = "nickel"
    WOOD = "wood"


HEADINGS_BY_TREATMENT = {
    Treatment.DRAPERY: (
        Heading.PINCH_PLEAT,
        Heading.RIPPLE_FOLD,
        Heading.GROMMET,
        Heading.ROD_POCKET,
    ),
    Treatment.ROMAN: (Heading.FLAT, Heading.HOBBLED, Heading.RELAXED),
}
OPENING_STATES_BY_TREATMENT = {
    Treatment.DRAPERY: tuple(OpeningState),
    Treatment.ROMAN: (OpeningState.OPEN, OpeningState.HALF_OPEN, OpeningState.CLOSED),
}


@dataclass(frozen=True)
class Style:
    """A treatment's construction. `fullness` scales the heading's standard cloth width."""

    treatment: Treatment
    heading: Heading
    mount: Mount = Mount.OUTSIDE
    length: Length = Length.FLOOR
    hardware_finish: HardwareFinish = HardwareFinish.BLACK
    fullness: float = 1.0

    def __post_init__(self) -> None:
        if self.heading not in HEADINGS_BY_TREATMENT[self.treatment]:
            raise ValueError(f"heading={self.heading} is invalid for treatment={self.treatment}")
        if self.mount is Mount.INSIDE and self.length is not Length.SILL:
            raise ValueError(f"mount=inside requires length=sill, got length={self.length}")
