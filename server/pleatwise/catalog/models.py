from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from pleatwise.catalog.attributes import ColorFamily, Fiber, Motif, Pattern
from pleatwise.core.database import Model
from pleatwise.imaging.material import Opacity, Sheen


class Fabric(Model):
    """Rows are deactivated, never deleted, since past generations refer to them.

    `position` is the display order. In `search_text`, a space precedes every word.
    """

    __tablename__ = "fabrics"

    id: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
    name: Mapped[str]
    description: Mapped[str]
    search_text: Mapped[str]
    color_family: Mapped[ColorFamily]
    hex: Mapped[str]
    opacity: Mapped[Opacity]
    pattern: Mapped[Pattern]
    fiber: Mapped[Fiber]
    sheen: Mapped[Sheen]
    tile_width_m: Mapped[float]
    tile_height_m: Mapped[float]
    motif: Mapped[Motif | None]
    repeat_width_m: Mapped[float | None]
    repeat_height_m: Mapped[float | None]
    print_colors: Mapped[list[str]] = mapped_column(ARRAY(Text))
