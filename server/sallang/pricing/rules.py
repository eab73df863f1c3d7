"""The estimate of a booking."""

import datetime as dt
import math
from dataclasses import dataclass
from enum import StrEnum

from sallang.core.clock import to_venue_date
from sallang.core.schemas import ResponseSchema
from sallang.venue.models import Service
from sallang.venue.rules import ServiceSchedule


class PriceUnit(StrEnum):
    HOUR = "hour"
    DAY = "day"
    NIGHT = "night"
    SESSION = "session"


UNIT_BY_SERVICE = {
    Service.PLAYROOM: PriceUnit.HOUR,
    Service.DAYCARE: PriceUnit.DAY,
    Service.HOTEL: PriceUnit.NIGHT,
    Service.GROOMING: PriceUnit.SESSION,
}


class EstimateLineKind(StrEnum):
    BASE = "base"
    VOUCHER = "voucher"
    BREED_SURCHARGE = "breed_surcharge"
    PEAK_SURCHARGE = "peak_surcharge"


class EstimateLine(ResponseSchema):
    """A voucher's amount is negative. Only a peak surcharge has a date."""

    kind: EstimateLineKind
    amount_krw: int
    date: dt.date | None = None


class Estimate(ResponseSchema):
    """`estimateKrw` is the sum of the lines. The base line is `baseKrw` times `unitCount`."""

    estimate_krw: int
    unit: PriceUnit
    unit_count: int
    base_krw: int
    lines: list[EstimateLine]


@dataclass(frozen=True)
class DogPrice:
    """The price rule of one service as it applies to one dog's size class and breed."""

    base_krw: int
    breed_surcharge_krw: int


def count_charged_dates(service: Service, start_at: dt.datetime, end_at: dt.datetime) -> int:
    night_count = (to_venue_date(end_at) - to_venue_date(start_at)).days
    return night_count if service == Service.HOTEL else night_count + 1


def list_charged_dates(
    service: Service, start_at: dt.datetime, end_at: dt.datetime
) -> list[dt.date]:
    """Return the venue dates of a booking. A hotel night belongs to the date it starts on."""
    first_date = to_venue_date(start_at)
    date_count = count_charged_dates(service, start_at, end_at)
    return [first_date + dt.timedelta(days=offset) for offset in range(date_count)]


def count_units(service: Service, start_at: dt.datetime, end_at: dt.datetime) -> int:
    if service == Service.PLAYROOM:
        return math.ceil((end_at - start_at) / dt.timedelta(hours=1))
    if service == Service.GROOMING:
        return 1
    return count_charged_dates(service, start_at, end_at)


def calculate_estimate(
    price: DogPrice,
    schedule: ServiceSchedule,
    start_at: dt.datetime,
    end_at: dt.datetime,
    *,
    has_voucher: bool = False,
) -> Estimate:
    service = schedule.service
    unit_count = count_units(service, start_at, end_at)
    lines = [EstimateLine(kind=EstimateLineKind.BASE, amount_krw=price.base_krw * unit_count)]
    if has_voucher:
        lines.append(EstimateLine(kind=EstimateLineKind.VOUCHER, amount_krw=-price.base_krw))
    if surcharge_krw := price.breed_surcharge_krw:
        lines.append(EstimateLine(kind=EstimateLineKind.BREED_SURCHARGE, amount_krw=surcharge_krw))
    lines += [
        EstimateLine(kind=EstimateLineKind.PEAK_SURCHARGE, amount_krw=peak_krw, date=day)
        for day in list_charged_dates(service, start_at, end_at)
        if (peak_krw := schedule.get_override(day).peak_surcharge_krw)
    ]
    return Estimate(
        estimate_krw=sum(line.amount_krw for line in lines),
        unit=UNIT_BY_SERVICE[service],
        unit_count=unit_count,
        base_krw=price.base_krw,
        lines=lines,
    )
