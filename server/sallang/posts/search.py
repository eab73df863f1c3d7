"""Finds the posts that contain every word of a search, newest first.

Two queries give the same result. A frequent word is found fastest by scanning from the newest
post, and a rare one through the bigram index. PostgreSQL cannot estimate a word's frequency from
its bigrams, so a sample of recent posts selects the query.
"""

import unicodedata
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, bindparam, exists, func, select

from sallang.core.database import fetch_rows, inline_constant
from sallang.core.pagination import Paginator
from sallang.posts.feed import SELECT_BOARD_POSTS, build_post_responses
from sallang.posts.models import Post
from sallang.posts.schemas import PostListQuery, PostPage

SAMPLE_SIZE = 500
FREQUENT_MATCH_COUNT = 5

LOWERCASE_SEARCH = func.lower(bindparam("search", type_=Text))


def contains_every_word(text_column: Any) -> ColumnElement[bool]:
    word = func.string_to_table(LOWERCASE_SEARCH, " ").column_valued("word")
    return ~exists(select(word).where(func.strpos(text_column, word) == 0))


SAMPLE = (
    select(Post.search_text)
    .where(Post.board == bindparam("board"))
    .order_by(Post.created_at.desc())
    .limit(inline_constant(SAMPLE_SIZE))
    .subquery()
)
# Returns a row only if the sample has FREQUENT_MATCH_COUNT matches.
SELECT_FREQUENT_MATCH = (
    select(SAMPLE)
    .where(contains_every_word(SAMPLE.c.search_text))
    .offset(inline_constant(FREQUENT_MATCH_COUNT - 1))
    .limit(inline_constant(1))
)
SELECT_MATCHES = SELECT_BOARD_POSTS.where(contains_every_word(Post.search_text))
SCAN_PAGINATOR = Paginator(SELECT_MATCHES, Post.created_at, Post.id)
INDEX_PAGINATOR = Paginator(
    SELECT_MATCHES.where(Post.search_bigrams.contains(func.extract_bigrams(LOWERCASE_SEARCH))),
    Post.created_at,
    Post.id,
)


def search_posts(viewer_id: UUID, query: PostListQuery) -> PostPage:
    words = unicodedata.normalize("NFKC", query.search).split()
    parameters = {"viewer_id": viewer_id, "board": query.board, "search": " ".join(words)}
    has_bigram = any(len(word) > 1 for word in words)
    is_rare = has_bigram and not fetch_rows(SELECT_FREQUENT_MATCH, parameters)
    paginator = INDEX_PAGINATOR if is_rare else SCAN_PAGINATOR
    rows, next_cursor = paginator.fetch_page(query, **parameters)
    return PostPage(items=build_post_responses(rows), next_cursor=next_cursor)
