"""Renders a stored notification in its recipient's language."""

from datetime import date, datetime
from functools import lru_cache
from typing import Any

from babel.dates import format_skeleton
from sqlalchemy import select
from sqlalchemy.orm import aliased

from sallang.core.clock import VENUE_TIME_ZONE
from sallang.core.locales import Locale
from sallang.dogs.models import Dog
from sallang.notifications.messages import SERVICE_NAMES, TEMPLATES
from sallang.notifications.models import Notification
from sallang.users.models import User

Actor = aliased(User, name="actors")

# `render_notification` takes a row of this statement.
SELECT_NOTIFICATION_CONTENT = (
    select(
        Notification.id,
        Notification.type,
        Notification.route,
        Notification.parameters,
        Notification.created_at,
        Dog.name.label("dog_name"),
        Actor.display_name.label("actor_name"),
    )
    .select_from(Notification)
    .outerjoin(Dog, Dog.id == Notification.dog_id)
    .outerjoin(Actor, Actor.id == Notification.actor_id)
)


@lru_cache(maxsize=2048)
def format_day(day: date, locale: Locale) -> str:
    # The app writes English dates with the day first.
    return format_skeleton("MMMEd", day, locale="en_GB" if locale == Locale.EN else locale.value)


def format_parameters(parameters: dict[str, Any], locale: Locale) -> dict[str, str]:
    values = {}
    if "service" in parameters:
        values["service"] = SERVICE_NAMES[parameters["service"]][locale]
    if "instant" in parameters:
        instant = datetime.fromisoformat(parameters["instant"]).astimezone(VENUE_TIME_ZONE)
        values |= {"date": format_day(instant.date(), locale), "time": f"{instant:%H:%M}"}
    if "day" in parameters:
        values["date"] = format_day(date.fromisoformat(parameters["day"]), locale)
    if "text" in parameters:
        text = parameters["text"]
        values["text"] = text if isinstance(text, str) else text[locale]
    return values


def render_notification(row: Any, locale: Locale) -> tuple[str, str]:
    """Return the title and the body."""
    values = format_parameters(row.parameters, locale)
    values |= {"dog": row.dog_name, "actor": row.actor_name}
    title_template, body_template = TEMPLATES[row.type][locale]
    body = body_template.format_map(values)
    if additional_count := row.parameters.get("additional_count"):
        body = f"{body} (+{additional_count})"
    return title_template.format_map(values), body
