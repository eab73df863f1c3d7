"""Decodes a photo into an upright sRGB display image and thumbnail without metadata."""

from base64 import b64encode
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import IO, Any

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError
from pillow_heif import register_heif_opener
from thumbhash import rgba_to_thumb_hash

from sallang.core.errors import InvalidInputError, PayloadTooLargeError
from sallang.images.containers import is_container_truncated, measure_file_size

MEBIBYTE = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_PHOTO_BYTES = 10 * MEBIBYTE
MAX_MEGAPIXELS = 64
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "HEIF")
MAX_DISPLAY_EDGE_PX = 2048
# Below MAX_DISPLAY_EDGE_PX, so that a 12-megapixel JPEG decodes at half size and needs no resize.
MIN_DRAFT_EDGE_PX = 1900
MAX_THUMBNAIL_EDGE_PX = 512
MAX_THUMBNAIL_BYTES = 30_000
# A ThumbHash holds at most 7 frequencies per axis, and its pure Python cost grows with the area.
THUMBHASH_EDGE_PX = 8
SRGB_PROFILE = ImageCms.createProfile("sRGB")
# By EXIF orientation.
TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)
# `open_photo` enforces a lower limit, with an error that the user can act on.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class ProcessedImage:
    display: bytes
    thumbnail: bytes
    thumbhash: str
    width: int
    height: int


def create_corrupt_file_error(reason: object) -> InvalidInputError:
    return InvalidInputError("corrupt_file", f"file cannot be decoded: {reason}")


def check_file_size(stream: IO[bytes], max_bytes: int, error_code: str) -> None:
    byte_count = measure_file_size(stream)
    if byte_count > max_bytes:
        raise PayloadTooLargeError(
            error_code,
            f"file size ({byte_count} bytes) exceeds {max_bytes} bytes",
            {"maxMegabytes": max_bytes // MEBIBYTE},
        )


def check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_MEGAPIXELS * 1_000_000:
        raise InvalidInputError(
            "too_many_pixels",
            f"image size ({width}x{height}) exceeds {MAX_MEGAPIXELS} megapixels",
            {"maxMegapixels": MAX_MEGAPIXELS},
        )


def open_photo(stream: IO[bytes]) -> Image.Image:
    """Read the header only, and refuse what must not be decoded."""
    image = Image.open(stream, formats=PHOTO_FORMATS)
    check_pixel_count(image.width, image.height)
    # libheif fills the missing tiles of a truncated file with green instead of failing.
    if image.format == "HEIF" and is_container_truncated(stream):
        raise create_corrupt_file_error("the HEIF container is truncated")
    return image


def expand_color_mode(image: Image.Image) -> Image.Image:
    """Convert the modes that Pillow resizes badly or clips when it converts them to RGB."""
    if image.mode.startswith("I"):
        return image.convert("I").point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        return image if image.mode == "RGBA" else image.convert("RGBA")
    return image.convert("RGB") if image.mode in ("1", "P") else image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    icc_profile = image.info.get("icc_profile")
    if image.mode == "RGBA":
        background = Image.new("RGB", image.size, "white")
        background.paste(image, mask=image)
        image = background
    if icc_profile:
        # Viewers ignore an invalid or mismatched profile, and so does this conversion.
        with suppress(ImageCms.PyCMSError):
            return (
                ImageCms.profileToProfile(
                    image, BytesIO(icc_profile), SRGB_PROFILE, outputMode="RGB"
                )
                or image
            )
    return image.convert("RGB")


def shrink_image(image: Image.Image, max_edge_px: int) -> Image.Image:
    scale = min(1, max_edge_px / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return image.resize(size, reducing_gap=1.5)


def decode_photo(stream: IO[bytes]) -> Image.Image:
    image = open_photo(stream)
    scale = min(1, MIN_DRAFT_EDGE_PX / max(image.size))
    image.draft(None, (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
    image.load()
    # `ImageOps.exif_transpose` rewrites every tag, and so fails on an unrelated malformed one.
    transposition = TRANSPOSITIONS.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    image = convert_to_srgb(shrink_image(expand_color_mode(image), MAX_DISPLAY_EDGE_PX))
    return image if transposition is None else image.transpose(transposition)


def encode_image(image: Image.Image, image_format: str, **options: Any) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def encode_thumbnail(image: Image.Image) -> bytes:
    """Shrink a detailed image further until it fits in MAX_THUMBNAIL_BYTES."""
    while len(thumbnail := encode_image(image, "WEBP", quality=65, method=2)) > MAX_THUMBNAIL_BYTES:
        image = shrink_image(image, max(image.size) * 4 // 5)
    return thumbnail


def calculate_thumbhash(image: Image.Image) -> str:
    sample = shrink_image(image, THUMBHASH_EDGE_PX).convert("RGBA")
    thumbhash = rgba_to_thumb_hash(sample.width, sample.height, sample.tobytes())
    return b64encode(bytes(thumbhash)).decode()


def encode_variants(image: Image.Image) -> ProcessedImage:
    """Encode an upright RGB image of at most MAX_DISPLAY_EDGE_PX, dropping its metadata."""
    image.info.clear()
    thumbnail = shrink_image(image, MAX_THUMBNAIL_EDGE_PX)
    return ProcessedImage(
        display=encode_image(image, "JPEG", quality=85),
        thumbnail=encode_thumbnail(thumbnail),
        thumbhash=calculate_thumbhash(thumbnail),
        width=image.width,
        height=image.height,
    )


def process_photo(stream: IO[bytes]) -> ProcessedImage:
    check_file_size(stream, MAX_PHOTO_BYTES, "photo_too_large")
    try:
        image = decode_photo(stream)
    except UnidentifiedImageError as error:
        raise InvalidInputError(
            "unsupported_file", f"file is not a readable {', '.join(PHOTO_FORMATS)} image"
        ) from error
    except InvalidInputError:
        raise
    except Exception as error:  # Each decoder raises its own exception types for damaged input.
        raise create_corrupt_file_error(error) from error
    return encode_variants(image)
