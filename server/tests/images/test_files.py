import pytest

from sallang.core.errors import InvalidInputError
from sallang.images.service import attach_images
from tests.support.images import download_image, post_image, upload_image


def test_upload_image_returns_url_that_needs_no_token(owner, client):
    assert download_image(client, post_image(owner).json["url"]).size == (40, 30)


def test_upload_image_returns_401_without_token(client):
    assert post_image(client).status_code == 401


def test_upload_image_holds_no_connection_while_decoding(owner, engine, monkeypatch):
    connection_counts = []

    def record_connection_count(*_):
        connection_counts.append(engine.pool.checkedout())

    monkeypatch.setattr("sallang.images.processing.check_pixel_count", record_connection_count)
    upload_image(owner)

    assert connection_counts == [0]


def test_upload_image_returns_503_if_media_directory_is_unwritable(
    app, owner, tmp_path, monkeypatch
):
    (tmp_path / "file").touch()
    monkeypatch.setattr(app.extensions["settings"], "media_directory", tmp_path / "file")

    response = post_image(owner)

    assert (response.status_code, response.json["code"]) == (503, "storage_unavailable")


def test_get_file_serves_byte_range(owner, client):
    response = client.get(post_image(owner).json["url"], headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.data) == (206, b"\xff\xd8")


def test_get_file_is_cached_privately_until_url_expires(owner, client):
    response = client.get(post_image(owner).json["url"])

    assert response.headers["Cache-Control"] == "private, max-age=7200, immutable"


def test_get_file_returns_403_after_two_hours(owner, client, clock):
    url = post_image(owner).json["url"]
    clock.freeze_time("2027-03-01T11:00:00+09:00")

    assert client.get(url).json["code"] == "url_expired"


@pytest.mark.parametrize(
    ("original", "replacement"),
    [
        ("display.jpg", "original"),
        ("expires=1", "expires=2"),
        ("signature=", "signature=x"),
        ("signature=", "signature=가"),
        ("signature=", "other="),
    ],
)
def test_get_file_returns_403_for_altered_url(owner, client, original, replacement):
    url = post_image(owner).json["url"]

    assert client.get(url.replace(original, replacement)).status_code == 403


def test_attach_images_refuses_another_users_key(owner, stranger, commit):
    key = upload_image(stranger)

    with pytest.raises(InvalidInputError, match=key):
        commit(attach_images, owner.id, [key])
