from datetime import timedelta
from functools import partial
from unittest.mock import Mock

import pytest
from sqlalchemy import update

from dev.booking_factories import insert_booking
from sallang.bookings.models import Booking
from sallang.core.database import db
from sallang.core.errors import InvalidInputError
from sallang.images.service import attach_images
from sallang.notifications.tasks import deliver_pushes
from tests.support.concurrency import run_concurrently
from tests.support.images import encode_photo, list_stored_files
from tests.support.media import encode_video, list_gallery, post_media, upload_media
from tests.support.notifications import list_pushes

MEBIBYTE = 1024 * 1024
RETRY_HEADERS = {"Idempotency-Key": "upload-1"}


def check_out_all_dogs():
    db.session.execute(update(Booking).values(status="completed"))


def test_upload_media_notifies_every_member(staff, owner, family_member, dog, booking, outbox):
    upload_media(staff, [dog])

    recipients = sorted(push.recipient for push in list_pushes(outbox))
    assert recipients == sorted([str(owner.id), str(family_member.id)])


def test_upload_media_returns_403_for_guardian(owner, dog, booking):
    assert post_media(owner, [dog]).status_code == 403


@pytest.mark.parametrize("status", ["requested", "confirmed", "completed"])
def test_upload_media_refuses_dog_that_is_not_checked_in(staff, dog, commit, status):
    commit(insert_booking, dog.id, status)

    response = post_media(staff, [dog])

    assert (response.status_code, response.json["message"]) == (409, "Dog not checked in")


def test_upload_media_tags_no_dog_if_one_is_not_checked_in(staff, owner, dog, booking, create_dog):
    absent_dog = create_dog(owner)

    response = post_media(staff, [dog, absent_dog])

    assert response.json["details"] == {"dogIds": [str(absent_dog.id)]}
    assert list_gallery(owner, dog) == []


def test_upload_media_leaves_no_file_if_dog_is_checked_out_during_decoding(
    staff, dog, booking, commit, media_directory, monkeypatch
):
    monkeypatch.setattr(
        "sallang.images.processing.check_pixel_count", lambda *_: commit(check_out_all_dogs)
    )

    assert post_media(staff, [dog]).json["code"] == "dog_not_checked_in"
    assert list_stored_files(media_directory) == []


def test_upload_media_commits_nothing_if_a_file_cannot_be_flushed(
    staff, owner, dog, booking, media_directory, monkeypatch
):
    monkeypatch.setattr("os.fsync", Mock(side_effect=OSError))

    assert post_media(staff, [dog]).json["code"] == "storage_unavailable"
    assert list_gallery(owner, dog) == []
    assert list_stored_files(media_directory) == []


def test_upload_media_stores_one_file_for_several_dogs(
    staff, dog, booking, stranger, create_checked_in_dog, media_directory
):
    response = post_media(staff, [dog, create_checked_in_dog(stranger), dog])

    assert len(response.json["items"]) == 2
    assert list_stored_files(media_directory) == ["display.jpg", "thumbnail.webp"]


def test_upload_media_during_grooming_belongs_to_the_stay(staff, dog, booking, commit):
    start_at = booking.start_at + timedelta(hours=1)
    commit(insert_booking, dog.id, "checked_in", "grooming", start_at)

    assert [item["service"] for item in post_media(staff, [dog]).json["items"]] == ["daycare"]


def test_concurrent_uploads_of_one_batch_push_once_per_dog(
    staff, owner, dog, booking, create_checked_in_dog, outbox
):
    dogs = [dog, create_checked_in_dog(owner, name="Mochi")]

    run_concurrently(
        [partial(upload_media, staff, tags, batchId="batch-1") for tags in (dogs, dogs[::-1]) * 2]
    )

    assert len(list_pushes(outbox, owner)) == 2


def test_uploads_without_batch_push_once_each(staff, dog, booking, outbox):
    upload_media(staff, [dog])
    upload_media(staff, [dog])

    assert len(list_pushes(outbox)) == 2


def test_upload_media_succeeds_while_broker_is_down(staff, owner, dog, booking, monkeypatch):
    monkeypatch.setattr(deliver_pushes, "delay", Mock(side_effect=ConnectionError))

    upload_media(staff, [dog])

    assert len(list_gallery(owner, dog)) == 1


def test_retried_upload_is_stored_once(staff, owner, dog, booking, media_directory):
    first_item = upload_media(staff, [dog], headers=RETRY_HEADERS)
    second_item = upload_media(staff, [dog], headers=RETRY_HEADERS)

    assert list_gallery(owner, dog) == [first_item] == [second_item]
    assert list_stored_files(media_directory) == ["display.jpg", "thumbnail.webp"]


def test_upload_retried_after_check_out_returns_first_response(staff, dog, booking, commit):
    first_item = upload_media(staff, [dog], headers=RETRY_HEADERS)
    commit(check_out_all_dogs)

    assert upload_media(staff, [dog], headers=RETRY_HEADERS) == first_item


def test_upload_media_recognizes_a_video_with_a_photo_file_name(staff, dog, booking):
    assert upload_media(staff, [dog], encode_video(), name="photo.jpg")["kind"] == "video"


def test_upload_media_recognizes_a_photo_with_a_video_file_name(staff, dog, booking):
    assert upload_media(staff, [dog], encode_photo(None, "HEIF"), name="a.mp4")["kind"] == "photo"


def test_upload_media_accepts_photo_of_exactly_10_mebibytes(staff, dog, booking):
    assert post_media(staff, [dog], encode_photo().ljust(10 * MEBIBYTE, b"\0")).status_code == 201


def test_upload_media_accepts_video_of_60_and_a_half_seconds(staff, dog, booking):
    assert upload_media(staff, [dog], encode_video(121))["durationSec"] == 60


@pytest.mark.parametrize(
    ("create_content", "expected_error"),
    [
        (lambda: b"", (422, "unsupported_file")),
        (lambda: b"#EXTM3U\n#EXTINF:1,\nsegment.ts\n#EXT-X-ENDLIST", (422, "unsupported_file")),
        (lambda: encode_photo().ljust(10 * MEBIBYTE + 1, b"\0"), (413, "photo_too_large")),
        (lambda: encode_video().ljust(100 * MEBIBYTE + 1, b"\0"), (413, "video_too_large")),
        (lambda: encode_video(122), (422, "video_too_long")),
        (lambda: encode_video()[:-20], (422, "corrupt_file")),
        (lambda: encode_video()[:20], (422, "corrupt_file")),
        (lambda: encode_video(codec="mpeg2video"), (422, "unsupported_file")),
    ],
    ids=["empty", "playlist", "photo_size", "video_size", "61_s", "no_end", "no_index", "codec"],
)
def test_upload_media_refuses_invalid_file_and_stores_nothing(
    staff, dog, booking, media_directory, create_content, expected_error
):
    response = post_media(staff, [dog], create_content(), name="video.mp4")

    assert (response.status_code, response.json["code"]) == expected_error
    assert list_stored_files(media_directory) == []


def test_gallery_file_cannot_be_attached_elsewhere(staff, dog, booking, commit):
    storage_key = upload_media(staff, [dog])["url"].split("/")[-2]

    with pytest.raises(InvalidInputError, match=storage_key):
        commit(attach_images, staff.id, [storage_key])
