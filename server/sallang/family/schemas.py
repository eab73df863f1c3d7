from datetime import datetime
from uuid import UUID

from pydantic import Field

from sallang.core.schemas import RequestSchema, ResponseSchema, TypedCode
from sallang.dogs.models import DogMemberRole
from sallang.dogs.schemas import DogSummary


class InviteCreate(RequestSchema):
    dog_ids: list[UUID] = Field(min_length=1, max_length=20)


class InviteAcceptRequest(RequestSchema):
    code: TypedCode


class FamilyInvite(ResponseSchema):
    id: UUID
    code: str
    expires_at: datetime
    dog_ids: list[UUID]
    dog_names: list[str]


class AcceptedInvite(ResponseSchema):
    role: DogMemberRole
    dogs: list[DogSummary]


class FamilyMember(ResponseSchema):
    dog_id: UUID
    user_id: UUID
    display_name: str
    role: DogMemberRole
    created_at: datetime


class DogFamily(ResponseSchema):
    dog: DogSummary
    role: DogMemberRole
    members: list[FamilyMember]
    invites: list[FamilyInvite] = Field(description="Unused invites; empty unless the owner asks")
