from pleatwise.catalog.attributes import ColorFamily, Pattern
from pleatwise.catalog.description import FabricResponse
from pleatwise.core.pagination import Page, PageQuery
from pleatwise.core.text import SearchText
from pleatwise.imaging.material import Opacity


class FabricQuery(PageQuery):
    search: SearchText = ""
    color_family: ColorFamily | None = None
    opacity: Opacity | None = None
    pattern: Pattern | None = None


class FabricPage(Page[FabricResponse]):
    pass
