"""The curated list of goods, and its editing by staff."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select, update

from sallang.core.database import db, fetch_rows
from sallang.core.errors import ConflictError, NotFoundError
from sallang.images.models import StoredFile
from sallang.images.schemas import STORED_IMAGE_COLUMNS, build_stored_image
from sallang.images.service import attach_images
from sallang.images.tasks import enqueue_file_cleanup
from sallang.shop.models import ShopItem
from sallang.shop.schemas import MAX_ITEM_COUNT, ShopItemInput, ShopItemResponse

SELECT_ITEMS = (
    select(ShopItem.__table__, *STORED_IMAGE_COLUMNS)
    .outerjoin(StoredFile, StoredFile.key == ShopItem.image_key)
    .order_by(ShopItem.sort, ShopItem.id)
)
SELECT_VISIBLE_ITEMS = SELECT_ITEMS.where(ShopItem.visible)
SELECT_ITEM = SELECT_ITEMS.where(ShopItem.id == bindparam("item_id"))
LOCK_ITEMS = select(ShopItem.id, ShopItem.sort).order_by(ShopItem.id).with_for_update()
ITEM_IDS = bindparam("item_ids", type_=ARRAY(Uuid))
UPDATE_ORDER = (
    update(ShopItem)
    .where(ShopItem.id == any_(ITEM_IDS))
    .values(sort=func.array_position(ITEM_IDS, ShopItem.id) - 1)
)


def build_item_response(row: Any) -> ShopItemResponse:
    image = build_stored_image(row) if row.image_key else None
    image_fields = {"image": image, "image_url": image.url if image else None}
    return ShopItemResponse.model_validate(row._asdict() | image_fields)


def list_items(*, includes_hidden: bool) -> list[ShopItemResponse]:
    rows = fetch_rows(SELECT_ITEMS if includes_hidden else SELECT_VISIBLE_ITEMS)
    return [build_item_response(row) for row in rows]


def lock_item(item_id: UUID) -> ShopItem:
    item = db.session.get(ShopItem, item_id, with_for_update=True)
    if item is None:
        raise NotFoundError("shop item", item_id)
    return item


def save_item(user_id: UUID, item: ShopItem, values: ShopItemInput) -> ShopItemResponse:
    attach_images(user_id, [values.image_key], current_keys=[item.image_key], field="imageKey")
    if item.image_key != values.image_key:
        enqueue_file_cleanup([item.image_key])
    for name, value in values:
        setattr(item, name, value)
    db.session.add(item)
    db.session.flush()
    return build_item_response(fetch_rows(SELECT_ITEM, {"item_id": item.id})[0])


def create_item(user_id: UUID, values: ShopItemInput) -> ShopItemResponse:
    """A new item comes first."""
    item_count, min_sort = db.session.execute(select(func.count(), func.min(ShopItem.sort))).one()
    if item_count >= MAX_ITEM_COUNT:
        raise ConflictError(
            "shop_item_limit",
            f"the shop already has {MAX_ITEM_COUNT} items",
            {"maxCount": MAX_ITEM_COUNT},
        )
    return save_item(user_id, ShopItem(sort=(min_sort or 0) - 1), values)


def delete_item(item_id: UUID) -> None:
    item = lock_item(item_id)
    db.session.delete(item)
    enqueue_file_cleanup([item.image_key])


def reorder_items(item_ids: list[UUID]) -> None:
    index_by_id = {item_id: index for index, item_id in enumerate(item_ids)}
    items = fetch_rows(LOCK_ITEMS)
    items.sort(key=lambda item: (index_by_id.get(item.id, len(item_ids)), item.sort))
    db.session.connection().execute(UPDATE_ORDER, {"item_ids": [item.id for item in items]})
