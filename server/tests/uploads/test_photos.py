import io

import pytest
from PIL import ExifTags, Image
from pypdf import PdfReader

from tests.sample_files import (
    CAMERA_MODEL,
    build_location_exif,
    build_photo,
    compute_luminance_difference,
    draw_exam_page,
    encode_image,
    read_page_images,
)


async def convert_photos(uploader, *contents):
    response = await uploader.upload_material(*contents)
    return await uploader.download_file(response.raise_for_status().json()["fileKey"])


async def test_twenty_photos_become_pages_in_the_order_sent(student):
    levels = list(range(200, 0, -10))

    pdf = await convert_photos(student, *[build_photo((level,) * 3) for level in levels])

    page_levels = [image.getpixel((0, 0))[0] for image in read_page_images(pdf)]
    assert page_levels == pytest.approx(levels, abs=2)


async def test_large_photo_is_downscaled_to_1600_pixels(student):
    pdf = await convert_photos(student, build_photo(size=(3000, 4000)))

    assert read_page_images(pdf)[0].size == (1200, 1600)


@pytest.mark.parametrize(
    ("orientation", "expected_size", "expected_marker_position"),
    [
        (0, (200, 100), (10, 10)),
        (1, (200, 100), (10, 10)),
        (2, (200, 100), (190, 10)),
        (3, (200, 100), (190, 90)),
        (4, (200, 100), (10, 90)),
        (5, (100, 200), (10, 10)),
        (6, (100, 200), (90, 10)),
        (7, (100, 200), (90, 190)),
        (8, (100, 200), (10, 190)),
    ],
)
async def test_exif_orientation_is_applied(
    student, orientation, expected_size, expected_marker_position
):
    photo = Image.new("L", (200, 100), "white")
    photo.paste("black", (0, 0, 32, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    [image] = read_page_images(await convert_photos(student, encode_image(photo, exif=exif)))

    assert image.size == expected_size
    assert image.getpixel(expected_marker_position) < 20


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "options", "expected_color"),
    [
        ("RGB", (200, 30, 30), "JPEG", {}, (200, 30, 30)),
        ("RGB", (200, 30, 30), "WEBP", {}, (200, 30, 30)),
        ("CMYK", (255, 0, 0, 0), "JPEG", {}, (0, 255, 255)),
        ("RGBA", (0, 0, 0, 0), "PNG", {}, (255, 255, 255)),
        ("LA", (0, 128), "PNG", {}, (127, 127, 127)),
        ("P", 0, "PNG", {"transparency": 0}, (255, 255, 255)),
        ("I;16", 32768, "PNG", {}, (128, 128, 128)),
        ("1", 1, "PNG", {}, (255, 255, 255)),
    ],
)
async def test_conversion_preserves_color(
    student, mode, color, image_format, options, expected_color
):
    content = encode_image(Image.new(mode, (1700, 64), color), image_format, **options)

    [image] = read_page_images(await convert_photos(student, content))

    assert image.convert("RGB").getpixel((30, 30)) == pytest.approx(expected_color, abs=4)


async def test_metadata_is_removed(student):
    marker = CAMERA_MODEL.encode()
    photo = build_photo(exif=build_location_exif(), comment=marker, xmp=marker)

    pdf = await convert_photos(student, photo)

    assert marker not in pdf
    assert b"Exif" not in pdf
    assert not PdfReader(io.BytesIO(pdf)).metadata


async def test_second_jpeg_encoding_has_less_than_a_third_of_the_first_loss(student):
    camera_image = draw_exam_page((1200, 1600))
    phone_content = encode_image(camera_image, quality=65)
    phone_image = Image.open(io.BytesIO(phone_content))

    [stored_image] = read_page_images(await convert_photos(student, phone_content))

    phone_loss = compute_luminance_difference(camera_image, phone_image)
    assert compute_luminance_difference(phone_image, stored_image) < phone_loss / 3
