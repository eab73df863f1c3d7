from uuid import UUID

from sqlalchemy import select

from dev.seed.accounts import DemoAccounts
from sallang.core.database import db
from sallang.dogs.models import DogCoat, DogEars
from sallang.meadow.models import Decoration, OwnedDecoration
from sallang.meadow.schemas import DogAppearanceInput, VirtualDogCreate
from sallang.meadow.service import create_virtual_dog

GUARDIAN_POSITIONS = {
    "apple_tree": (0.09, 0.16),
    "dog_house": (0.84, 0.26),
    "pond": (0.11, 0.92),
    "ball": (0.88, 0.8),
    "tulips": (0.74, 1.0),
}
PLAYER_POSITIONS = {"sunflowers": (0.1, 0.3), "toy_box": (0.87, 0.6)}


def insert_owned_decorations(user_id: UUID, positions: dict[str, tuple[float, float]]) -> None:
    for decoration in db.session.scalars(select(Decoration).where(Decoration.name.in_(positions))):
        x, y = positions[decoration.name]
        db.session.add(OwnedDecoration(user_id=user_id, decoration_id=decoration.id, x=x, y=y))


def seed_meadow(accounts: DemoAccounts) -> None:
    accounts.bori.hunger, accounts.bori.joy = 70, 45
    accounts.mochi.hunger, accounts.mochi.joy = 20, 60
    insert_owned_decorations(accounts.guardian.id, GUARDIAN_POSITIONS)
    appearance = DogAppearanceInput(coat=DogCoat.RED, ears=DogEars.ERECT)
    create_virtual_dog(accounts.player.id, VirtualDogCreate(name="단풍", appearance=appearance))
    insert_owned_decorations(accounts.player.id, PLAYER_POSITIONS)
