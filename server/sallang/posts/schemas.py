from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import Field

from sallang.core.pagination import Page, PageQuery
from sallang.core.schemas import RequestSchema, ResponseSchema
from sallang.dogs.schemas import DogAppearance
from sallang.images.schemas import ImageKey, StoredImage
from sallang.posts.models import Board
from sallang.users.models import STAFF_ROLES, User

MAX_POST_LENGTH = 2000
MAX_COMMENT_LENGTH = 500
MAX_REASON_LENGTH = 200
MAX_SEARCH_LENGTH = 100
MAX_IMAGE_COUNT = 6


class Author(ResponseSchema):
    id: UUID
    display_name: str
    is_staff: bool


class AuthorPage(Page[Author]):
    pass


# Join `User`, select these, and pass each row to `build_author`.
AUTHOR_COLUMNS = (User.id.label("author_id"), User.display_name, User.role)


def build_author(row: Any) -> Author:
    return Author(id=row.author_id, display_name=row.display_name, is_staff=row.role in STAFF_ROLES)


class PostDog(ResponseSchema):
    """The part of a dog's profile that other customers may see."""

    id: UUID
    name: str
    photo_url: str | None
    appearance: DogAppearance


class VisitorDogPage(Page[PostDog]):
    pass


class PostListQuery(PageQuery):
    board: Board = Board.COMMUNITY
    search: str = Field(default="", max_length=MAX_SEARCH_LENGTH)


class PostUpdate(RequestSchema):
    """`body` may be empty if the post has an image. Omitting `imageKeys` keeps the images."""

    body: str = Field(max_length=MAX_POST_LENGTH)
    image_keys: list[ImageKey] | None = Field(default=None, max_length=MAX_IMAGE_COUNT)


class PostCreate(PostUpdate):
    """Only the friends board reads `dogId`."""

    board: Board
    dog_id: UUID | None = None


class PostResponse(ResponseSchema):
    id: UUID
    board: Board
    author_id: UUID
    author: Author
    dog_id: UUID | None
    dog: PostDog | None
    is_visitor_post: bool
    hidden: bool
    body: str
    image_keys: list[str]
    images: list[StoredImage]
    like_count: int
    is_liked: bool
    comment_count: int
    created_at: datetime
    edited_at: datetime | None


class PostPage(Page[PostResponse]):
    pass


class CommentRequest(RequestSchema):
    body: str = Field(min_length=1, max_length=MAX_COMMENT_LENGTH)


class CommentResponse(ResponseSchema):
    id: UUID
    post_id: UUID
    author_id: UUID
    author: Author
    body: str
    created_at: datetime
    edited_at: datetime | None


class CommentPage(Page[CommentResponse]):
    pass


class ReportCreate(RequestSchema):
    reason: str = Field(min_length=1, max_length=MAX_REASON_LENGTH)


class ReportResponse(ResponseSchema):
    id: UUID
    post_id: UUID | None
    comment_id: UUID | None
    reporter_id: UUID
    reason: str


class ContentKind(StrEnum):
    POST = "post"
    COMMENT = "comment"


class ReportedContentResponse(ResponseSchema):
    """`reasons` has one entry per report that awaits review, oldest first."""

    id: UUID
    kind: ContentKind
    author: Author
    is_author_suspended: bool
    body: str
    images: list[StoredImage]
    hidden: bool
    reasons: list[str]
    created_at: datetime


class ReportedContentPage(Page[ReportedContentResponse]):
    pass
