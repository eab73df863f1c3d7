"""The types in which the examples are written."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date
from typing import Any, Protocol
from uuid import UUID

Values = dict[str, Any]


@dataclass(frozen=True)
class Account:
    user_id: UUID
    session_id: UUID
    auth_id: str


class ExampleContext(Protocol):
    """What an example can refer to. `accounts` has stranger, family, owner, staff and admin."""

    accounts: dict[str, Account]
    dog_id: UUID
    today: date
    # A future date on which the dog has no booking.
    free_date: date

    def get_result(self, example_name: str) -> Any:
        """Run another example, once, and return its response body."""

    def call_factory(self, factory: Callable[..., Any], *arguments: Any) -> Any:
        """Run a function of the `dev` factories in its own transaction."""

    def read_sign_in_code(self, identifier: str) -> str: ...


ValuesSource = Values | Callable[[ExampleContext], Values]


@dataclass(frozen=True)
class Example:
    # A role for which the request succeeds.
    role: str
    json: ValuesSource | None = None
    query: ValuesSource = field(default_factory=dict)
    # Sent as multipart, together with a small photo.
    form: ValuesSource | None = None
    # Overrides the path parameters of `PATH_PARAMETERS`.
    path: ValuesSource = field(default_factory=dict)
    # Examples that run first.
    requires: tuple[str, ...] = ()
    # Replaces the role's access token.
    get_token: Callable[[ExampleContext], str] | None = None


PathParameters = dict[str, Callable[[ExampleContext], object]]


def refer_to_result(example_name: str) -> Callable[[ExampleContext], object]:
    """Use the `id` in the response to another example."""
    return lambda context: context.get_result(example_name)["id"]
