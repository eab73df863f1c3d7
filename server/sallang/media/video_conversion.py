"""Writes an MP4 that plays on iOS and Android: H.264 and AAC, index first, without metadata."""

from collections.abc import Callable, Iterator
from fractions import Fraction
from pathlib import Path
from typing import Any

import av
from av.container import OutputContainer
from av.filter import Graph

from sallang.media.video_inspection import (
    AUDIO_DECODERS,
    HDR_TRANSFERS,
    build_filter_graph,
    decode_first_frame,
    open_video,
)

PORTABLE_PROFILES = ("Baseline", "Constrained Baseline", "Main", "High")
PORTABLE_PIXEL_FORMATS = ("yuv420p", "yuvj420p")
MAX_PORTABLE_PIXEL_COUNT = 1920 * 1088
MAX_PORTABLE_FRAME_RATE = 61
OUTPUT_FRAME_RATE = 30
OUTPUT_SAMPLE_RATE = 48_000
BT709 = 1

PacketConverter = Callable[[av.Packet[Any]], Iterator[av.Packet[Any]]]


def is_portable(video: av.VideoStream) -> bool:
    decoder = video.cctx
    return (
        decoder.name == "h264"
        and decoder.profile in PORTABLE_PROFILES
        and decoder.pix_fmt in PORTABLE_PIXEL_FORMATS
        and decoder.color_trc not in HDR_TRANSFERS
        and decoder.width * decoder.height <= MAX_PORTABLE_PIXEL_COUNT
        and float(video.average_rate or 0) <= MAX_PORTABLE_FRAME_RATE
    )


def add_video_copy(output: OutputContainer, source: av.VideoStream) -> PacketConverter:
    """The copy keeps the rotation matrix."""
    target = output.add_stream_from_template(source)

    def convert_packet(packet: av.Packet[Any]) -> Iterator[av.Packet[Any]]:
        if packet.size:
            packet.stream = target
            yield packet

    return convert_packet


def filter_frame(graph: Graph, frame: av.VideoFrame | None) -> Iterator[av.VideoFrame]:
    """`None` flushes the graph."""
    graph.vpush(frame)
    while True:
        try:
            yield graph.vpull()
        except (av.BlockingIOError, av.EOFError):
            return


def add_video_encoder(
    output: OutputContainer, source: av.VideoStream, first_frame: av.VideoFrame
) -> PacketConverter:
    sample_frame = next(filter_frame(build_filter_graph(first_frame), first_frame))
    graph = build_filter_graph(first_frame, ("fps", str(OUTPUT_FRAME_RATE)))
    target = output.add_stream("libx264", OUTPUT_FRAME_RATE, {"preset": "veryfast", "crf": "23"})
    encoder = target.cctx
    encoder.width, encoder.height = sample_frame.width, sample_frame.height
    encoder.pix_fmt = "yuv420p"
    encoder.time_base = Fraction(1, OUTPUT_FRAME_RATE)
    encoder.colorspace = encoder.color_primaries = encoder.color_trc = BT709

    def convert_packet(packet: av.Packet[Any]) -> Iterator[av.Packet[Any]]:
        is_last_packet = not packet.size
        for decoded_frame in [*source.decode(packet), *([None] if is_last_packet else [])]:
            for frame in filter_frame(graph, decoded_frame):
                yield from target.encode(frame)
        if is_last_packet:
            yield from target.encode(None)

    return convert_packet


def add_audio_encoder(output: OutputContainer, source: av.AudioStream) -> PacketConverter:
    target = output.add_stream("aac", OUTPUT_SAMPLE_RATE, layout="stereo")

    def convert_packet(packet: av.Packet[Any]) -> Iterator[av.Packet[Any]]:
        for frame in source.decode(packet):
            yield from target.encode(frame)
        if not packet.size:
            yield from target.encode(None)

    return convert_packet


def convert_video(source_path: Path, target_path: Path, on_progress: Callable[[], None]) -> None:
    with source_path.open("rb") as stream:
        with open_video(stream) as container:
            first_frame = decode_first_frame(container)
        with (
            open_video(stream) as container,
            av.open(target_path, "w", "mp4", options={"movflags": "+faststart"}) as output,
        ):
            video = container.streams.video[0]
            converters = {
                video.index: add_video_copy(output, video)
                if is_portable(video)
                else add_video_encoder(output, video, first_frame)
            }
            # An iPhone can add a spatial audio track that FFmpeg cannot decode.
            for audio in container.streams.audio:
                if audio.cctx and audio.cctx.name in AUDIO_DECODERS:
                    converters[audio.index] = add_audio_encoder(output, audio)
                    break
            for packet in container.demux([container.streams[index] for index in converters]):
                output.mux(list(converters[packet.stream_index](packet)))
                on_progress()
