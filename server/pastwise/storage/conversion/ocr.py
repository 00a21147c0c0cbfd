"""Recognises the text of a scanned page with Tesseract."""

import csv
import io
import os
import shutil
import subprocess
from dataclasses import dataclass
from pathlib import Path

from PIL import Image

from pastwise.storage.conversion.rendering import open_pdf, render_page
from pastwise.storage.conversion.text_layer import read_page_text, sanitize_page_text

# Sauvola thresholding (method 2) reads unevenly lit photos, where the default finds no words.
TESSERACT_COMMAND = ("tesseract", "stdin", "stdout", "-c", "thresholding_method=2", "tsv")
TESSERACT_TIMEOUT_SECONDS = 120
RENDER_SIZE = (2200, 2200)
ROTATIONS_DEGREES = (0, 270, 90, 180)
MIN_INDEXED_CONFIDENCE = 30
MIN_RELIABLE_CONFIDENCE = 80
MIN_RELIABLE_WORD_LENGTH = 4
# A rotation that yields this many reliable words is correct, so the others are skipped.
SUFFICIENT_WORD_COUNT = 15


@dataclass(frozen=True)
class RecognizedWord:
    text: str
    confidence: float


def is_tesseract_installed() -> bool:
    return shutil.which(TESSERACT_COMMAND[0]) is not None


def recognize_words(image: Image.Image) -> list[RecognizedWord]:
    image_file = io.BytesIO()
    image.save(image_file, "PPM")
    process = subprocess.run(
        TESSERACT_COMMAND,
        input=image_file.getvalue(),
        capture_output=True,
        check=True,
        timeout=TESSERACT_TIMEOUT_SECONDS,
        env=os.environ | {"OMP_THREAD_LIMIT": "1"},
    )
    rows = csv.DictReader(
        io.StringIO(process.stdout.decode()), delimiter="\t", quoting=csv.QUOTE_NONE
    )
    words = [RecognizedWord(row["text"], float(row["conf"])) for row in rows]
    return [word for word in words if word.confidence >= MIN_INDEXED_CONFIDENCE]


def count_reliable_words(words: list[RecognizedWord], layer_text: str) -> int:
    """Exclude the words of `layer_text`, because a watermark is upright on a sideways scan."""
    return sum(
        word.confidence >= MIN_RELIABLE_CONFIDENCE
        and sum(map(str.isalpha, word.text)) >= MIN_RELIABLE_WORD_LENGTH
        and word.text not in layer_text
        for word in words
    )


def recognize_page_text(pdf_path: Path, page_number: int) -> str:
    """Return the words of the page's most legible rotation, together with its text layer."""
    with open_pdf(pdf_path) as pdf:
        layer_text = read_page_text(pdf, page_number - 1)
        image = render_page(pdf, page_number - 1, RENDER_SIZE).convert("L")

    candidates = []
    for rotation_degrees in ROTATIONS_DEGREES:
        candidates.append(recognize_words(image.rotate(rotation_degrees, expand=True)))
        if count_reliable_words(candidates[-1], layer_text) >= SUFFICIENT_WORD_COUNT:
            break
    best_words = max(candidates, key=lambda words: count_reliable_words(words, layer_text))
    text = " ".join(word.text for word in best_words)
    return sanitize_page_text(text if layer_text in text else f"{text} {layer_text}")
