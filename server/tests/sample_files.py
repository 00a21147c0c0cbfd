"""Generates photos and scanned PDFs, and reads them back."""

import functools
import io
import struct
import zlib

from PIL import ExifTags, Image, ImageChops, ImageDraw, ImageFont, ImageStat
from pypdf import PdfReader, PdfWriter
from reportlab.lib.pagesizes import A4
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

EXAM_LINES = (
    "Answer three questions from this section.",
    "Explain photosynthesis with labelled diagrams.",
    "Describe every stage during cellular respiration.",
    "Compare animal tissues against plant tissues.",
    "State four functions which enzymes perform.",
)
CAMERA_MODEL = "SecretCameraModel"


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_photo(color="white", size=(300, 400), **options):
    return encode_image(Image.new("RGB", size, color), **options)


def build_location_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = CAMERA_MODEL
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (9.0, 4.0, 30.0)}
    return exif


def build_png_header(width, height):
    """Return a PNG that declares `width` by `height` pixels and holds the data of one."""
    content = encode_image(Image.new("1", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def draw_exam_page(size=(2000, 2800)):
    """Draw `EXAM_LINES` on unevenly lit paper."""
    background = Image.linear_gradient("L").point(lambda value: 250 - value // 4)
    image = background.resize(size).convert("RGB")
    font = ImageFont.load_default(size[0] // 30)
    ImageDraw.Draw(image).multiline_text(
        (size[0] // 10, size[0] // 10), "\n".join(EXAM_LINES * 2), "navy", font, spacing=font.size
    )
    return image


def wrap_image_in_pdf(image_content, watermark=None):
    output = io.BytesIO()
    canvas = Canvas(output, invariant=True)
    image = ImageReader(io.BytesIO(image_content))
    canvas.drawImage(image, 0, 0, *A4, mask="auto", preserveAspectRatio=True)
    if watermark:
        canvas.drawString(400, 20, watermark)
    canvas.save()
    return output.getvalue()


@functools.cache
def build_scan(watermark=None, rotation_degrees=0):
    image = draw_exam_page().rotate(rotation_degrees, expand=True)
    return wrap_image_in_pdf(encode_image(image, quality=95, exif=build_location_exif()), watermark)


def build_blank_pdf(page_count=1, size=A4, rotation_degrees=0, user_password=None):
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(*size).rotate(rotation_degrees)
    if user_password is not None:
        writer.encrypt(user_password, owner_password="owner", algorithm="AES-128")
    return encode_pdf(writer)


def encode_pdf(writer):
    output = io.BytesIO()
    writer.write(output)
    return output.getvalue()


def read_page_images(pdf_content):
    """Return the first JPEG of each page, as it is stored."""
    pages = PdfReader(io.BytesIO(pdf_content)).pages
    streams = [page.images[0].indirect_reference.get_object() for page in pages]
    return [Image.open(io.BytesIO(stream.get_data())) for stream in streams]


def compute_luminance_difference(first_image, second_image):
    difference = ImageChops.difference(first_image.convert("L"), second_image.convert("L"))
    return ImageStat.Stat(difference).mean[0]
