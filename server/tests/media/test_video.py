import errno
import os
import stat
from unittest.mock import Mock

import pytest

from sallang.media.tasks import claim_job, enqueue_unleased_videos, process_video
from tests.support.images import download_image, list_stored_files
from tests.support.media import (
    LOCATION,
    download_video,
    encode_video,
    list_gallery,
    upload_media,
)
from tests.support.notifications import list_pushes

RED = pytest.approx((255, 0, 0), abs=40)
HLG_ATTRIBUTES = {"pix_fmt": "yuv420p10le", "color_trc": 18, "color_primaries": 9, "colorspace": 9}


@pytest.fixture
def upload_video(staff, dog, booking):
    """Return a function that uploads a video and returns it as the gallery then lists it."""

    def upload(**options):
        upload_media(staff, [dog], encode_video(**options))
        return list_gallery(staff, dog)[0]

    return upload


@pytest.fixture
def unprocessed_video(upload_video, monkeypatch):
    """A video whose task message was lost."""
    with monkeypatch.context() as patch:
        patch.setattr(process_video, "delay", Mock(side_effect=ConnectionError))
        video = upload_video()
    return video | {"storageKey": video["thumbnailUrl"].split("/")[-2]}


@pytest.mark.parametrize("codec", ["libx264", "libx265"])
def test_served_video_has_no_location(upload_video, client, codec):
    assert LOCATION.encode() in encode_video(codec=codec)

    assert LOCATION[:8].encode() not in client.get(upload_video(codec=codec)["url"]).data


def test_served_video_starts_with_its_index(upload_video, client):
    content = client.get(upload_video()["url"]).data

    assert content.index(b"moov") < content.index(b"mdat")


def test_h264_video_is_copied_with_its_rotation(upload_video, client):
    with download_video(client, upload_video(rotation=-90)["url"]) as container:
        frames = list(container.decode(video=0))

    assert (len(frames), frames[0].rotation) == (4, -90)


@pytest.mark.parametrize(
    ("rotation", "red_position"), [(0, (5, 24)), (-90, (24, 5)), (90, (24, 58)), (180, (58, 24))]
)
def test_hevc_video_is_transcoded_upright(upload_video, client, rotation, red_position):
    with download_video(client, upload_video(codec="libx265", rotation=rotation)["url"]) as video:
        frame = next(video.decode(video=0))

    assert frame.rotation == 0
    assert frame.to_image().getpixel(red_position) == RED


def test_hdr_video_with_pcm_audio_becomes_8_bit_h264_with_aac(upload_video, client):
    item = upload_video(codec="libx265", audio_codec="pcm_s16le", **HLG_ATTRIBUTES)

    with download_video(client, item["url"]) as container:
        assert [stream.cctx.name for stream in container.streams] == ["h264", "aac"]
        assert container.streams.video[0].cctx.pix_fmt == "yuv420p"
        assert container.duration == pytest.approx(2_000_000, abs=100_000)


def test_poster_is_upright(upload_video, client):
    poster = download_image(client, upload_video(rotation=-90)["thumbnailUrl"])

    assert (poster.size, poster.getpixel((24, 5))) == ((48, 64), RED)


def test_original_is_deleted_after_conversion(upload_video, media_directory):
    upload_video()

    assert list_stored_files(media_directory) == ["display.jpg", "thumbnail.webp", "video.mp4"]


def test_processing_video_has_no_url_and_sends_no_push(unprocessed_video, outbox):
    assert (unprocessed_video["status"], unprocessed_video["url"]) == ("processing", None)
    assert list_pushes(outbox) == []


def test_video_becomes_ready_after_lost_task_message(unprocessed_video, owner, dog, outbox):
    enqueue_unleased_videos()

    assert list_gallery(owner, dog)[0]["status"] == "ready"
    assert len(list_pushes(outbox)) == 1


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-03-01T09:00:59+09:00", "processing"), ("2027-03-01T09:01:00+09:00", "ready")],
)
def test_video_of_lost_worker_is_converted_when_its_lease_expires(
    unprocessed_video, owner, dog, commit, clock, now, expected_status
):
    commit(claim_job, unprocessed_video["storageKey"])
    clock.freeze_time(now)

    enqueue_unleased_videos()

    assert list_gallery(owner, dog)[0]["status"] == expected_status


def test_video_fails_after_five_lost_workers(unprocessed_video, staff, owner, dog, commit, clock):
    for minute in range(1, 6):
        commit(claim_job, unprocessed_video["storageKey"])
        clock.freeze_time(f"2027-03-01T09:0{minute}:00+09:00")

    enqueue_unleased_videos()

    assert list_gallery(owner, dog) == []
    assert staff.get("/staff/media").json["items"][0]["status"] == "failed"


def test_video_becomes_ready_after_disk_was_full(unprocessed_video, owner, dog, clock, monkeypatch):
    with monkeypatch.context() as patch:
        error = OSError(errno.ENOSPC, "No space left on device")
        patch.setattr("sallang.media.tasks.convert_video", Mock(side_effect=error))
        for minute in range(1, 8):
            enqueue_unleased_videos()
            clock.freeze_time(f"2027-03-01T09:0{minute}:00+09:00")

    enqueue_unleased_videos()

    assert list_gallery(owner, dog)[0]["status"] == "ready"


def test_video_is_not_ready_until_its_file_name_is_flushed(
    unprocessed_video, owner, dog, monkeypatch
):
    def fail_for_directory(descriptor):
        if stat.S_ISDIR(os.fstat(descriptor).st_mode):
            raise OSError(errno.EIO, "Input/output error")

    monkeypatch.setattr(os, "fsync", fail_for_directory)

    enqueue_unleased_videos()

    assert list_gallery(owner, dog)[0]["status"] == "processing"


def test_video_deleted_while_processing_leaves_no_file(unprocessed_video, staff, media_directory):
    staff.delete(f"/media/{unprocessed_video['id']}")

    enqueue_unleased_videos()

    assert list_stored_files(media_directory) == []
