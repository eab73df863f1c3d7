"""Builds the request of an operation's example, after creating what it refers to."""

import re
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date
from functools import cache
from io import BytesIO
from typing import Any
from uuid import UUID, uuid4

import httpx
from flask import Flask
from PIL import Image
from pydantic_core import to_jsonable_python

from dev.operations.definitions import Account, Values, ValuesSource
from dev.operations.examples import EXAMPLES, PATH_PARAMETERS
from sallang.core.api import api
from sallang.core.transactions import transaction
from sallang.users.tokens import issue_tokens


@cache
def list_routes(app: Flask) -> dict[str, tuple[str, str]]:
    """Map each operation id of the OpenAPI document to its method and path template."""
    with app.app_context():
        return {
            operation["operationId"]: (method.upper(), path)
            for path, operations in api.spec["paths"].items()
            for method, operation in operations.items()
        }


@cache
def encode_small_photo() -> bytes:
    buffer = BytesIO()
    Image.new("RGB", (40, 30), "teal").save(buffer, "JPEG")
    return buffer.getvalue()


def get_operation_id(example_name: str) -> str:
    """An example is named `operationId`, or `operationId:variant`."""
    return example_name.partition(":")[0]


@dataclass
class Scenario:
    """`app` must use the same database and secret key as the server behind `client`."""

    app: Flask
    client: httpx.Client
    get_last_message: Callable[[str], str]
    accounts: dict[str, Account]
    dog_id: UUID
    today: date
    free_date: date
    extra_headers: dict[str, str] = field(default_factory=dict)
    _results: dict[str, Any] = field(default_factory=dict)

    def get_result(self, example_name: str) -> Any:
        if example_name not in self._results:
            response = self.client.send(self.build_request(example_name))
            if not response.is_success:
                raise RuntimeError(f"the example of {example_name} failed: {response.text}")
            self._results[example_name] = response.json() if response.content else None
        return self._results[example_name]

    def call_factory(self, factory: Callable[..., Any], *arguments: Any) -> Any:
        with self.app.app_context(), transaction():
            return factory(*arguments)

    def read_sign_in_code(self, identifier: str) -> str:
        return str(re.findall(r"\d{6}", self.get_last_message(identifier))[0])

    def issue_access_token(self, role: str) -> str:
        with self.app.app_context():
            return issue_tokens(self.accounts[role].session_id, 1)[0]

    def build_request(self, example_name: str, role: str | None = None) -> httpx.Request:
        """`role` replaces the example's own role, and may be "anonymous"."""
        example = EXAMPLES[example_name]
        for required_name in example.requires:
            self.get_result(required_name)
        method, path_template = list_routes(self.app)[get_operation_id(example_name)]
        overrides = self._resolve_values(example.path)
        path_values = {
            name: overrides.get(name) or PATH_PARAMETERS[name](self)
            for name in re.findall(r"{(\w+)}", path_template)
        }
        is_upload = example.form is not None
        return self.client.build_request(
            method,
            path_template.format(**path_values),
            params=self._resolve_values(example.query),
            json=self._resolve_values(example.json) or None,
            data=self._resolve_values(example.form) if is_upload else None,
            files={"file": ("photo.jpg", encode_small_photo())} if is_upload else None,
            headers=self._build_headers(example_name, role or example.role),
        )

    def _build_headers(self, example_name: str, role: str) -> dict[str, str]:
        headers = {"Idempotency-Key": str(uuid4()), **self.extra_headers}
        if role != "anonymous":
            get_token = EXAMPLES[example_name].get_token
            token = get_token(self) if get_token else self.issue_access_token(role)
            headers["Authorization"] = f"Bearer {token}"
        return headers

    def _resolve_values(self, source: ValuesSource | None) -> Values:
        return dict(to_jsonable_python(source(self) if callable(source) else source or {}))
