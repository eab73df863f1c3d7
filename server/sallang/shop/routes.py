from uuid import UUID

from flask import Blueprint

from sallang.shop import service
from sallang.shop.schemas import ShopItemInput, ShopItemOrder, ShopItemPage, ShopItemResponse
from sallang.users.access import get_current_user, staff_endpoint, user_endpoint

blueprint = Blueprint("shop", __name__)


@blueprint.get("/shop-items")
@user_endpoint()
def list_shop_items() -> ShopItemPage:
    """The visible items, in one page."""
    return ShopItemPage(items=service.list_items(includes_hidden=False))


@blueprint.get("/staff/shop-items")
@staff_endpoint()
def list_staff_shop_items() -> ShopItemPage:
    """All items, in one page."""
    return ShopItemPage(items=service.list_items(includes_hidden=True))


@blueprint.post("/staff/shop-items")
@staff_endpoint(status=201)
def create_shop_item(json: ShopItemInput) -> ShopItemResponse:
    return service.create_item(get_current_user().id, json)


@blueprint.put("/staff/shop-items/<uuid:item_id>")
@staff_endpoint()
def update_shop_item(item_id: UUID, json: ShopItemInput) -> ShopItemResponse:
    return service.save_item(get_current_user().id, service.lock_item(item_id), json)


@blueprint.delete("/staff/shop-items/<uuid:item_id>")
@staff_endpoint()
def delete_shop_item(item_id: UUID) -> None:
    service.delete_item(item_id)


@blueprint.put("/staff/shop-item-order")
@staff_endpoint()
def reorder_shop_items(json: ShopItemOrder) -> None:
    service.reorder_items(json.item_ids)
