"""The estimate of a whole request, with the voucher to offer for it."""

from collections import Counter
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, or_, select

from sallang.bookings.planning import plan_bookings
from sallang.bookings.rules import get_cancel_deadline, is_within_cancel_deadline
from sallang.bookings.schemas import BookingEstimate, BookingRequest, DogEstimate
from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.pricing.rules import (
    Estimate,
    EstimateLine,
)
from sallang.rewards.models import Voucher, VoucherStatus
from sallang.rewards.schemas import VoucherResponse, build_voucher_response
from sallang.rewards.vouchers import BOOKING_SERVICES, get_applicable_voucher
from sallang.users.access import CurrentUser
from sallang.venue.models import Service

SELECT_AVAILABLE_VOUCHER = (
    select(Voucher)
    .where(
        Voucher.user_id == bindparam("user_id"),
        Voucher.status == VoucherStatus.ACTIVE,
        Voucher.expires_at >= bindparam("now"),
        or_(Voucher.service == bindparam("voucher_service"), Voucher.service.is_(None)),
    )
    .order_by(Voucher.service.nulls_last(), Voucher.expires_at, Voucher.id)
    .limit(1)
)
VOUCHER_SERVICES = {service: voucher for voucher, service in BOOKING_SERVICES.items()}


def merge_estimates(estimates: list[Estimate]) -> Estimate:
    """Add up one dog's estimates, with one line per kind and date."""
    amounts_krw: Counter[Any] = Counter()
    for estimate in estimates:
        for line in estimate.lines:
            amounts_krw[line.kind, line.date] += line.amount_krw
    return Estimate(
        estimate_krw=sum(estimate.estimate_krw for estimate in estimates),
        unit=estimates[0].unit,
        unit_count=sum(estimate.unit_count for estimate in estimates),
        base_krw=estimates[0].base_krw,
        lines=[
            EstimateLine(kind=kind, date=day, amount_krw=amount_krw)
            for (kind, day), amount_krw in amounts_krw.items()
        ],
    )


def find_available_voucher(owner_id: UUID, service: Service) -> VoucherResponse | None:
    if service not in VOUCHER_SERVICES:
        return None
    parameters = {
        "user_id": owner_id,
        "now": get_current_time(),
        "voucher_service": VOUCHER_SERVICES[service],
    }
    voucher = db.session.scalar(SELECT_AVAILABLE_VOUCHER, parameters)
    return build_voucher_response(voucher) if voucher else None


def estimate_request(
    user: CurrentUser, request: BookingRequest, *, is_for_customer: bool
) -> BookingEstimate:
    plan = plan_bookings(user, request, is_for_customer=is_for_customer, lock=False)
    available_voucher: VoucherResponse | None
    if request.voucher_id:
        voucher = get_applicable_voucher(plan.owner_id, request.voucher_id, request.service)
        available_voucher = build_voucher_response(voucher)
    else:
        available_voucher = find_available_voucher(plan.owner_id, request.service)
    dogs = [
        DogEstimate(
            dog_id=dog_id,
            estimate=merge_estimates(
                [booking.estimate for booking in plan.bookings if booking.dog.id == dog_id]
            ),
        )
        for dog_id in request.dog_ids
    ]
    start_at = plan.bookings[0].period.start_at
    return BookingEstimate(
        estimate_krw=sum(dog.estimate.estimate_krw for dog in dogs),
        unit=dogs[0].estimate.unit,
        unit_count=dogs[0].estimate.unit_count,
        dogs=dogs,
        full_dates=plan.full_dates,
        cancel_deadline_at=get_cancel_deadline(start_at),
        can_cancel=is_within_cancel_deadline(start_at, get_current_time()),
        accepts_vouchers=plan.accepts_vouchers,
        available_voucher=available_voucher,
    )
