"""The vocabulary that describes a catalog fabric."""

from enum import StrEnum


class ColorFamily(StrEnum):
    WHITE = "white"
    BEIGE = "beige"
    GRAY = "gray"
    BLACK = "black"
    BROWN = "brown"
    RED = "red"
    PINK = "pink"
    ORANGE = "orange"
    YELLOW = "yellow"
    GREEN = "green"
    BLUE = "blue"
    PURPLE = "purple"


class Pattern(StrEnum):
    SOLID = "solid"
    TEXTURED = "textured"
    PRINT = "print"


class Fiber(StrEnum):
    LINEN = "linen"
    COTTON = "cotton"
    VELVET = "velvet"
    SILK = "silk"
    WOOL = "wool"
    BOUCLE = "boucle"
    VOILE = "voile"


class Motif(StrEnum):
    STRIPE = "stripe"
    CHECK = "check"
    HERRINGBONE = "herringbone"
    TRELLIS = "trellis"
    IKAT = "ikat"
    BOTANICAL = "botanical"
    GEOMETRIC = "geometric"
