"""The venue, prices, the staff board and the shop."""

from datetime import timedelta
from uuid import uuid4

from dev.operations.definitions import (
    Example,
    ExampleContext,
    PathParameters,
    Values,
    refer_to_result,
)

ANNOUNCEMENT = {"title": "설 연휴 안내", "body": "연휴에도 정상 운영해요.", "isPinned": True}
SHOP_ITEM = {"name": "노즈워크 매트", "priceKrw": 19000, "linkUrl": "https://example.com/mat"}
CAPACITY = {"playroom": 12, "daycare": 25, "hotel": 10, "grooming": 1, "groomingDurationMin": 120}


def build_breed_group(_context: ExampleContext) -> Values:
    return {"name": uuid4().hex[:20], "breeds": ["poodle", "bichon_frise"]}


def build_breed_group_path(context: ExampleContext) -> Values:
    return {"group_id": context.get_result("createBreedGroup")["id"]}


def build_special_date(context: ExampleContext) -> Values:
    return {"date": context.free_date, "peakServices": ["hotel"], "peakSurchargeKrw": 10000}


def build_shop_order(context: ExampleContext) -> Values:
    return {"itemIds": [item["id"] for item in context.get_result("listStaffShopItems")["items"]]}


PATH_PARAMETERS: PathParameters = {
    "announcement_id": refer_to_result("createAnnouncement"),
    "item_id": refer_to_result("createShopItem"),
}

EXAMPLES = {
    "getVenue": Example("owner"),
    "updateVenue": Example("staff", lambda context: context.get_result("getVenue")),
    "getCapacity": Example("staff"),
    "updateCapacity": Example("staff", CAPACITY),
    "saveSpecialDate": Example("staff", build_special_date),
    "deleteSpecialDate": Example(
        "staff", query=lambda context: {"date": context.free_date}, requires=("saveSpecialDate",)
    ),
    "listAnnouncements": Example("owner"),
    "createAnnouncement": Example("staff", ANNOUNCEMENT),
    "updateAnnouncement": Example("staff", {**ANNOUNCEMENT, "title": "연휴 안내"}),
    "deleteAnnouncement": Example("staff"),
    "pushAnnouncement": Example("staff"),
    "getPriceList": Example("owner"),
    "updatePriceList": Example(
        "staff", {"rules": [{"service": "daycare", "sizeClass": "M", "baseKrw": 30000}]}
    ),
    "createBreedGroup": Example("staff", build_breed_group),
    "updateBreedGroup": Example("staff", build_breed_group, path=build_breed_group_path),
    "deleteBreedGroup": Example("staff", path=build_breed_group_path),
    "getStaffBoard": Example("staff", query=lambda context: {"date": context.free_date}),
    "getStaffBoard:today": Example("staff"),
    "getStaffBoard:tomorrow": Example(
        "staff", query=lambda context: {"date": context.today + timedelta(days=1)}
    ),
    "listPendingRequests": Example("staff"),
    "listShopItems": Example("owner"),
    "listStaffShopItems": Example("staff"),
    "createShopItem": Example("staff", SHOP_ITEM),
    "updateShopItem": Example("staff", {**SHOP_ITEM, "visible": False}),
    "deleteShopItem": Example("staff"),
    "reorderShopItems": Example("staff", build_shop_order, requires=("createShopItem",)),
}
