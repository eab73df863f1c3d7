from sallang.bookings.schemas import BookingSummary
from sallang.chat.schemas import UnreadCounts
from sallang.core.schemas import ResponseSchema
from sallang.diary.schemas import DiaryEntryResponse
from sallang.dog_profiles.schemas import DogResponse
from sallang.media.schemas import HomeMedia
from sallang.rewards.schemas import StampCardResponse
from sallang.venue.schemas import AnnouncementResponse


class HomeResponse(ResponseSchema):
    dogs: list[DogResponse]
    stamp_card: StampCardResponse
    announcement: AnnouncementResponse | None
    media: HomeMedia
    upcoming_bookings: list[BookingSummary]
    # D-days and latest vaccinations. The app counts the days, so that they stay right offline.
    diary_entries: list[DiaryEntryResponse]
    unread_counts: UnreadCounts
