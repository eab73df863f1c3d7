"""Generates videos and uploads gallery media."""

from contextlib import contextmanager
from fractions import Fraction
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import av
from PIL import Image

from tests.support.images import encode_photo

LOCATION = "+37.5665+126.9780/"
SAMPLE_RATE = 8000


def encode_video(
    frame_count=4, *, frame_rate=2, codec="libx264", rotation=0, audio_codec=None, **attributes
):
    """A 64x48 MOV with a location tag. Its left half is red and its right half is blue."""
    image = Image.new("RGB", (64, 48), "blue")
    image.paste("red", (0, 0, 32, 48))
    with TemporaryDirectory() as directory:
        path = Path(directory) / "video.mov"
        with av.open(path, "w", options={"movflags": "+faststart"}) as container:
            container.metadata["location"] = LOCATION
            video = container.add_stream(codec, frame_rate)
            defaults = {"width": 64, "height": 48, "pix_fmt": "yuv420p"}
            for name, value in (defaults | attributes).items():
                setattr(video.cctx, name, value)
            video.set_display_rotation(rotation)
            if audio_codec:
                add_silence(container, audio_codec, frame_count / frame_rate)
            for index in range(frame_count):
                frame = av.VideoFrame.from_image(image)
                frame.pts, frame.time_base = index, Fraction(1, frame_rate)
                container.mux(video.encode(frame))
            container.mux(video.encode(None))
        return path.read_bytes()


def add_silence(container, codec, duration_sec):
    audio = container.add_stream(codec, SAMPLE_RATE, layout="mono")
    frame = av.AudioFrame("s16", "mono", int(SAMPLE_RATE * duration_sec))
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate, frame.pts = SAMPLE_RATE, 0
    container.mux([*audio.encode(frame), *audio.encode(None)])


def post_media(staff, dogs, content=None, *, name="photo.jpg", headers=None, **fields):
    data = {
        "file": (BytesIO(encode_photo() if content is None else content), name),
        "dogIds": [str(dog.id) for dog in dogs],
    }
    response = staff.post("/media", data=data | fields, headers=headers)
    # The test client spools a large body to a temporary file.
    response.request.input_stream.close()
    return response


def upload_media(staff, dogs, content=None, **fields):
    """Return the first item of a successful upload."""
    response = post_media(staff, dogs, content, **fields)
    assert response.status_code == 201, response.json
    return response.json["items"][0]


def list_gallery(user, dog):
    return user.get(f"/dogs/{dog.id}/media").json["items"]


@contextmanager
def download_video(client, url):
    with av.open(BytesIO(client.get(url).data)) as container:
        yield container
