from urllib.parse import urlsplit

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic_core import PydanticCustomError

from sallang.shop import service
from sallang.shop.schemas import normalize_link_url
from tests.support.images import upload_image

ITEM = {"name": "Ball", "priceKrw": 9000, "linkUrl": "https://shop.example.com/ball"}


def create_item(staff, **fields):
    return staff.post("/staff/shop-items", json=ITEM | fields)


def list_names(user, path="/shop-items"):
    return [item["name"] for item in user.get(path).json["items"]]


def test_hidden_item_is_listed_only_in_staff_editor(staff, owner):
    create_item(staff)
    create_item(staff, name="Bed", visible=False)

    assert list_names(owner) == ["Ball"]
    assert list_names(staff, "/staff/shop-items") == ["Bed", "Ball"]


def test_reorder_puts_unlisted_items_last(staff, owner):
    ball, bed, _ = (create_item(staff, name=name).json["id"] for name in ("Ball", "Bed", "Bowl"))

    staff.put("/staff/shop-item-order", json={"itemIds": [ball, bed]})

    assert list_names(owner) == ["Ball", "Bed", "Bowl"]


def test_guardian_cannot_edit_items(staff, owner):
    path = f"/staff/shop-items/{create_item(staff).json['id']}"

    responses = [
        create_item(owner),
        owner.put(path, json=ITEM),
        owner.delete(path),
        owner.get("/staff/shop-items"),
        owner.put("/staff/shop-item-order", json={"itemIds": []}),
    ]

    assert [response.status_code for response in responses] == [403] * 5


def test_colleague_can_edit_item_and_keep_its_image(staff, admin):
    image_key = upload_image(staff)
    path = f"/staff/shop-items/{create_item(staff, imageKey=image_key).json['id']}"

    item = admin.put(path, json=ITEM | {"imageKey": image_key, "priceKrw": 7000}).json

    assert (item["priceKrw"], item["image"]["key"]) == (7000, image_key)


def test_replacing_image_deletes_previous_file(staff, client):
    item = create_item(staff, imageKey=upload_image(staff)).json

    staff.put(f"/staff/shop-items/{item['id']}", json=ITEM | {"imageKey": upload_image(staff)})

    assert client.get(item["image"]["url"]).status_code == 404


def test_deleting_item_deletes_its_file(staff, client):
    item = create_item(staff, imageKey=upload_image(staff)).json

    staff.delete(f"/staff/shop-items/{item['id']}")

    assert (list_names(staff), client.get(item["image"]["url"]).status_code) == ([], 404)


def test_item_past_limit_returns_409(staff, monkeypatch):
    monkeypatch.setattr(service, "MAX_ITEM_COUNT", 1)
    create_item(staff)

    assert create_item(staff).json["code"] == "shop_item_limit"


@pytest.mark.parametrize(
    ("typed_link", "expected_url"),
    [
        (" shop.example.com/ball?size=m ", "https://shop.example.com/ball?size=m"),
        ("HTTP://Shop.Example.com", "http://shop.example.com/"),
        ("ｓｈｏｐ．example．com:8443", "https://shop.example.com:8443/"),
    ],
)
def test_typed_link_is_normalized(staff, typed_link, expected_url):
    assert create_item(staff, linkUrl=typed_link).json["linkUrl"] == expected_url


@pytest.mark.parametrize(
    "link",
    [
        "javascript:alert(1)",
        "intent://a.example",
        "ball",
        "",
        "https://a.example@b.example",
        "a b.c",
    ],
)
def test_link_that_is_not_web_address_returns_422(staff, link):
    response = create_item(staff, linkUrl=link)

    assert response.json["details"]["fields"]["linkUrl"]["code"] == "invalid_link"


@given(st.sampled_from(["", "https://", "file://", "data:"]), st.text(max_size=8))
def test_accepted_link_is_http_and_stable(prefix, suffix):
    try:
        url = normalize_link_url(f"{prefix}shop.example.com{suffix}")
    except PydanticCustomError:
        return

    assert urlsplit(url).scheme in ("http", "https")
    assert normalize_link_url(url) == url
