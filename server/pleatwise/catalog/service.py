from collections.abc import Collection
from typing import Annotated

from pydantic import Field, TypeAdapter
from sqlalchemy import ARRAY, Text, any_, bindparam, select
from sqlalchemy.orm import Session

from pleatwise.catalog.description import FabricId, FabricResponse, SwatchSize
from pleatwise.catalog.errors import FabricNotFoundError, FabricUnavailableError
from pleatwise.catalog.images import load_swatch
from pleatwise.catalog.models import Fabric
from pleatwise.catalog.schemas import FabricPage, FabricQuery
from pleatwise.catalog.search import build_search_conditions
from pleatwise.core.context import Context
from pleatwise.core.pagination import SortKey, fetch_page

_DISPLAY_ORDER = SortKey(
    (Fabric.position, Fabric.id),
    TypeAdapter(tuple[Annotated[int, Field(ge=0, lt=2**31)], FabricId]),
    descending=False,
)
_SELECT_DESCRIPTIONS = select(
    *(column for column in Fabric.__table__.c if column.key in FabricResponse.model_fields)
).where(Fabric.id == any_(bindparam("ids", type_=ARRAY(Text))))


def list_fabrics(context: Context, query: FabricQuery) -> FabricPage:
    filters = query.model_dump(include={"color_family", "opacity", "pattern"}, exclude_none=True)
    statement = (
        select(Fabric)
        .filter_by(active=True, **filters)
        .where(*build_search_conditions(query.search))
    )
    with context.database() as session:
        page = fetch_page(session, statement, _DISPLAY_ORDER, query)
    return FabricPage(items=page.items, next_cursor=page.next_cursor)


def get_fabric(context: Context, fabric_id: str) -> Fabric:
    """Return the fabric, even if it is inactive."""
    with context.database() as session:
        fabric = session.get(Fabric, fabric_id)
    if fabric is None:
        raise FabricNotFoundError
    return fabric


def get_swatch(context: Context, fabric_id: str, size: SwatchSize) -> bytes:
    return load_swatch(context.storage, get_fabric(context, fabric_id), size)


def fetch_fabrics(session: Session, fabric_ids: Collection[str]) -> dict[str, Fabric]:
    fabrics = session.scalars(select(Fabric).where(Fabric.id.in_(fabric_ids)))
    return {fabric.id: fabric for fabric in fabrics}


def fetch_descriptions(session: Session, fabric_ids: Collection[str]) -> dict[str, FabricResponse]:
    rows = session.execute(_SELECT_DESCRIPTIONS, {"ids": list(fabric_ids)})
    return {row.id: FabricResponse(**row._asdict()) for row in rows}


def fetch_active_fabrics(session: Session) -> list[Fabric]:
    statement = select(Fabric).where(Fabric.active).order_by(Fabric.position, Fabric.id)
    return list(session.scalars(statement))


def check_fabrics_selectable(session: Session, fabric_ids: Collection[str]) -> None:
    fabrics = fetch_descriptions(session, fabric_ids)
    for fabric_id in fabric_ids:
        if fabric_id not in fabrics or not fabrics[fabric_id].active:
            raise FabricUnavailableError(f"The fabric {fabric_id} is unknown or inactive")
