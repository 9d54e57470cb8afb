"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from pleatwise.core.errors import ValidationFailedError
from pleatwise.core.schemas import Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")

_TIME_AND_ID = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(Schema):
    cursor: Annotated[str, Field(max_length=400)] = ""
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


@dataclass(frozen=True)
class SortKey:
    """A unique ordering. `adapter` validates the tuple of the values of `columns` in a cursor."""

    columns: tuple[InstrumentedAttribute[Any], ...]
    adapter: TypeAdapter[Any] = _TIME_AND_ID
    descending: bool = True


def fetch_page(
    session: Session, statement: Select[Item], sort_key: SortKey, query: PageQuery
) -> Page[Any]:
    """Return the rows of `statement` that follow `query.cursor` in the order of `sort_key`."""
    columns = sort_key.columns
    if query.cursor:
        key, last_key = tuple_(*columns), _decode_cursor(query.cursor, sort_key)
        statement = statement.where(key < last_key if sort_key.descending else key > last_key)
    ordering = [column.desc() if sort_key.descending else column.asc() for column in columns]
    rows = list(session.scalars(statement.order_by(*ordering).limit(query.limit + 1)))
    items = rows[: query.limit]
    next_cursor = encode_cursor(items[-1], sort_key) if len(rows) > query.limit else None
    return Page(items=items, next_cursor=next_cursor)


def encode_cursor(row: object, sort_key: SortKey) -> str:
    values = tuple(getattr(row, column.key) for column in sort_key.columns)
    return urlsafe_b64encode(sort_key.adapter.dump_json(values)).decode()


def _decode_cursor(cursor: str, sort_key: SortKey) -> Any:
    try:
        return sort_key.adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ValidationFailedError("query.cursor: not a nextCursor of this list") from error
