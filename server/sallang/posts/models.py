from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Integer, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import CreationTime, Model, UuidPrimaryKey

NORMALIZED_BODY = "lower(normalize(body, NFKC))"


class Board(StrEnum):
    COMMUNITY = "community"
    FRIENDS = "friends"


class ReportableContent(Model):
    """The columns that posts and comments share."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    body: Mapped[str]
    hidden: Mapped[bool] = mapped_column(default=False)
    # When it entered the staff queue. Null while no report awaits review.
    reported_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]


class Post(ReportableContent):
    """Like and comment counts are not stored, so a cascading delete cannot make them stale."""

    __tablename__ = "posts"
    __table_args__ = (
        CheckConstraint("board = 'friends' OR dog_id IS NULL", name="dog_only_on_friends"),
        Index(None, "board", "created_at", "id"),
        Index(None, "reported_at", "id", postgresql_where=text("reported_at IS NOT NULL")),
        Index(
            None, "search_bigrams", postgresql_using="gin", postgresql_with={"fastupdate": "off"}
        ),
    )

    board: Mapped[Board]
    dog_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("dogs.id", ondelete="CASCADE"), index=True
    )
    # Posted by staff about a customer's dog.
    is_visitor_post: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = mapped_column(
        Computed(NORMALIZED_BODY, persisted=True), deferred=True
    )
    # Bigrams, since many Korean, Japanese and Chinese words are too short for pg_trgm.
    search_bigrams: Mapped[list[int]] = mapped_column(
        ARRAY(Integer),
        Computed(f"extract_bigrams({NORMALIZED_BODY})", persisted=True),
        deferred=True,
    )


class PostImage(Model):
    __tablename__ = "post_images"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    image_key: Mapped[str] = mapped_column(ForeignKey("stored_files.key"), index=True)


class PostLike(Model):
    __tablename__ = "post_likes"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Comment(ReportableContent):
    __tablename__ = "comments"
    __table_args__ = (
        Index(None, "post_id", "created_at", "id"),
        Index(None, "reported_at", "id", postgresql_where=text("reported_at IS NOT NULL")),
    )

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))


class Report(Model):
    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("num_nonnulls(post_id, comment_id) = 1", name="one_target"),
        UniqueConstraint("post_id", "reporter_id"),
        UniqueConstraint("comment_id", "reporter_id"),
    )

    id: Mapped[UuidPrimaryKey]
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    comment_id: Mapped[UUID | None] = mapped_column(ForeignKey("comments.id", ondelete="CASCADE"))
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # One of the app's reason codes, or free text.
    reason: Mapped[str]
    is_reviewed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class UserBlock(Model):
    __tablename__ = "user_blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreationTime]
