"""Photos and a video for the stays that the bookings seed has checked in."""

from sqlalchemy import select

from dev.pictures import insert_dog_picture
from dev.pictures.video import write_dog_video
from dev.seed.accounts import DemoAccounts
from sallang.bookings.models import Booking
from sallang.core.clock import get_current_time, to_venue_date, to_venue_instant
from sallang.core.database import db
from sallang.core.storage import FileVariant, get_file_directory
from sallang.dogs.models import Dog
from sallang.media.models import Media, MediaKind
from sallang.users.models import User

VIDEO_DURATION_SEC = 6
MAX_STAY_COUNT = 3
SCENE_COUNT = 12


def list_stays(dog: Dog) -> list[Booking]:
    """The dog's current and past stays, newest first."""
    statement = select(Booking).where(Booking.dog_id == dog.id, Booking.checked_in_at.is_not(None))
    return list(db.session.scalars(statement.order_by(Booking.start_at.desc())))[:MAX_STAY_COUNT]


def insert_photos(staff: User, dog: Dog, stay: Booking, scene_indexes: range) -> list[Media]:
    """Spread the photos over the stay's last day, newest first."""
    end_at = stay.checked_out_at or get_current_time()
    start_at = max(stay.checked_in_at or end_at, to_venue_instant(to_venue_date(end_at)))
    media_rows = []
    for index, scene_index in enumerate(scene_indexes):
        stored_file = insert_dog_picture(staff.id, dog, scene_index % SCENE_COUNT)
        stored_file.is_gallery_file = True
        media_rows.append(
            Media(
                dog_id=dog.id,
                booking_id=stay.id,
                uploader_id=staff.id,
                kind=MediaKind.PHOTO,
                storage_key=stored_file.key,
                thumbhash=stored_file.thumbhash,
                width=stored_file.width,
                height=stored_file.height,
                created_at=end_at - (end_at - start_at) * (index + 0.1) / len(scene_indexes),
            )
        )
    db.session.add_all(media_rows)
    return media_rows


def seed_media(accounts: DemoAccounts) -> None:
    staff, bori = accounts.staff, accounts.bori
    for index, stay in enumerate(list_stays(bori)):
        photos = insert_photos(staff, bori, stay, range(index * 7, index * 7 + 6 - index // 2))
        if index == 0:
            video = photos[1]
            video.kind, video.duration_sec = MediaKind.VIDEO, VIDEO_DURATION_SEC
            path = get_file_directory(video.storage_key) / FileVariant.VIDEO
            write_dog_video(path, bori, 1, VIDEO_DURATION_SEC)
    for stay in list_stays(accounts.mochi):
        insert_photos(staff, accounts.mochi, stay, range(2, 5))
    # The other customers' dogs have no photo yet.
    for index, (_, dog) in enumerate(accounts.customers[:4]):
        for stay in list_stays(dog)[:1]:
            insert_photos(staff, dog, stay, range(index, index + 1))
