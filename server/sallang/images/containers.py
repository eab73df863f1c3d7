"""Reads the ISO base media container, which HEIC, AVIF, MP4 and MOV files share."""

import os
from typing import IO

BOX_HEADER_BYTES = 8
LARGE_BOX_HEADER_BYTES = 16
# Bounds the work for a file of tiny boxes. A fragmented 60 s video has a few thousand at most.
MAX_BOX_COUNT = 10_000
# An old QuickTime file has no `ftyp` box and starts with one of the others.
FIRST_BOX_TYPES = (b"ftyp", b"moov", b"mdat", b"wide", b"free")
IMAGE_BRANDS = {b"mif1", b"msf1", b"heic", b"heix", b"avif", b"avis"}
SIGNATURE_BYTES = 64


def measure_file_size(stream: IO[bytes]) -> int:
    byte_count = stream.seek(0, os.SEEK_END)
    stream.seek(0)
    return byte_count


def is_video_container(stream: IO[bytes]) -> bool:
    stream.seek(0)
    signature = stream.read(SIGNATURE_BYTES)
    stream.seek(0)
    brands = {signature[offset : offset + 4] for offset in range(0, len(signature), 4)}
    return signature[4:BOX_HEADER_BYTES] in FIRST_BOX_TYPES and not brands & IMAGE_BRANDS


def is_container_truncated(stream: IO[bytes]) -> bool:
    """Check whether a box of picture data or metadata extends past the end of the file."""
    file_size = measure_file_size(stream)
    offset = 0
    for _ in range(MAX_BOX_COUNT):
        if offset + BOX_HEADER_BYTES > file_size:
            return False
        stream.seek(offset)
        header = stream.read(LARGE_BOX_HEADER_BYTES)
        box_size = int.from_bytes(header[:4])
        if box_size == 1:
            box_size = int.from_bytes(header[BOX_HEADER_BYTES:])
        if box_size == 0:  # The box runs to the end of the file.
            return False
        offset += box_size
        if offset > file_size:
            # Some phones append a trailer that is not a box, which decoders ignore.
            return header[4:BOX_HEADER_BYTES] in (b"mdat", b"meta", b"moov", b"moof")
    return True
