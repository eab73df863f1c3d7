"""Validates an uploaded video from its bytes, and draws its poster."""

from dataclasses import dataclass
from fractions import Fraction
from typing import IO

import av
from av.container import InputContainer
from av.filter import Graph

from sallang.core.errors import InvalidInputError
from sallang.images.containers import is_container_truncated
from sallang.images.processing import (
    MEBIBYTE,
    ProcessedImage,
    check_file_size,
    check_pixel_count,
    create_corrupt_file_error,
    encode_variants,
)

MAX_VIDEO_BYTES = 100 * MEBIBYTE
MAX_DURATION_SEC = 60
DURATION_TOLERANCE_SEC = 0.5
MAX_MISSING_SEC = 1
MAX_OUTPUT_EDGE_PX = 1280
VIDEO_DECODERS = ("h264", "hevc", "mpeg4", "h263", "vp9", "libdav1d", "mjpeg", "prores")
AUDIO_DECODERS = (
    "aac",
    "alac",
    "amrnb",
    "amrwb",
    "mp3float",
    "opus",
    "pcm_s16le",
    "pcm_s16be",
    "pcm_s24le",
    "pcm_s24be",
    "pcm_s32le",
    "pcm_f32le",
)
# By default FFmpeg follows playlists and data references, which can name other local files.
CONTAINER_OPTIONS = {
    "protocol_whitelist": "none",
    "enable_drefs": "0",
    "codec_whitelist": ",".join(VIDEO_DECODERS + AUDIO_DECODERS),
}
# PQ and HLG, as numbered in ITU-T H.273.
HDR_TRANSFERS = (16, 18)
ROTATION_FILTERS = {
    90: [("transpose", "cclock")],
    180: [("hflip", ""), ("vflip", "")],
    270: [("transpose", "clock")],
}


@dataclass(frozen=True)
class InspectedVideo:
    poster: ProcessedImage
    duration_sec: int


def open_video(stream: IO[bytes]) -> InputContainer:
    stream.seek(0)
    return av.open(stream, "r", format="mov", container_options=CONTAINER_OPTIONS)


def build_filter_graph(frame: av.VideoFrame, *final_filters: tuple[str, str]) -> Graph:
    """Make frames like `frame` upright, SDR and no larger than MAX_OUTPUT_EDGE_PX."""
    scale_options = (
        f"w='min({MAX_OUTPUT_EDGE_PX},iw)':h='min({MAX_OUTPUT_EDGE_PX},ih)'"
        ":force_original_aspect_ratio=decrease:force_divisible_by=2"
        ":out_color_matrix=bt709:out_range=tv"
    )
    if frame.color_trc in HDR_TRANSFERS:
        scale_options += ":out_transfer=bt709:out_primaries=bt709"
    filters = [
        ("scale", scale_options),
        ("format", "yuv420p"),
        *ROTATION_FILTERS.get(frame.rotation % 360, []),
        *final_filters,
    ]
    graph = Graph()
    graph.link_nodes(
        graph.add_buffer(template=frame),
        *(graph.add(name, options) for name, options in filters),
        graph.add("buffersink"),
    ).configure()
    return graph


def check_duration(duration_sec: float | Fraction) -> None:
    if duration_sec > MAX_DURATION_SEC + DURATION_TOLERANCE_SEC:
        raise InvalidInputError(
            "video_too_long",
            f"duration ({float(duration_sec):.1f} s) exceeds {MAX_DURATION_SEC} s",
            {"maxDurationSec": MAX_DURATION_SEC},
        )


def measure_duration(container: InputContainer) -> float:
    """Read every packet, since the header may overstate or understate what the file holds."""
    check_duration((container.duration or 0) / av.time_base)
    video = container.streams.video[0]
    seconds_per_tick = float(video.time_base or 0)
    end_sec = 0.0
    for packet in container.demux(video):
        if packet.is_corrupt:
            raise create_corrupt_file_error("a video packet is incomplete")
        if packet.pts is not None and not packet.is_discard:
            end_ticks = packet.pts + (packet.duration or 0) - (video.start_time or 0)
            end_sec = max(end_sec, end_ticks * seconds_per_tick)
            check_duration(end_sec)
    if end_sec < (video.duration or 0) * seconds_per_tick - MAX_MISSING_SEC:
        raise create_corrupt_file_error(f"the video stream ends early, at {end_sec:.1f} s")
    return end_sec


def check_video_stream(container: InputContainer) -> None:
    decoder = container.streams.video[0].cctx if container.streams.video else None
    if decoder is None or decoder.name not in VIDEO_DECODERS:
        raise InvalidInputError("unsupported_file", "file has no supported video stream")
    check_pixel_count(decoder.width, decoder.height)


def decode_first_frame(container: InputContainer) -> av.VideoFrame:
    frame = next(container.decode(video=0), None)
    if frame is None:
        raise create_corrupt_file_error("the video stream has no frame")
    return frame


def inspect_video(stream: IO[bytes]) -> InspectedVideo:
    check_file_size(stream, MAX_VIDEO_BYTES, "video_too_large")
    if is_container_truncated(stream):
        raise create_corrupt_file_error("the MP4 container is truncated")
    try:
        with open_video(stream) as container:
            check_video_stream(container)
            duration_sec = measure_duration(container)
        with open_video(stream) as container:
            frame = decode_first_frame(container)
            graph = build_filter_graph(frame, ("format", "rgb24"))
            graph.vpush(frame)
            poster = graph.vpull().to_image()
    except av.FFmpegError as error:
        raise create_corrupt_file_error(error.strerror) from error
    return InspectedVideo(
        encode_variants(poster), min(MAX_DURATION_SEC, max(1, round(duration_sec)))
    )
