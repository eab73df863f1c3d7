from typing import Literal

from sallang.core.locales import Locale
from sallang.core.schemas import RequestSchema, ResponseSchema, TypedCode
from sallang.users.schemas import Identifier, UserResponse


class SignInMethodsResponse(ResponseSchema):
    methods: list[Literal["phone", "email"]]


class CodeRequest(RequestSchema):
    identifier: Identifier
    locale: Locale | None = None


class CodeRequestResponse(ResponseSchema):
    identifier: str
    expires_in_sec: int


class CodeVerification(RequestSchema):
    identifier: Identifier
    code: TypedCode


class SessionResponse(ResponseSchema):
    access_token: str
    refresh_token: str
    user: UserResponse
