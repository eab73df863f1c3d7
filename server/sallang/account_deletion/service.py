"""Deletes an account. Most rows follow through each foreign key's `ondelete` policy."""

from functools import partial
from uuid import UUID

from sqlalchemy import CompoundSelect, bindparam, delete, func, select, union

from sallang.auth.models import SignInCode
from sallang.bookings.ownership import release_user_bookings
from sallang.chat.models import ChatMessage, ChatThread
from sallang.chat.threads import delete_staff_replies
from sallang.core.database import fetch_rows, is_one_of
from sallang.core.errors import ConflictError, NotFoundError
from sallang.core.idempotency import erase_stored_responses
from sallang.core.sockets import disconnect_user_sockets
from sallang.core.transactions import run_after_commit
from sallang.dog_profiles.deletion import delete_dog_rows
from sallang.dogs.models import DogMember, DogMemberRole
from sallang.images.models import StoredFile
from sallang.images.tasks import enqueue_file_cleanup
from sallang.users.models import STAFF_ROLES, User, UserRole
from sallang.users.roles import require_another_admin
from sallang.users.service import lock_user_for_deletion

# A teacher's gallery uploads stay with the dogs.
SELECT_USER_FILE_KEYS: CompoundSelect[str | None] = union(
    select(StoredFile.key).where(
        StoredFile.uploader_id == bindparam("user_id"), ~StoredFile.is_gallery_file
    ),
    select(ChatMessage.image_key)
    .join(ChatThread)
    .where(ChatThread.user_id == bindparam("user_id")),
)
SELECT_OWNED_DOG_IDS = select(DogMember.dog_id).where(
    DogMember.user_id == bindparam("user_id"), DogMember.role == DogMemberRole.OWNER
)
# The staff and the members of the user's dogs, whose stored responses can hold private data.
SELECT_VIEWER_IDS: CompoundSelect[UUID] = union(
    select(User.id).where(is_one_of(User.role, STAFF_ROLES)).correlate(None),
    select(DogMember.user_id).where(DogMember.dog_id.in_(SELECT_OWNED_DOG_IDS.correlate(None))),
)
SELECT_ACCOUNT = select(
    User.role,
    func.array(SELECT_OWNED_DOG_IDS.scalar_subquery()).label("dog_ids"),
    func.array(SELECT_VIEWER_IDS.scalar_subquery()).label("viewer_ids"),
).where(User.id == bindparam("user_id"))
SELECT_AUTH_ID = select(User.auth_id).where(User.id == bindparam("user_id")).correlate(None)
DELETE_SIGN_IN_CODE = delete(SignInCode).where(
    SignInCode.identifier == SELECT_AUTH_ID.scalar_subquery()
)
# RETURNING is evaluated before the foreign keys cascade.
DELETE_USER = (
    delete(User)
    .where(User.id == bindparam("user_id"))
    .returning(SELECT_OWNED_DOG_IDS.exists(), func.array(SELECT_USER_FILE_KEYS.scalar_subquery()))
    .add_cte(DELETE_SIGN_IN_CODE.cte())
)


def delete_user_rows(user_id: UUID) -> None:
    """Refuse if a concurrent request added a dog or transferred the user's dogs."""
    lock_user_for_deletion(user_id)
    rows = fetch_rows(DELETE_USER, {"user_id": user_id})
    if not rows:
        raise NotFoundError("user", user_id)
    [(owns_dog, file_keys)] = rows
    if owns_dog:
        raise ConflictError("conflict", f"user {user_id} received a dog during the deletion")
    enqueue_file_cleanup(file_keys)


def delete_user(user_id: UUID) -> None:
    release_user_bookings(user_id)
    rows = fetch_rows(SELECT_ACCOUNT, {"user_id": user_id})
    if not rows:
        raise NotFoundError("user", user_id)
    [account] = rows
    erase_stored_responses(account.viewer_ids, [user_id, *account.dog_ids])
    for dog_id in sorted(account.dog_ids):
        delete_dog_rows(dog_id)
    if account.role == UserRole.ADMIN:
        require_another_admin(user_id)
    delete_staff_replies(user_id)
    delete_user_rows(user_id)
    run_after_commit(partial(disconnect_user_sockets, user_id))


def delete_customer_without_login(customer: User) -> None:
    if customer.auth_id is not None:
        raise ConflictError("customer_has_login", f"only user {customer.id} can delete the account")
    delete_user(customer.id)
