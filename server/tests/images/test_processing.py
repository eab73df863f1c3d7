from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms, ImageOps

from sallang.core.errors import ApiError
from sallang.images.processing import process_photo
from tests.support.images import create_noise_image, create_rotated_photo, encode_photo


def process_bytes(content):
    return process_photo(BytesIO(content))


def get_error_code(content):
    with pytest.raises(ApiError) as error:
        process_bytes(content)
    return error.value.code


def get_display_pixel(content, position=(0, 0)):
    return Image.open(BytesIO(process_bytes(content).display)).getpixel(position)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "HEIF"])
def test_process_photo_accepts_format(image_format):
    image = process_bytes(encode_photo(image_format=image_format))

    assert (image.width, image.height) == (40, 30)


@pytest.mark.parametrize("variant", ["display", "thumbnail"])
def test_process_photo_applies_exif_orientation(variant):
    image = Image.open(BytesIO(getattr(process_bytes(create_rotated_photo()), variant)))

    assert image.size == (30, 40)
    assert image.getpixel((15, 5)) == pytest.approx((255, 0, 0), abs=20)


@pytest.mark.parametrize("variant", ["display", "thumbnail"])
def test_process_photo_drops_location(variant):
    content = getattr(process_bytes(create_rotated_photo()), variant)

    assert not Image.open(BytesIO(content)).getexif()
    assert b"GPS" not in content


@pytest.mark.parametrize("orientation", range(1, 9))
def test_process_photo_orients_like_pillow(orientation):
    image = Image.new("RGB", (64, 32), "black")
    image.paste("white", (0, 0, 16, 16))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_photo(image, "PNG", exif=exif)

    display = Image.open(BytesIO(process_bytes(content).display))

    assert display.getbbox() == ImageOps.exif_transpose(Image.open(BytesIO(content))).getbbox()


@pytest.mark.parametrize("mode", ["RGBA", "LA"])
def test_process_photo_puts_transparent_pixels_on_white(mode):
    assert get_display_pixel(encode_photo(Image.new(mode, (8, 8)), "PNG")) == (255, 255, 255)


def test_process_photo_scales_16_bit_gray_to_8_bits():
    assert get_display_pixel(encode_photo(Image.new("I;16", (8, 8), 0x8000), "PNG")) == (128,) * 3


def test_process_photo_converts_color_profile_to_srgb():
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped = srgb.replace(b"rXYZ", b"____").replace(b"bXYZ", b"rXYZ").replace(b"____", b"bXYZ")
    content = encode_photo(Image.new("RGB", (8, 8), "red"), icc_profile=swapped)

    assert get_display_pixel(content) == pytest.approx((0, 0, 255), abs=10)


def test_process_photo_ignores_invalid_color_profile():
    content = encode_photo(Image.new("RGB", (8, 8), "red"), icc_profile=b"invalid")

    assert get_display_pixel(content) == pytest.approx((255, 0, 0), abs=5)


def test_process_photo_keeps_thumbnail_of_noise_under_30_kilobytes():
    assert (
        len(process_bytes(encode_photo(create_noise_image((512, 512)), "PNG")).thumbnail) <= 30_000
    )


@pytest.mark.parametrize(
    ("size", "expected_size"), [((4032, 3024), (2016, 1512)), ((9000, 1), (2048, 1))]
)
def test_process_photo_limits_display_size(size, expected_size):
    image = process_bytes(encode_photo(Image.new("RGB", size)))

    assert (image.width, image.height) == expected_size


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "HEIF"])
def test_process_photo_refuses_truncated_file(image_format):
    content = encode_photo(create_noise_image((128, 128)), image_format)

    assert get_error_code(content[: len(content) * 3 // 4]) in ("corrupt_file", "unsupported_file")


@pytest.mark.parametrize("content", [b"", b"plain text", encode_photo(image_format="GIF")])
def test_process_photo_refuses_other_file_types(content):
    assert get_error_code(content) == "unsupported_file"


def test_process_photo_refuses_more_than_64_megapixels():
    assert get_error_code(encode_photo(Image.new("1", (8001, 8000)), "PNG")) == "too_many_pixels"


@settings(max_examples=150)
@given(
    content=st.sampled_from(
        [create_rotated_photo(), *(encode_photo(None, name) for name in ("PNG", "WEBP", "HEIF"))]
    ),
    offset=st.integers(0, 700),
    replacement=st.binary(min_size=1, max_size=4),
)
@pytest.mark.filterwarnings("ignore::UserWarning")
def test_process_photo_accepts_or_refuses_damaged_file_without_crashing(
    content, offset, replacement
):
    offset %= len(content)
    try:
        outcome = process_bytes(
            content[:offset] + replacement + content[offset + len(replacement) :]
        )
    except ApiError as error:
        outcome = error

    assert getattr(outcome, "status", 201) in (201, 422)
