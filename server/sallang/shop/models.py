from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import Model, UuidPrimaryKey


class ShopItem(Model):
    __tablename__ = "shop_items"
    __table_args__ = (CheckConstraint("price_krw >= 0", name="price_not_negative"),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    image_key: Mapped[str | None] = mapped_column(ForeignKey("stored_files.key"), index=True)
    price_krw: Mapped[int]
    link_url: Mapped[str]
    sort: Mapped[int]
    visible: Mapped[bool]
