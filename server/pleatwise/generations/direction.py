"""What a design direction means for a preview: cloth fullness and the default hardware."""

import re
from dataclasses import dataclass, replace

from pleatwise.core.text import fold_text
from pleatwise.imaging.style import HardwareFinish


@dataclass(frozen=True)
class Look:
    fullness: float = 1.0
    hardware_finish: HardwareFinish = HardwareFinish.BLACK


_MODERN = Look(0.95, HardwareFinish.BLACK)
_TRADITIONAL = Look(1.2, HardwareFinish.BRASS)
_COASTAL = Look(1.05, HardwareFinish.WOOD)
_MINIMAL = Look(0.85, HardwareFinish.NICKEL)

_LOOKS_BY_WORD = {
    **dict.fromkeys(("modern", "contemporary", "industrial", "sleek", "tailored"), _MODERN),
    **dict.fromkeys(("traditional", "classic", "formal", "elegant", "luxurious"), _TRADITIONAL),
    **dict.fromkeys(("coastal", "beach", "beachy", "rustic", "farmhouse", "boho"), _COASTAL),
    **dict.fromkeys(("minimal", "minimalist", "simple", "scandinavian", "japandi"), _MINIMAL),
}
_FINISHES_BY_WORD = {
    **dict.fromkeys(("iron",), HardwareFinish.BLACK),
    **dict.fromkeys(("brass", "gold"), HardwareFinish.BRASS),
    **dict.fromkeys(("nickel", "silver", "chrome", "steel"), HardwareFinish.NICKEL),
    **dict.fromkeys(("wood", "wooden"), HardwareFinish.WOOD),
}
# A negation covers the rest of its clause.
_CLAUSE_SEPARATOR = re.compile(r"[,.;!?]|\bbut\b", re.IGNORECASE)
_NEGATION = re.compile(r"\b(?:no|not|nothing|never|without|avoid|less|don'?t)\b.*")


def interpret_direction(direction: str | None) -> Look:
    """Return the look of a preset name or of free text; the first style or finish named wins."""
    words = [
        word
        for clause in _CLAUSE_SEPARATOR.split(direction or "")
        for word in re.findall(r"\w+", _NEGATION.sub("", fold_text(clause)))
    ]
    look = next((_LOOKS_BY_WORD[word] for word in words if word in _LOOKS_BY_WORD), Look())
    finishes = (_FINISHES_BY_WORD[word] for word in words if word in _FINISHES_BY_WORD)
    return replace(look, hardware_finish=next(finishes, look.hardware_finish))
