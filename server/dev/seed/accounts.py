"""The test logins, the other demo customers and their dogs."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from dev.factories import insert_dog, insert_dog_member, insert_user
from sallang.core.clock import get_venue_date
from sallang.dogs.models import Dog, DogCoat, DogEars, DogMemberRole, DogSex
from sallang.users.models import User, UserRole

# Guardian, dog, breed, weight, coat, ears.
CUSTOMER_ROWS = (
    ("김서연", "콩이", "shiba", "10.4", DogCoat.RED, DogEars.ERECT),
    ("이도윤", "초코", "poodle", "5.6", DogCoat.BROWN, DogEars.FLUFFY),
    ("박하린", "깨비", "shiba", "9.1", DogCoat.BLACK, DogEars.ERECT),
    ("최민재", "두부", "maltese", "3.2", DogCoat.WHITE, DogEars.DROP),
    ("정유나", "호두", "golden_retriever", "27.5", DogCoat.APRICOT, DogEars.DROP),
    ("강시우", "백설", "jindo", "16.8", DogCoat.CREAM, DogEars.ERECT),
    ("윤채원", "구름", "pomeranian", "2.9", DogCoat.CREAM, DogEars.FLUFFY),
    ("한지호", "후추", "schnauzer", "7.4", DogCoat.GRAY, DogEars.DROP),
    ("오수아", "라떼", "welsh_corgi", "12.3", DogCoat.APRICOT, DogEars.ERECT),
    ("Emma", "Cookie", "beagle", "11.0", DogCoat.BROWN, DogEars.DROP),
    ("さくら", "まる", "shih_tzu", "6.1", DogCoat.CREAM, DogEars.DROP),
    ("小雨", "豆豆", "bichon_frise", "5.2", DogCoat.WHITE, DogEars.FLUFFY),
)


@dataclass(frozen=True)
class DemoAccounts:
    guardian: User
    family: User
    player: User
    staff: User
    admin: User
    # The guardian's dogs. The family member has joined the first.
    bori: Dog
    mochi: Dog
    customers: list[tuple[User, Dog]]


def seed_customers() -> list[tuple[User, Dog]]:
    customers = []
    for index, (display_name, name, breed, weight_kg, coat, ears) in enumerate(CUSTOMER_ROWS):
        phone_number = f"+82102000{1001 + index * 37}"
        user = insert_user(
            auth_id=phone_number, display_name=display_name, contact_phone=phone_number
        )
        dog = insert_dog(
            user.id,
            name=name,
            breed=breed,
            weight_kg=Decimal(weight_kg),
            coat=coat,
            ears=ears,
            sex=DogSex.MALE if index % 2 else DogSex.FEMALE,
            neutered=True,
            birth_date=get_venue_date() - timedelta(days=500 + index * 211),
            allows_visitor_posts=True,
        )
        customers.append((user, dog))
    return customers


def seed_accounts() -> DemoAccounts:
    today = get_venue_date()
    guardian = insert_user(
        auth_id="guardian@example.com", display_name="지우", contact_phone="+821020001000"
    )
    family = insert_user(auth_id="family@example.com", display_name="민준")
    bori = insert_dog(
        guardian.id,
        name="보리",
        neutered=True,
        birth_date=today - timedelta(days=1600),
        allows_visitor_posts=True,
    )
    mochi = insert_dog(
        guardian.id,
        name="모찌",
        breed="bichon_frise",
        weight_kg=Decimal("4.1"),
        sex=DogSex.MALE,
        coat=DogCoat.WHITE,
        ears=DogEars.FLUFFY,
        birth_date=today - timedelta(days=3 * 365 - 8),
        created_at=bori.created_at + timedelta(seconds=1),
    )
    insert_dog_member(bori.id, family.id, DogMemberRole.FAMILY)
    return DemoAccounts(
        guardian=guardian,
        family=family,
        player=insert_user(auth_id="player@example.com", display_name="하늘"),
        staff=insert_user(auth_id="staff@example.com", display_name="하나", role=UserRole.STAFF),
        admin=insert_user(auth_id="admin@example.com", display_name="수진", role=UserRole.ADMIN),
        bori=bori,
        mochi=mochi,
        customers=seed_customers(),
    )
