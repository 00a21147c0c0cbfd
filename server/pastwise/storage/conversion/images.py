"""The size and encoding of page images, for photos and for images inside a PDF."""

from typing import Any

from PIL import Image

MAX_LONG_EDGE_PIXELS = 1600
JPEG_OPTIONS: dict[str, Any] = {"quality": 65, "optimize": True, "progressive": True}
MAX_IMAGE_PIXELS = 120_000_000

# Pillow raises DecompressionBombError above twice this value.
Image.MAX_IMAGE_PIXELS = MAX_IMAGE_PIXELS // 2


def flatten_image(image: Image.Image) -> Image.Image:
    """Return 8-bit greyscale or RGB pixels without metadata, with transparency made white."""
    if image.mode.startswith("I"):
        flat_image = image.point(lambda value: value / 256).convert("L")
    elif image.has_transparency_data:
        foreground = image.convert("RGBA")
        flat_image = Image.new("RGB", image.size, "white")
        flat_image.paste(foreground, mask=foreground)
    else:
        flat_image = image.convert("L" if image.mode in ("1", "L") else "RGB")
    flat_image.info.clear()
    return flat_image
