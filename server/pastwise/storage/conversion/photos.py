"""Converts photos into one PDF."""

from collections.abc import Sequence
from pathlib import Path

from PIL import Image, ImageOps

from pastwise.core.errors import ContentTooLargeError, InvalidInputError
from pastwise.storage.conversion.images import (
    JPEG_OPTIONS,
    MAX_IMAGE_PIXELS,
    MAX_LONG_EDGE_PIXELS,
    flatten_image,
)

A4_LONG_EDGE_INCHES = 11.69


def load_photo(path: Path, photo_number: int) -> Image.Image:
    """Decode a photo, upright and at most `MAX_LONG_EDGE_PIXELS` long.

    A photo within that size is not resampled, so a JPEG of the same quality keeps its
    quantisation and has minimal generation loss.
    """
    max_size = (MAX_LONG_EDGE_PIXELS, MAX_LONG_EDGE_PIXELS)
    try:
        with Image.open(path, formats=["JPEG", "PNG", "WEBP"]) as source_image:
            # Pillow cannot interpolate these modes. Others are downscaled first, to save memory.
            is_resamplable = source_image.mode not in ("1", "P", "I;16")
            image = source_image if is_resamplable else flatten_image(source_image)
            image.thumbnail(max_size)
            return flatten_image(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError:
        raise ContentTooLargeError(
            "image_too_large", f"photo {photo_number} must have at most {MAX_IMAGE_PIXELS} pixels"
        ) from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidInputError(
            "damaged_file", f"photo {photo_number} is truncated or corrupt"
        ) from None


def convert_photos_to_pdf(photo_paths: Sequence[Path], output_path: Path) -> None:
    images = [load_photo(path, number) for number, path in enumerate(photo_paths, start=1)]
    images[0].save(
        output_path,
        "PDF",
        save_all=True,
        append_images=images[1:],
        resolution=MAX_LONG_EDGE_PIXELS / A4_LONG_EDGE_INCHES,
        title=None,
        creationDate=None,
        modDate=None,
        **JPEG_OPTIONS,
    )
