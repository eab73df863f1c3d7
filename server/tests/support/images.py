"""Generates photos and uploads them."""

from io import BytesIO

from PIL import ExifTags, Image


def encode_photo(image=None, image_format="JPEG", **options):
    buffer = BytesIO()
    (image or Image.new("RGB", (40, 30), "teal")).save(buffer, image_format, **options)
    return buffer.getvalue()


def create_noise_image(size):
    return Image.merge("RGB", [Image.effect_noise(size, 100) for _ in range(3)])


def create_rotated_photo():
    """A 40x30 JPEG with a location, whose EXIF orientation 6 puts its red half on top."""
    image = Image.new("RGB", (40, 30), "blue")
    image.paste("red", (0, 0, 20, 30))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (37.0, 33.0, 0.0)}
    return encode_photo(image, exif=exif, xmp=b"<x:xmpmeta>GPSLatitude</x:xmpmeta>")


def post_image(client, content=None):
    return client.post("/images", data={"file": (BytesIO(content or encode_photo()), "photo.jpg")})


def upload_image(client):
    """Upload a small photo and return its key."""
    return post_image(client).json["key"]


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).data))


def list_stored_files(media_directory):
    return sorted(path.name for path in media_directory.rglob("*") if path.is_file())
