from uuid import UUID

from flask import Blueprint

from sallang.core.pagination import PageQuery
from sallang.rewards import bones, counter_redemption, stamps, vouchers
from sallang.rewards.rules import BONES_PER_COMPLETED_STAY, BONES_PER_STAMP
from sallang.rewards.schemas import (
    BoneSummaryResponse,
    BoneTransactionPage,
    CounterVoucherResponse,
    StampResponse,
    VoucherCodeRequest,
    VoucherPage,
    VoucherResponse,
    VoucherServiceUpdate,
    build_voucher_response,
)
from sallang.users.access import get_current_user, staff_endpoint, user_endpoint

blueprint = Blueprint("rewards", __name__)


@blueprint.post("/stamps")
@user_endpoint(status=201)
def create_stamp() -> StampResponse:
    return stamps.add_stamp(get_current_user().id)


@blueprint.get("/bones")
@user_endpoint()
def get_bone_summary() -> BoneSummaryResponse:
    return BoneSummaryResponse(
        bone_balance=bones.get_bone_balance(get_current_user().id),
        bones_per_stamp=BONES_PER_STAMP,
        bones_per_completed_stay=BONES_PER_COMPLETED_STAY,
    )


@blueprint.get("/bones/transactions")
@user_endpoint()
def list_bone_transactions(query: PageQuery) -> BoneTransactionPage:
    rows, next_cursor = bones.BONE_TRANSACTION_PAGINATOR.fetch_page(
        query, user_id=get_current_user().id
    )
    return BoneTransactionPage.model_validate({"items": rows, "next_cursor": next_cursor})


@blueprint.get("/vouchers")
@user_endpoint()
def list_vouchers(query: PageQuery) -> VoucherPage:
    rows, next_cursor = vouchers.VOUCHER_PAGINATOR.fetch_page(query, user_id=get_current_user().id)
    items = [build_voucher_response(row) for row in rows]
    return VoucherPage(items=items, next_cursor=next_cursor)


@blueprint.put("/vouchers/<uuid:voucher_id>/service")
@user_endpoint()
def select_voucher_service(voucher_id: UUID, json: VoucherServiceUpdate) -> VoucherResponse:
    voucher = vouchers.get_owned_voucher(get_current_user().id, voucher_id, lock=True)
    vouchers.select_voucher_service(voucher, json.service)
    return build_voucher_response(voucher)


@blueprint.post("/staff/vouchers/lookup")
@staff_endpoint(stores_response=False)
def look_up_voucher(json: VoucherCodeRequest) -> CounterVoucherResponse:
    voucher, holder_name = counter_redemption.get_redeemable_voucher(json.code)
    return CounterVoucherResponse(voucher=build_voucher_response(voucher), holder_name=holder_name)


@blueprint.post("/staff/vouchers/redeem")
@staff_endpoint()
def redeem_voucher(json: VoucherCodeRequest) -> CounterVoucherResponse:
    voucher, holder_name = counter_redemption.get_redeemable_voucher(json.code)
    counter_redemption.redeem_voucher(voucher, get_current_user().id)
    return CounterVoucherResponse(voucher=build_voucher_response(voucher), holder_name=holder_name)
