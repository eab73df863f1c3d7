from uuid import UUID

from sqlalchemy import and_, bindparam, select, update

from sallang.core.database import db, translate_constraint_violation
from sallang.core.errors import ConflictError, NotFoundError
from sallang.meadow.models import Decoration, OwnedDecoration
from sallang.meadow.schemas import DecorationPosition, DecorationPositionInput, MeadowDecoration
from sallang.rewards.bones import spend_bones
from sallang.rewards.models import BoneReason

SELECT_DECORATIONS = (
    select(
        Decoration.id,
        Decoration.name,
        Decoration.cost_bones,
        OwnedDecoration.user_id,
        OwnedDecoration.x,
        OwnedDecoration.y,
    )
    .outerjoin(
        OwnedDecoration,
        and_(
            OwnedDecoration.decoration_id == Decoration.id,
            OwnedDecoration.user_id == bindparam("user_id"),
        ),
    )
    .order_by(Decoration.cost_bones, Decoration.name)
)
SELECT_DECORATION_COST = select(Decoration.cost_bones).where(Decoration.id == bindparam("id"))
UPDATE_POSITION = (
    update(OwnedDecoration)
    .where(
        OwnedDecoration.user_id == bindparam("owner_id"),
        OwnedDecoration.decoration_id == bindparam("id"),
    )
    .values(x=bindparam("new_x"), y=bindparam("new_y"))
    .returning(OwnedDecoration.decoration_id)
    .execution_options(synchronize_session=False)
)


def list_decorations(user_id: UUID) -> list[MeadowDecoration]:
    rows = db.session.execute(SELECT_DECORATIONS, {"user_id": user_id})
    return [
        MeadowDecoration(
            id=decoration_id,
            name=name,
            cost_bones=cost_bones,
            is_owned=owner_id is not None,
            position=None if x is None or y is None else DecorationPosition(x=x, y=y),
        )
        for decoration_id, name, cost_bones, owner_id, x, y in rows
    ]


def purchase_decoration(
    user_id: UUID, decoration_id: UUID, position: DecorationPositionInput | None
) -> int:
    """Return the new bone balance."""
    cost_bones = db.session.scalar(SELECT_DECORATION_COST, {"id": decoration_id})
    if cost_bones is None:
        raise NotFoundError("decoration", decoration_id)
    error = ConflictError("decoration_owned", f"user {user_id} already owns {decoration_id}")
    with translate_constraint_violation("pk_owned_decorations", error):
        coordinates = position.model_dump() if position else {}
        db.session.add(OwnedDecoration(user_id=user_id, decoration_id=decoration_id, **coordinates))
    return spend_bones(user_id, cost_bones, BoneReason.DECORATION, decoration_id)


def place_decoration(
    user_id: UUID, decoration_id: UUID, position: DecorationPositionInput | None
) -> None:
    new_x, new_y = (position.x, position.y) if position else (None, None)
    parameters = {"owner_id": user_id, "id": decoration_id, "new_x": new_x, "new_y": new_y}
    if db.session.scalar(UPDATE_POSITION, parameters) is None:
        raise NotFoundError("owned decoration", decoration_id)
