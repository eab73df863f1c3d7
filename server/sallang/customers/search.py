"""Lists customers by name, and finds them by guardian, dog or phone number."""

import re
from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, and_, any_, bindparam, func, or_, select, union
from sqlalchemy.dialects.postgresql import ARRAY

from sallang.core.database import fetch_rows, inline_constant
from sallang.core.pagination import Paginator
from sallang.core.phone_numbers import PhoneContact, build_phone_contact
from sallang.core.schemas import normalize_code, normalize_typed_text
from sallang.customers.models import build_search_key, list_ngrams, split_into_pairs
from sallang.customers.schemas import CustomerPage, CustomerQuery, CustomerSummary
from sallang.dogs.models import Dog, DogMember, DogMemberRole
from sallang.dogs.schemas import DOG_SUMMARY_COLUMNS, DogSummary, build_dog_summary
from sallang.users.models import User
from sallang.users.schemas import is_email_address

# A whole national number, whose leading zero its E.164 form lacks.
NATIONAL_NUMBER_PATTERN = re.compile(r"0[0-9]{8,}")

SEARCH_TEXT = bindparam("search_text", type_=Text)
REVERSED_DIGITS = bindparam("reversed_digits", type_=Text)
IS_SINGLE_NGRAM = select(
    func.length(build_search_key(SEARCH_TEXT)) <= inline_constant(2)
).scalar_subquery()
IS_OWNER = DogMember.role == inline_constant(DogMemberRole.OWNER)


def contains_search_text(name: Any) -> ColumnElement[bool]:
    """The index finds the names with every pair of characters. Several pairs must be in order."""
    search_key = select(build_search_key(SEARCH_TEXT)).scalar_subquery()
    return and_(
        list_ngrams(name).contains(split_into_pairs(search_key)),
        or_(IS_SINGLE_NGRAM, func.strpos(build_search_key(name), search_key) > 0),
    )


def ends_with_digits(phone_number: Any) -> ColumnElement[bool]:
    """Match a prefix of the reversed number. Letters sort after every digit."""
    return func.reverse(phone_number).between(REVERSED_DIGITS, REVERSED_DIGITS + "a")


# An account has no name until it completes onboarding.
SELECT_CUSTOMERS = select(User.id, User.display_name, User.auth_id, User.contact_phone).where(
    User.display_name != ""
)
# With the name in the OR, PostgreSQL would recompute the n-grams of every row that the index finds.
MATCHES = union(
    SELECT_CUSTOMERS.where(contains_search_text(User.display_name)),
    SELECT_CUSTOMERS.where(
        or_(ends_with_digits(User.contact_phone), ends_with_digits(User.auth_id))
    ),
    SELECT_CUSTOMERS.join(DogMember)
    .join(Dog)
    .where(contains_search_text(Dog.name), IS_OWNER, ~Dog.is_virtual),
).subquery()
ALL_PAGINATOR = Paginator(SELECT_CUSTOMERS, User.display_name, User.id, is_descending=False)
MATCH_PAGINATOR = Paginator(
    select(MATCHES), MATCHES.c.display_name, MATCHES.c.id, is_descending=False
)
SELECT_MEMBER_DOGS = (
    select(DogMember.user_id, DogMember.role, *DOG_SUMMARY_COLUMNS)
    .join_from(DogMember, Dog)
    .where(DogMember.user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid))), ~Dog.is_virtual)
    .order_by(Dog.created_at, Dog.id)
)
SELECT_OWNED_DOGS = SELECT_MEMBER_DOGS.where(IS_OWNER)


def parse_phone_digits(search_text: str) -> str | None:
    digits = normalize_code(search_text)
    if not digits.isdecimal():
        return None
    return digits[1:] if NATIONAL_NUMBER_PATTERN.fullmatch(digits) else digits


def load_owned_dogs(user_ids: list[UUID]) -> defaultdict[UUID, list[DogSummary]]:
    dogs = defaultdict(list)
    for row in fetch_rows(SELECT_OWNED_DOGS, {"user_ids": user_ids}):
        dogs[row.user_id].append(build_dog_summary(row))
    return dogs


def build_customer_phone(user: Any) -> PhoneContact | None:
    """Prefer the contact number to the number with which the customer signs in."""
    signs_in_by_phone = user.auth_id and not is_email_address(user.auth_id)
    return build_phone_contact(user.contact_phone or (user.auth_id if signs_in_by_phone else None))


def build_customer_summary(user: Any, dogs: list[DogSummary]) -> CustomerSummary:
    return CustomerSummary(
        id=user.id,
        display_name=user.display_name,
        phone=build_customer_phone(user),
        has_login=user.auth_id is not None,
        dogs=dogs,
    )


def list_customers(query: CustomerQuery) -> CustomerPage:
    if search_text := normalize_typed_text(query.search):
        digits = parse_phone_digits(search_text)
        rows, next_cursor = MATCH_PAGINATOR.fetch_page(
            query, search_text=search_text, reversed_digits=digits and digits[::-1]
        )
    else:
        rows, next_cursor = ALL_PAGINATOR.fetch_page(query)
    dogs = load_owned_dogs([row.id for row in rows])
    items = [build_customer_summary(row, dogs[row.id]) for row in rows]
    return CustomerPage(items=items, next_cursor=next_cursor)
