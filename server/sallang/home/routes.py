from flask import Blueprint

from sallang.bookings.queries import list_upcoming_bookings
from sallang.chat.unread import get_unread_counts
from sallang.diary.entries import list_home_diary_entries
from sallang.dog_profiles.queries import list_user_dogs
from sallang.home.schemas import HomeResponse
from sallang.media.queries import get_home_media
from sallang.rewards.stamps import get_stamp_card
from sallang.users.access import get_current_user, user_endpoint
from sallang.venue.announcements import find_pinned_announcement

blueprint = Blueprint("home", __name__)


@blueprint.get("/home")
@user_endpoint()
def get_home() -> HomeResponse:
    """Everything that the Home tab shows."""
    user = get_current_user()
    return HomeResponse(
        dogs=list_user_dogs(user.id),
        stamp_card=get_stamp_card(user.id),
        announcement=find_pinned_announcement(),
        media=get_home_media(user.id),
        upcoming_bookings=list_upcoming_bookings(user.id),
        diary_entries=list_home_diary_entries(user.id),
        unread_counts=get_unread_counts(user),
    )
