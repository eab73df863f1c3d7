"""A demo video of a dog that hops."""

from itertools import cycle, islice
from pathlib import Path

import av

from dev.pictures import draw_scene
from sallang.dogs.models import Dog

FRAME_RATE = 12
FRAME_SIZE = (640, 480)
HOP_HEIGHTS = (0, 10, 17, 20, 17, 10, 0, 0)


def write_dog_video(path: Path, dog: Dog, scene_index: int, duration_sec: int) -> None:
    images = {
        height: draw_scene(dog.coat, dog.ears, scene_index, height).resize(FRAME_SIZE)
        for height in set(HOP_HEIGHTS)
    }
    with av.open(path, "w", options={"movflags": "+faststart"}) as container:
        stream = container.add_stream("libx264", FRAME_RATE, {"preset": "ultrafast"})
        stream.cctx.width, stream.cctx.height = FRAME_SIZE
        for height in islice(cycle(HOP_HEIGHTS), duration_sec * FRAME_RATE):
            container.mux(stream.encode(av.VideoFrame.from_image(images[height])))
        container.mux(stream.encode(None))
