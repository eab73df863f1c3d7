from datetime import date, datetime
from uuid import UUID

from sallang.core.clock import get_current_time
from sallang.core.pagination import Page
from sallang.core.schemas import RequestSchema, ResponseSchema, TypedCode
from sallang.rewards.models import BoneReason, Voucher, VoucherService, VoucherStatus
from sallang.rewards.rules import calculate_voucher_status


class VoucherResponse(ResponseSchema):
    id: UUID
    user_id: UUID
    service: VoucherService | None
    status: VoucherStatus
    code: str
    issued_at: datetime
    expires_at: datetime
    used_at: datetime | None


class VoucherPage(Page[VoucherResponse]):
    pass


class VoucherServiceUpdate(RequestSchema):
    service: VoucherService


class VoucherCodeRequest(RequestSchema):
    code: TypedCode


class CounterVoucherResponse(ResponseSchema):
    voucher: VoucherResponse
    holder_name: str


class StampCardResponse(ResponseSchema):
    """The card as of the venue day `dateKst`."""

    date_kst: date
    stamp_count: int
    stamps_per_voucher: int
    is_stamped_today: bool
    active_voucher_count: int


class StampResponse(ResponseSchema):
    """`voucher` is the one that this stamp earned, if any."""

    card: StampCardResponse
    granted_bones: int
    bone_balance: int
    voucher: VoucherResponse | None


class BoneTransactionResponse(ResponseSchema):
    id: int
    amount: int
    reason: BoneReason
    created_at: datetime


class BoneTransactionPage(Page[BoneTransactionResponse]):
    pass


class BoneSummaryResponse(ResponseSchema):
    bone_balance: int
    bones_per_stamp: int
    bones_per_completed_stay: int


def build_voucher_response(voucher: Voucher) -> VoucherResponse:
    response = VoucherResponse.model_validate(voucher)
    response.status = calculate_voucher_status(
        voucher.status, voucher.expires_at, get_current_time()
    )
    return response
