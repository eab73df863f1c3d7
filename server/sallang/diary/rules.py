from datetime import date
from decimal import ROUND_HALF_UP, Decimal

from sallang.core.errors import InvalidInputError
from sallang.diary.models import DiaryEntryType
from sallang.diary.schemas import DiaryEntryFields

WEIGHT_STEP_KG = Decimal("0.1")


def round_weight(weight_kg: float) -> Decimal:
    return Decimal(str(weight_kg)).quantize(WEIGHT_STEP_KG, ROUND_HALF_UP)


def validate_not_in_future(value: date, today: date, field: str) -> None:
    if value > today:
        raise InvalidInputError(
            "date_in_future", f"{field} ({value}) must not be after {today}", field=field
        )


def validate_entry(fields: DiaryEntryFields, today: date) -> None:
    if fields.type != DiaryEntryType.DDAY:
        validate_not_in_future(fields.date, today, "date")
    if fields.type == DiaryEntryType.WEIGHT and fields.value_kg is None:
        raise InvalidInputError("missing", "a weight entry requires valueKg", field="valueKg")
    has_preset = fields.type == DiaryEntryType.VACCINE and fields.vaccine is not None
    if fields.type != DiaryEntryType.WEIGHT and not fields.title and not has_preset:
        raise InvalidInputError("missing", f"a {fields.type} entry requires title", field="title")
    if fields.next_due_date and fields.next_due_date <= fields.date:
        raise InvalidInputError(
            "due_date_not_after_date",
            f"nextDueDate ({fields.next_due_date}) must be after date ({fields.date})",
            field="nextDueDate",
        )


def build_entry_columns(fields: DiaryEntryFields) -> dict[str, object]:
    """Return the `DiaryEntry` columns, with those that do not apply to the type left empty."""
    is_health_record = fields.type in (DiaryEntryType.VACCINE, DiaryEntryType.VET)
    weight_kg = fields.value_kg if fields.type == DiaryEntryType.WEIGHT else None
    return {
        "type": fields.type,
        "date": fields.date,
        "title": fields.title,
        "memo": fields.memo,
        "value_kg": round_weight(weight_kg) if weight_kg else None,
        "repeats_yearly": fields.repeats_yearly and fields.type == DiaryEntryType.DDAY,
        "vaccine": fields.vaccine if fields.type == DiaryEntryType.VACCINE else None,
        "clinic": (fields.clinic or None) if is_health_record else None,
        "next_due_date": fields.next_due_date if is_health_record else None,
    }
