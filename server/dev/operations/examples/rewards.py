"""Stamps, vouchers, bones and the meadow."""

from dev.operations.definitions import Example, ExampleContext, PathParameters, Values
from dev.reward_factories import insert_bones, insert_voucher

APPEARANCE = {"coat": "cream", "ears": "erect"}


def build_voucher_code(context: ExampleContext) -> Values:
    voucher = context.call_factory(insert_voucher, context.accounts["owner"].user_id, "cafe")
    return {"code": voucher.code}


def build_purchase(context: ExampleContext) -> Values:
    context.call_factory(insert_bones, context.accounts["owner"].user_id, 10)
    return {"position": {"x": 0.2, "y": 0.7}}


PATH_PARAMETERS: PathParameters = {
    "voucher_id": lambda context: (
        context.call_factory(insert_voucher, context.accounts["owner"].user_id).id
    ),
    "decoration_id": lambda context: context.get_result("getMeadow")["decorations"][0]["id"],
}

EXAMPLES = {
    "createStamp": Example("owner"),
    "getBoneSummary": Example("owner"),
    "listBoneTransactions": Example("owner"),
    "listVouchers": Example("owner"),
    "selectVoucherService": Example("owner", {"service": "hotel"}),
    "lookUpVoucher": Example("staff", build_voucher_code),
    "redeemVoucher": Example("staff", build_voucher_code),
    "getMeadow": Example("owner"),
    "createVirtualDog": Example("owner", {"name": "구름", "appearance": APPEARANCE}),
    "updateMeadowDog": Example("owner", {"appearance": APPEARANCE}),
    "performCareAction": Example("owner", {"action": "play"}),
    "purchaseDecoration": Example("owner", build_purchase),
    "placeDecoration": Example(
        "owner", {"position": {"x": 0.5, "y": 0.5}}, requires=("purchaseDecoration",)
    ),
}
