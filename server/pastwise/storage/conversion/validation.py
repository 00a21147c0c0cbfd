"""Identifies files by content and checks them against the upload limits."""

from collections.abc import Sequence
from pathlib import Path

import filetype

from pastwise.core.body_limits import MAX_UPLOAD_BYTES
from pastwise.core.errors import ContentTooLargeError, InvalidInputError

MAX_PHOTO_COUNT = 20
MAX_PAGE_COUNT = 1000
PDF_MEDIA_TYPE = "application/pdf"
PHOTO_MEDIA_TYPES = {"image/jpeg", "image/png", "image/apng", "image/webp"}
HEIF_BRANDS = {b"heic", b"heix", b"hevc", b"mif1", b"msf1"}
SIGNATURE_BYTES = 8192
MAX_PDF_HEADER_OFFSET = 1024


def check_file_sizes(sizes_bytes: Sequence[int]) -> None:
    if len(sizes_bytes) > MAX_PHOTO_COUNT:
        raise InvalidInputError(
            "too_many_files",
            f"files must contain at most {MAX_PHOTO_COUNT} photos, got {len(sizes_bytes)}",
        )
    if sum(sizes_bytes) > MAX_UPLOAD_BYTES:
        raise ContentTooLargeError(
            "file_too_large",
            f"files must total at most {MAX_UPLOAD_BYTES} bytes, got {sum(sizes_bytes)}",
        )
    if 0 in sizes_bytes:
        raise InvalidInputError("empty_file", f"file {sizes_bytes.index(0) + 1} has 0 bytes")


def identify_media_type(path: Path) -> str:
    """Return the media type of a PDF or a supported photo, whatever the file's name."""
    with path.open("rb") as file:
        signature = file.read(SIGNATURE_BYTES)
    media_type: str | None = filetype.guess_mime(signature)
    if media_type is not None and media_type in PHOTO_MEDIA_TYPES:
        return media_type
    if media_type in (PDF_MEDIA_TYPE, None) and b"%PDF-" in signature[:MAX_PDF_HEADER_OFFSET]:
        return PDF_MEDIA_TYPE

    code = "unsupported_file_type"
    if signature[4:8] == b"ftyp" and signature[8:12] in HEIF_BRANDS:
        code = "heic_not_supported"
    elif filetype.is_document(signature):
        code = "office_document_not_supported"
    raise InvalidInputError(
        code, f"file content must be PDF, JPEG, PNG or WebP, got {media_type or 'an unknown type'}"
    )


def is_single_pdf(paths: Sequence[Path]) -> bool:
    """Return True for one PDF and False for photos. Reject any other combination."""
    has_pdf = PDF_MEDIA_TYPE in [identify_media_type(path) for path in paths]
    if has_pdf and len(paths) > 1:
        raise InvalidInputError(
            "mixed_files", f"a PDF must be the only item of files, got {len(paths)} files"
        )
    return has_pdf


def check_pdf_is_complete(path: Path) -> None:
    """Reject a truncated PDF, which PDFium may open with pages or images missing."""
    _, end_marker, trailing_content = path.read_bytes().rpartition(b"%%EOF")
    if not end_marker or b" obj" in trailing_content:
        raise InvalidInputError("damaged_file", "the PDF is truncated: it has no final %%EOF")


def check_page_count(page_count: int) -> None:
    if page_count > MAX_PAGE_COUNT:
        raise ContentTooLargeError(
            "too_many_pages", f"the PDF must have at most {MAX_PAGE_COUNT} pages, got {page_count}"
        )
