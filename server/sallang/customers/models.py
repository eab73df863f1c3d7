from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, Text, func, null, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import CreationTime, Model, UuidPrimaryKey
from sallang.dogs.models import Dog
from sallang.users.models import User


class CustomerNote(Model):
    """Visible to staff only."""

    __tablename__ = "customer_notes"

    id: Mapped[UuidPrimaryKey]
    customer_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    body: Mapped[str]
    created_at: Mapped[CreationTime]


def build_search_key(name: Any) -> ColumnElement[str]:
    """Ignore letter case, character width and spaces. Literals let the indexes match."""
    normalized_name = func.normalize(name, text("NFKC"))
    return func.lower(func.replace(normalized_name, text("' '"), text("''")))


def split_into_pairs(key: Any) -> ColumnElement[Any]:
    """Split "abcde" into "ab", "cd" and "e". A search key contains no space."""
    spaced_key = func.regexp_replace(key, text(r"'(..)(?=.)'"), text(r"'\1 '"), text("'g'"))
    return func.string_to_array(spaced_key, text("' '"), type_=ARRAY(Text))


def list_ngrams(name: Any) -> ColumnElement[Any]:
    """List every substring of one or two characters. Many names are too short for trigrams."""
    key = build_search_key(name)
    pairs = func.array_cat(split_into_pairs(key), split_into_pairs(func.substr(key, text("2"))))
    return func.array_cat(func.string_to_array(key, null()), pairs, type_=ARRAY(Text))


Index("ix_users_display_name_id", User.display_name, User.id)
Index("ix_users_name_ngrams", list_ngrams(User.display_name), postgresql_using="gin")
Index("ix_dogs_name_ngrams", list_ngrams(Dog.name), postgresql_using="gin")
Index("ix_users_reversed_auth_id", func.reverse(User.auth_id))
Index("ix_users_reversed_contact_phone", func.reverse(User.contact_phone))
