"""The bone ledger. No other module writes `User.bone_balance`."""

from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from sallang.core.database import db
from sallang.core.errors import ConflictError
from sallang.core.pagination import Paginator
from sallang.rewards.models import BoneReason, BoneTransaction
from sallang.users.models import User

SELECT_BALANCE = select(User.bone_balance).where(User.id == bindparam("user_id"))
INSERT_TRANSACTION = (
    insert(BoneTransaction)
    .on_conflict_do_nothing()
    .returning(BoneTransaction.id)
    .execution_options(dml_strategy="raw")
)
UPDATED_BALANCE = User.bone_balance + bindparam("amount")
UPDATE_BALANCE = (
    update(User)
    .where(User.id == bindparam("user_id"), UPDATED_BALANCE >= 0)
    .values(bone_balance=UPDATED_BALANCE)
    .returning(User.bone_balance)
    .execution_options(synchronize_session=False)
)
BONE_TRANSACTION_PAGINATOR = Paginator(
    select(
        BoneTransaction.id,
        BoneTransaction.amount,
        BoneTransaction.reason,
        BoneTransaction.created_at,
    ).where(BoneTransaction.user_id == bindparam("user_id")),
    BoneTransaction.id,
)


def get_bone_balance(user_id: UUID) -> int:
    return db.session.execute(SELECT_BALANCE, {"user_id": user_id}).scalar_one()


def grant_bones(user_id: UUID, amount: int, reason: BoneReason, source_id: object) -> int:
    """Return the new balance. A repeated `reason` and `source_id` changes nothing."""
    return apply_bone_transaction(user_id, amount, reason, str(source_id))


def spend_bones(user_id: UUID, amount: int, reason: BoneReason, source_id: object) -> int:
    """Like `grant_bones`. Raises `not_enough_bones`, which must roll the transaction back."""
    return apply_bone_transaction(user_id, -amount, reason, str(source_id))


def apply_bone_transaction(user_id: UUID, amount: int, reason: BoneReason, source_id: str) -> int:
    columns = {"user_id": user_id, "amount": amount, "reason": reason, "source_id": source_id}
    if amount == 0 or db.session.scalar(INSERT_TRANSACTION, columns) is None:
        return get_bone_balance(user_id)
    balance = db.session.scalar(UPDATE_BALANCE, {"user_id": user_id, "amount": amount})
    if balance is None:
        raise ConflictError(
            "not_enough_bones",
            f"bone balance of user {user_id} is less than {-amount}",
            {"costBones": -amount, "boneBalance": get_bone_balance(user_id)},
        )
    return balance
