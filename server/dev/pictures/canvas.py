"""Draws SVG-style shapes with Pillow."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from PIL import ImageDraw

Point = complex
CURVE_SEGMENT_COUNT = 20


def sample_curve(start: Point, first: Point, second: Point, end: Point) -> Iterator[Point]:
    for index in range(1, CURVE_SEGMENT_COUNT + 1):
        t = index / CURVE_SEGMENT_COUNT
        s = 1 - t
        yield s**3 * start + 3 * s**2 * t * first + 3 * s * t**2 * second + t**3 * end


def parse_path(path: str) -> list[Point]:
    """Read one SVG subpath that uses the commands M, l and c."""
    points: list[Point] = []
    for command, arguments in re.findall(r"([Mlc])([^Mlc]*)", path):
        numbers = [float(number) for number in re.findall(r"-?[\d.]+", arguments)]
        offsets = [complex(x, y) for x, y in zip(numbers[::2], numbers[1::2], strict=True)]
        step = 3 if command == "c" else 1
        for index in range(0, len(offsets), step):
            start = 0j if command == "M" else points[-1]
            targets = [start + offset for offset in offsets[index : index + step]]
            points += sample_curve(start, *targets) if command == "c" else targets
    return points


@dataclass(frozen=True)
class Canvas:
    draw: ImageDraw.ImageDraw
    origin: Point = 0j
    scale_x: float = 1
    scale_y: float = 1

    def transform(self, x: float, y: float, scale: float = 1) -> "Canvas":
        origin = complex(*self.to_pixels(complex(x, y)))
        return Canvas(self.draw, origin, self.scale_x * scale, self.scale_y * scale)

    def mirror(self, width: float) -> "Canvas":
        return replace(self.transform(width, 0), scale_x=-self.scale_x)

    def to_pixels(self, point: Point) -> tuple[float, float]:
        return (
            self.origin.real + point.real * self.scale_x,
            self.origin.imag + point.imag * self.scale_y,
        )

    def to_box(self, x: float, y: float, width: float, height: float) -> list[float]:
        left, top = self.to_pixels(complex(x, y))
        right, bottom = self.to_pixels(complex(x + width, y + height))
        return [min(left, right), top, max(left, right), bottom]

    def fill_ellipse(self, x: float, y: float, rx: float, ry: float, color: str) -> None:
        self.draw.ellipse(self.to_box(x - rx, y - ry, 2 * rx, 2 * ry), color)

    def fill_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self.fill_ellipse(x, y, radius, radius, color)

    def fill_rectangle(
        self, x: float, y: float, width: float, height: float, color: str, radius: float = 0
    ) -> None:
        box = self.to_box(x, y, width, height)
        self.draw.rounded_rectangle(box, radius * self.scale_y, color)

    def fill_path(self, path: str, color: str) -> None:
        self.draw.polygon([self.to_pixels(point) for point in parse_path(path)], color)

    def stroke_path(self, path: str, color: str, width: float) -> None:
        points = parse_path(path)
        self.draw.line(list(map(self.to_pixels, points)), color, round(width * self.scale_y))
        for point in points:
            self.fill_circle(point.real, point.imag, width / 2, color)
