from unittest.mock import Mock

import pytest
from sqlalchemy import update

from sallang.core.database import db
from sallang.dogs.models import Dog
from sallang.images.service import attach_images
from sallang.images.tasks import delete_unfinished_uploads, delete_unreferenced_files
from tests.support.images import list_stored_files, post_image, upload_image

IMAGE_FILES = ["display.jpg", "thumbnail.webp"]


def set_dog_photo(owner, dog, key):
    attach_images(owner.id, [key])
    db.session.execute(update(Dog).filter_by(id=dog.id).values(photo_key=key))


def test_cleanup_keeps_referenced_file(owner, dog, commit, clock, media_directory):
    commit(set_dog_photo, owner, dog, upload_image(owner))
    clock.freeze_time("2027-04-01T09:00:00+09:00")

    delete_unreferenced_files()

    assert list_stored_files(media_directory) == IMAGE_FILES


def test_cleanup_deletes_file_whose_last_reference_is_gone(owner, dog, commit, media_directory):
    commit(set_dog_photo, owner, dog, upload_image(owner))
    commit(set_dog_photo, owner, dog, None)

    delete_unreferenced_files()

    assert list_stored_files(media_directory) == []


@pytest.mark.parametrize(
    ("now", "expected_files"),
    [("2027-03-02T09:00:00+09:00", IMAGE_FILES), ("2027-03-02T09:00:01+09:00", [])],
)
def test_cleanup_keeps_unattached_upload_for_24_hours(
    owner, clock, media_directory, now, expected_files
):
    upload_image(owner)
    clock.freeze_time(now)

    delete_unreferenced_files()

    assert list_stored_files(media_directory) == expected_files


@pytest.mark.parametrize(
    ("now", "expected_file_count"),
    # Two image files and their reservation.
    [("2027-03-02T09:00:00+09:00", 3), ("2027-03-02T09:00:01+09:00", 0)],
)
def test_cleanup_deletes_files_of_request_that_never_finished_after_24_hours(
    owner, clock, media_directory, monkeypatch, now, expected_file_count
):
    # A killed process neither commits nor runs its rollback callbacks.
    monkeypatch.setattr("sallang.images.reservations.run_after_rollback", Mock())
    monkeypatch.setattr("sallang.images.routes.build_stored_image", Mock(side_effect=RuntimeError))
    post_image(owner)
    clock.freeze_time(now)

    delete_unfinished_uploads()

    assert len(list_stored_files(media_directory)) == expected_file_count


def test_cleanup_keeps_files_of_request_that_was_killed_after_its_commit(
    owner, clock, media_directory, monkeypatch
):
    monkeypatch.setattr("sallang.images.reservations.run_after_commit", Mock())
    upload_image(owner)
    clock.freeze_time("2027-03-03T09:00:00+09:00")

    delete_unfinished_uploads()

    assert list_stored_files(media_directory) == IMAGE_FILES
