"""The app's cartoon dog, in a 200 x 200 coordinate space."""

import math

from dev.pictures.canvas import Canvas
from sallang.dogs.models import DogCoat, DogEars

INK = "#24160E"
SHADOW = "#0F29331F"
CURL_COUNT = 14

# Fur, shade, marking, bandana.
COAT_COLORS = {
    DogCoat.APRICOT: ("#F2B871", "#DE9645", "#FFF3E0", "#0B5369"),
    DogCoat.WHITE: ("#FFFFFF", "#E6E1D8", "#FFFFFF", "#FF7B6B"),
    DogCoat.CREAM: ("#F8E3BF", "#E5C592", "#FFFAF0", "#6C5CD6"),
    DogCoat.RED: ("#E8964A", "#CF7A2F", "#FFF6E8", "#00785B"),
    DogCoat.BROWN: ("#9A6848", "#744A31", "#EBD3BC", "#FFC857"),
    DogCoat.BLACK: ("#4B5563", "#333B47", "#F3EDE4", "#FF7B6B"),
    DogCoat.GRAY: ("#AEB8C2", "#8794A1", "#F5F7F8", "#3C94AB"),
}


def draw_body(canvas: Canvas, coat: DogCoat) -> None:
    fur, shade, marking, bandana = COAT_COLORS[coat]
    canvas.fill_ellipse(100, 190, 58, 7, SHADOW)
    canvas.fill_path("M136 168c22 2 36-14 33-34-1-7-10-7-12-1-3 11-10 17-23 18", shade)
    for side in (canvas, canvas.mirror(200)):
        side.fill_ellipse(68, 168, 19, 20, shade)
        side.fill_ellipse(60, 184, 15, 7.5, marking)
    canvas.fill_path("M72 116l56 0c8 18 10 44 4 64l-64 0c-6-20-4-46 4-64", fur)
    canvas.fill_ellipse(100, 146, 17, 22, marking)
    canvas.stroke_path("M100 160l0 22", shade, 3)
    for side in (canvas, canvas.mirror(200)):
        side.fill_rectangle(76, 150, 21, 39, fur, radius=10)
        side.fill_ellipse(86.5, 184, 12, 7.5, marking)
    canvas.fill_path("M68 116c18 10 46 10 64 0l2 9-30 22c-2 2-6 2-8 0l-30-22", bandana)
    canvas.fill_circle(100, 139, 3.5, "#FFC857")


def draw_head(canvas: Canvas, coat: DogCoat, ears: DogEars) -> None:
    fur, shade, marking, _ = COAT_COLORS[coat]
    sides = (canvas, canvas.mirror(200))
    if ears == DogEars.FLUFFY:
        for color, center_y, radius in ((shade, 77, 17.5), (fur, 75, 16.5)):
            for index in range(CURL_COUNT):
                angle = math.tau * index / CURL_COUNT
                x, y = 100 + 50 * math.cos(angle), center_y + 42 * math.sin(angle)
                canvas.fill_circle(x, y, radius, color)
    if ears == DogEars.ERECT:
        for side in sides:
            side.fill_path("M52 62c-6-22-2-42 6-45 9-2 26 12 33 24", fur)
            side.fill_path("M59 52c-3-12-1-22 2-24 5 0 14 8 19 15", "#FFD3C4")
    for side in sides:
        side.fill_path("M100 32c32 0 53 22 54 52 1 26-24 40-54 40", fur)
    for side in sides:
        if ears == DogEars.ERECT:
            side.fill_path("M100 82l0 42c-24 0-46-10-52-30 12-10 30-8 40-6 3-4 7-6 12-6", marking)
            side.fill_ellipse(79, 62, 5, 3.5, marking)
        if ears == DogEars.DROP:
            ear = "M68 38c-20-4-38 20-38 48 0 14 10 22 19 15 9-8 10-28 22-50 3-6 2-12-3-13"
            side.fill_path(ear, shade)
    canvas.fill_ellipse(100, 100, 25, 18, marking)


def draw_face(canvas: Canvas, is_smiling: bool) -> None:
    for x in (78, 122):
        if is_smiling:
            canvas.stroke_path(f"M{x - 7} 81c4-7 10-7 14 0", INK, 3.4)
        else:
            canvas.fill_circle(x, 79, 6.5, INK)
            canvas.fill_circle(x + 2.2, 76.6, 2.3, "#FFFFFF")
    canvas.fill_path("M93 102l14 0 0 6c0 9-14 9-14 0", "#FF7B7B")
    for side in (canvas, canvas.mirror(200)):
        side.fill_ellipse(67, 95, 7.5, 4.5, "#FF8A7A73")
        side.stroke_path("M100 93l0 5c-2 6-9 7-12 1", INK, 2.6)
    canvas.fill_path("M92 87c2-4 14-4 16 0 1 4-5 8-8 8-3 0-9-4-8-8", INK)


def draw_dog(canvas: Canvas, coat: DogCoat, ears: DogEars, is_smiling: bool) -> None:
    draw_body(canvas, coat)
    draw_head(canvas, coat, ears)
    draw_face(canvas, is_smiling)
