from base64 import urlsafe_b64encode

import pytest
from sqlalchemy import select

from sallang.core.errors import InvalidInputError
from sallang.core.pagination import PageQuery, Paginator
from sallang.dogs.models import Dog

DOG_PAGINATOR = Paginator(select(Dog.name), Dog.created_at, Dog.id)


def test_rows_with_equal_sort_values_appear_once_despite_an_insert(
    owner, create_dog, commit, clock
):
    for name in "ABCDE":
        create_dog(owner, name=name)

    rows, cursor = commit(DOG_PAGINATOR.fetch_page, PageQuery(limit=2))
    clock.advance_time(seconds=1)
    create_dog(owner, name="F")
    while cursor:
        page_rows, cursor = commit(DOG_PAGINATOR.fetch_page, PageQuery(limit=2, cursor=cursor))
        rows += page_rows

    assert sorted(row.name for row in rows) == ["A", "B", "C", "D", "E"]


@pytest.mark.parametrize("cursor", ["x", "한글", "WzEsMl0="])
def test_invalid_cursor_is_refused(commit, cursor):
    with pytest.raises(InvalidInputError, match="cursor"):
        commit(DOG_PAGINATOR.fetch_page, PageQuery(cursor=cursor))


def test_cursor_beyond_the_column_range_returns_422(owner):
    cursor = urlsafe_b64encode(b"[9223372036854775808]").decode()

    assert owner.get("/notifications", query_string={"cursor": cursor}).status_code == 422
