"""The base cloths that `collection.csv` names in its `weave` column."""

from dataclasses import dataclass

from pleatwise.catalog.attributes import Fiber, Pattern
from pleatwise.imaging.material import Sheen
from studio.fabrics.structures import (
    BASKET,
    HERRINGBONE,
    PLAIN,
    TWILL,
    Loops,
    Pile,
    Structure,
    Woven,
    Yarn,
)


@dataclass(frozen=True)
class Weave:
    """`pattern` classifies the cloth when it carries no design."""

    fiber: Fiber
    pattern: Pattern
    structure: Structure
    sheen: Sheen = Sheen.MATTE


FLAX = Yarn(streak=0.055, slub=0.22, fleck=0.035)
COARSE_FLAX = Yarn(streak=0.075, slub=0.22, fleck=0.06)
OPEN_FLAX = Yarn(streak=0.08, slub=0.34, fleck=0.03, slub_length_mm=10)
COTTON = Yarn(streak=0.022, slub=0.05, fleck=0.028)
PALE_COTTON = Yarn(streak=0.06, slub=0.12, fleck=0.05, lightness=0.2)
FILAMENT = Yarn(streak=0.014, fleck=0.006)
TWISTED_FILAMENT = Yarn(streak=0.035, slub=0.06, fleck=0.008, slub_length_mm=16)
RAW_SILK = Yarn(streak=0.055, slub=0.3, fleck=0.012, slub_length_mm=9)
WOOL = Yarn(streak=0.025, fleck=0.05)
PALE_WOOL = Yarn(streak=0.025, fleck=0.05, lightness=0.36)
FLECKED_WOOL = Yarn(streak=0.04, slub=0.55, fleck=0.12, slub_length_mm=1.2)

WEAVES = {
    "linen": Weave(Fiber.LINEN, Pattern.SOLID, Woven(PLAIN, 1.1, FLAX, FLAX, 0.11)),
    "hopsack": Weave(
        Fiber.LINEN, Pattern.TEXTURED, Woven(PLAIN, 2.2, COARSE_FLAX, COARSE_FLAX, 0.26, 0.25)
    ),
    "gauze": Weave(
        Fiber.LINEN, Pattern.TEXTURED, Woven(PLAIN, 1.4, OPEN_FLAX, OPEN_FLAX, 0.14, 0.25)
    ),
    "canvas": Weave(Fiber.COTTON, Pattern.SOLID, Woven(PLAIN, 1.0, COTTON, COTTON, 0.09, 0.08)),
    "twill": Weave(
        Fiber.COTTON,
        Pattern.SOLID,
        Woven(TWILL, 1.0, Yarn(lightness=0.12), COTTON, 0.08, 0.08),
    ),
    "chambray": Weave(Fiber.COTTON, Pattern.TEXTURED, Woven(PLAIN, 1.1, COTTON, PALE_COTTON, 0.08)),
    "basket": Weave(
        Fiber.COTTON, Pattern.TEXTURED, Woven(BASKET, 1.9, PALE_COTTON, COTTON, 0.24, 0.2)
    ),
    "voile": Weave(
        Fiber.VOILE, Pattern.SOLID, Woven(PLAIN, 1.0, TWISTED_FILAMENT, TWISTED_FILAMENT, 0.04)
    ),
    "dupioni": Weave(
        Fiber.SILK, Pattern.TEXTURED, Woven(PLAIN, 1.0, FILAMENT, RAW_SILK, 0.02, 0.06), Sheen.SILK
    ),
    "taffeta": Weave(
        Fiber.SILK,
        Pattern.SOLID,
        Woven(PLAIN, 1.0, FILAMENT, TWISTED_FILAMENT, 0.02, 0.04),
        Sheen.SILK,
    ),
    "velvet": Weave(Fiber.VELVET, Pattern.SOLID, Pile(0.04, 0.017), Sheen.VELVET),
    "corduroy": Weave(Fiber.VELVET, Pattern.TEXTURED, Pile(0.045, 0.015, 5), Sheen.VELVET),
    "flannel": Weave(Fiber.WOOL, Pattern.SOLID, Pile(0.095, 0.022)),
    "wool_twill": Weave(Fiber.WOOL, Pattern.SOLID, Woven(TWILL, 1.2, WOOL, WOOL, 0.08, fuzz=0.03)),
    "wool_herringbone": Weave(
        Fiber.WOOL, Pattern.TEXTURED, Woven(HERRINGBONE, 1.25, PALE_WOOL, WOOL, 0.1, fuzz=0.04)
    ),
    "tweed": Weave(
        Fiber.WOOL,
        Pattern.TEXTURED,
        Woven(TWILL, 1.7, FLECKED_WOOL, FLECKED_WOOL, 0.16, 0.25, fuzz=0.04),
    ),
    "boucle": Weave(Fiber.BOUCLE, Pattern.TEXTURED, Loops(2.1, 0.15)),
}
