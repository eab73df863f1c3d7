import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl, StringConstraints, ValidationError
from pydantic_core import PydanticCustomError

from sallang.core.pagination import Page
from sallang.core.schemas import AmountKrw, RequestSchema, ResponseSchema, normalize_typed_text
from sallang.images.schemas import ImageKey, StoredImage

MAX_ITEM_COUNT = 200
MAX_LINK_LENGTH = 2000
# A scheme, as opposed to a host name with a port.
SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+-]*:", re.IGNORECASE)


def normalize_link_url(text: str) -> str:
    """Return an absolute http(s) URL. An address without a scheme is read as https."""
    error = PydanticCustomError("invalid_link", "value is not an http or https address")
    address = normalize_typed_text(text)
    try:
        url = HttpUrl(address if SCHEME_PATTERN.match(address) else f"https://{address}")
    except ValidationError as cause:
        raise error from cause
    # A user name can disguise the host, as in https://shop.example@other.example.
    has_credentials = url.username or url.password
    if has_credentials or "." not in (url.host or "") or len(str(url)) > MAX_LINK_LENGTH:
        raise error
    return str(url)


LinkUrl = Annotated[
    str, StringConstraints(max_length=MAX_LINK_LENGTH), AfterValidator(normalize_link_url)
]


class ShopItemInput(RequestSchema):
    name: str = Field(min_length=1, max_length=60)
    image_key: ImageKey | None = None
    price_krw: AmountKrw
    link_url: LinkUrl
    visible: bool = True


class ShopItemOrder(RequestSchema):
    """Items that are not listed keep their relative order, after the listed ones."""

    item_ids: list[UUID] = Field(max_length=MAX_ITEM_COUNT)


class ShopItemResponse(ResponseSchema):
    id: UUID
    name: str
    image_url: str | None
    image: StoredImage | None
    price_krw: int
    link_url: str
    sort: int
    visible: bool


class ShopItemPage(Page[ShopItemResponse]):
    pass
