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


def split_search_key(name: Any) -> ColumnElement[Any]:
    """Characters are indexed rather than trigrams, as many names have only two characters."""
    return func.string_to_array(build_search_key(name), null(), type_=ARRAY(Text))


Index("ix_users_display_name_id", User.display_name, User.id)
Index("ix_users_name_characters", split_search_key(User.display_name), postgresql_using="gin")
Index("ix_dogs_name_characters", split_search_key(Dog.name), postgresql_using="gin")
Index("ix_users_reversed_auth_id", func.reverse(User.auth_id))
Index("ix_users_reversed_contact_phone", func.reverse(User.contact_phone))
