"""Turns uploaded or imported files into a validated PDF with a thumbnail and hashes."""

import hashlib
import shutil
import tempfile
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from pypdfium2 import PdfiumError
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY

from pastwise.core.errors import InvalidInputError
from pastwise.storage.conversion.photos import convert_photos_to_pdf
from pastwise.storage.conversion.rendering import open_pdf, write_thumbnail
from pastwise.storage.conversion.validation import (
    check_file_sizes,
    check_page_count,
    check_pdf_is_complete,
    is_single_pdf,
)


@dataclass(frozen=True)
class PreparedDocument:
    pdf_path: Path
    thumbnail_path: Path
    size_bytes: int
    page_count: int
    digests: frozenset[str]


def hash_file(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def hash_photo_set(photo_paths: Sequence[Path]) -> str:
    """Return a digest that does not depend on the order of `photo_paths`."""
    return hashlib.sha256("".join(sorted(map(hash_file, photo_paths))).encode()).hexdigest()


def inspect_pdf(pdf_path: Path, thumbnail_path: Path) -> int:
    """Validate a PDF, write its thumbnail and return its page count."""
    check_pdf_is_complete(pdf_path)
    try:
        with open_pdf(pdf_path) as pdf:
            check_page_count(len(pdf))
            for page_index in range(len(pdf)):
                # Raises if the page tree refers to a missing page.
                pdf.get_page_size(page_index)
            write_thumbnail(pdf, thumbnail_path)
            return len(pdf)
    except PdfiumError as error:
        # For a PDF without pages, `err_code` is the stale value from an earlier file.
        is_encrypted = b"/Encrypt" in pdf_path.read_bytes()
        if is_encrypted and error.err_code in (FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY):
            raise InvalidInputError(
                "pdf_password_required", "the PDF must open without a password"
            ) from None
        raise InvalidInputError("damaged_file", f"the PDF is corrupt: {error}") from None


def prepare_files(source_paths: Sequence[Path], work_directory: Path) -> PreparedDocument:
    check_file_sizes([path.stat().st_size for path in source_paths])
    output_directory = Path(tempfile.mkdtemp(dir=work_directory))
    pdf_path = output_directory / "document.pdf"
    thumbnail_path = output_directory / "thumbnail.webp"
    if is_single_pdf(source_paths):
        shutil.copyfile(source_paths[0], pdf_path)
        digests = {hash_file(pdf_path)}
    else:
        convert_photos_to_pdf(source_paths, pdf_path)
        digests = {hash_file(pdf_path), hash_photo_set(source_paths)}
    page_count = inspect_pdf(pdf_path, thumbnail_path)
    return PreparedDocument(
        pdf_path, thumbnail_path, pdf_path.stat().st_size, page_count, frozenset(digests)
    )
