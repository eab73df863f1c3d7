"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from functools import cache, lru_cache
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import bindparam, tuple_

from sallang.core.database import fetch_rows, inline_constant
from sallang.core.errors import InvalidInputError
from sallang.core.request_parsing import check_input_value
from sallang.core.schemas import RequestSchema, ResponseSchema

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")


class PageQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=500)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ResponseSchema, Generic[Item]):
    """Subclass it to name the OpenAPI type: `class PostPage(Page[PostResponse])`."""

    items: list[Item]
    next_cursor: str | None = None


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    return TypeAdapter(tuple[value_types])  # type: ignore[valid-type]


@lru_cache(maxsize=256)
def add_limit(statement: Any, row_count: int) -> Any:
    return statement.limit(inline_constant(row_count))


class Paginator:
    """Pages `statement` by `sort_columns`, which are not nullable and end with a unique column.

    `statement` selects columns, not entities.
    Create it at module level with `bindparam` placeholders, so that it is compiled once.
    """

    def __init__(self, statement: Any, *sort_columns: Any, is_descending: bool = True) -> None:
        self._sort_columns = sort_columns
        self._cursor_names = [f"cursor_{index}" for index in range(len(sort_columns))]
        named_columns = list(zip(self._cursor_names, sort_columns, strict=True))
        sort_key = tuple_(*sort_columns)
        cursor_key = tuple_(*(bindparam(name, type_=column.type) for name, column in named_columns))
        self._first_page = statement.add_columns(
            *(column.label(name) for name, column in named_columns)
        ).order_by(*(column.desc() if is_descending else column for column in sort_columns))
        self._next_page = self._first_page.where(
            sort_key < cursor_key if is_descending else sort_key > cursor_key
        )

    def fetch_page(self, query: PageQuery, **parameters: object) -> tuple[list[Any], str | None]:
        """Return the rows and the next cursor."""
        statement = self._next_page if query.cursor else self._first_page
        if query.cursor:
            parameters |= self._decode_cursor(query.cursor)
        rows = fetch_rows(add_limit(statement, query.limit + 1), parameters)
        if len(rows) <= query.limit:
            return rows, None
        cursor_values = [getattr(rows[query.limit - 1], name) for name in self._cursor_names]
        return rows[: query.limit], urlsafe_b64encode(to_json(cursor_values)).decode()

    def _decode_cursor(self, cursor: str) -> dict[str, object]:
        value_types = tuple(column.type.python_type for column in self._sort_columns)
        try:
            values = get_cursor_adapter(value_types).validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidInputError(
                "invalid_cursor", "cursor is not a nextCursor of this list", field="cursor"
            ) from error
        check_input_value(list(values))
        return dict(zip(self._cursor_names, values, strict=True))
