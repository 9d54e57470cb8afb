from io import BytesIO
from pathlib import Path
from urllib.parse import urlparse
from urllib.request import url2pathname

from PIL import Image


def convert_url_to_path(url):
    return Path(url2pathname(urlparse(url).path))


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def open_image(content):
    return Image.open(BytesIO(content))
