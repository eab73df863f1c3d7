"""Input past a stated limit is refused by workers whose memory is capped."""

import resource
from io import BytesIO

import pytest
from PIL import Image

MEBIBYTE = 1024 * 1024
# Less than one decoded image of the size that is refused below.
MEMORY_HEADROOM_BYTES = 192 * MEBIBYTE


@pytest.fixture(scope="module", autouse=True)
def cap_worker_memory(deployment, venue):
    for worker in deployment.list_web_workers():
        limit_bytes = worker.memory_info().data + MEMORY_HEADROOM_BYTES
        worker.rlimit(resource.RLIMIT_DATA, (limit_bytes, limit_bytes))


def encode_blank_png(side_px):
    buffer = BytesIO()
    Image.new("1", (side_px, side_px)).save(buffer, "PNG")
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        pytest.param(b" " * 65_537, 413, id="body size"),
        pytest.param(iter([b" " * 1024] * 65), 413, id="chunked body size"),
        pytest.param(b"[" * 30_000 + b"]" * 30_000, 422, id="nesting"),
        pytest.param(b'{"board": "community", "body": "%s"}' % (b"a" * 60_000), 422, id="text"),
    ],
)
def test_json_past_a_limit_is_refused(venue, body, expected_status):
    headers = {"Content-Type": "application/json"}

    assert venue.admin.post("/posts", content=body, headers=headers).status_code == expected_status


def test_page_size_past_the_limit_is_refused(venue):
    assert venue.admin.get("/bookings", params={"limit": 101}).status_code == 422


def test_image_with_too_many_pixels_is_refused_before_decoding(venue, guardian):
    assert venue.upload_media(guardian.dog_id, encode_blank_png(20_000)).status_code in (413, 422)


def test_upload_past_the_size_limit_is_refused(venue, guardian):
    assert venue.upload_media(guardian.dog_id, bytes(102 * MEBIBYTE)).status_code == 413


def test_code_request_limit_is_shared_by_the_web_workers(venue):
    statuses = [
        venue.admin.post(
            "/auth/request-code",
            json={"identifier": "limited@example.com"},
            headers={"Connection": "close"},
        ).status_code
        for _ in range(7)
    ]

    assert statuses == [200] * 5 + [429] * 2
