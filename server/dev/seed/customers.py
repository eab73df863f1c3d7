"""A phone customer without a login, and staff notes."""

from decimal import Decimal

from dev.factories import insert_dog
from dev.seed.accounts import DemoAccounts
from sallang.core.database import db
from sallang.customers.models import CustomerNote
from sallang.dogs.models import DogCoat, DogSex
from sallang.users.models import User


def seed_customers(accounts: DemoAccounts) -> None:
    phone_customer = User(display_name="문정희", contact_phone="+821020007788")
    db.session.add(phone_customer)
    db.session.flush()
    insert_dog(
        phone_customer.id,
        name="복실이",
        breed="maltese",
        weight_kg=Decimal("3.8"),
        sex=DogSex.FEMALE,
        coat=DogCoat.WHITE,
    )
    notes = (
        (phone_customer, "전화 예약을 선호하세요. 오후 2시 이후에 연락드리기."),
        (accounts.guardian, "금요일은 민준 님이 데리러 오세요."),
        (accounts.customers[3][0], "드라이기 소리를 무서워해요. 약한 바람으로 말려 주세요."),
    )
    db.session.add_all(
        CustomerNote(customer_id=customer.id, author_id=accounts.staff.id, body=body)
        for customer, body in notes
    )
