from dev.pictures import insert_product_picture
from dev.seed.accounts import DemoAccounts
from sallang.shop.schemas import ShopItemInput
from sallang.shop.service import create_item

# Picture, name, price and visibility.
ITEM_ROWS = (
    ("ball", "삑삑이 라텍스 공", 6_900, True),
    ("bone", "오래 씹는 수제 개껌 5개입", 12_000, True),
    ("bowl", "미끄럼 방지 도자기 식기", 24_000, True),
    ("bed", "폭신한 구름 방석 M", 49_000, True),
    ("bandana", "살랑 시그니처 반다나", 9_500, True),
    ("bottle", "미용실에서 쓰는 저자극 샴푸 300ml", 21_000, False),
)


def seed_shop(accounts: DemoAccounts) -> None:
    staff_id = accounts.staff.id
    # A new item comes first.
    for picture_name, name, price_krw, visible in reversed(ITEM_ROWS):
        values = ShopItemInput(
            name=name,
            image_key=insert_product_picture(staff_id, picture_name).key,
            price_krw=price_krw,
            link_url=f"https://example.com/goods/{picture_name}",
            visible=visible,
        )
        create_item(staff_id, values)
