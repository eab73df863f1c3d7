"""Dog goods, each in a 100 x 100 coordinate space and resting on y = 90."""

from dev.pictures.canvas import Canvas


def draw_ball(canvas: Canvas) -> None:
    canvas.fill_circle(50, 54, 36, "#FF7B6B")
    canvas.stroke_path("M18 46c20 16 44 16 64 0", "#FFF3E0", 5)
    canvas.stroke_path("M22 70c18 11 38 11 56 0", "#FFC857", 4)
    canvas.fill_ellipse(38, 32, 8, 5, "#FFFFFF70")


def draw_bone(canvas: Canvas) -> None:
    for color, y in (("#F5A623", 66), ("#FFC857", 63)):
        for side in (canvas, canvas.mirror(100)):
            side.fill_circle(18, y - 10, 14, color)
            side.fill_circle(18, y + 10, 14, color)
        canvas.fill_rectangle(18, y - 11, 64, 22, color)
    canvas.stroke_path("M36 58l22 0", "#FFE9A8", 3)


def draw_bowl(canvas: Canvas) -> None:
    for x, y in ((30, 49), (43, 45), (57, 45), (70, 49), (50, 37), (37, 40), (63, 40)):
        canvas.fill_circle(x, y, 8, "#9A6848" if x % 2 else "#C98F5B")
    canvas.fill_path("M18 54l64 0 11 30c1 4-2 6-5 6l-76 0c-3 0-6-2-5-6", "#3C94AB")
    canvas.fill_rectangle(14, 49, 72, 9, "#0B5369", radius=4)
    draw_bone(canvas.transform(34, 53, 0.32))


def draw_bed(canvas: Canvas) -> None:
    canvas.fill_rectangle(8, 38, 84, 44, "#6C5CD6", radius=21)
    canvas.fill_ellipse(50, 64, 36, 14, "#FFF3E0")
    canvas.fill_rectangle(4, 68, 92, 22, "#9487F0", radius=10)
    for side in (canvas, canvas.mirror(100)):
        side.fill_rectangle(1, 52, 19, 36, "#9487F0", radius=9)


def draw_bandana(canvas: Canvas) -> None:
    for side in (canvas, canvas.mirror(100)):
        side.fill_path("M18 32c-12-2-18-10-16-18 10 0 20 6 22 16", "#E05A4B")
    canvas.fill_path("M14 28c22 12 50 12 72 0l4 12-35 46c-3 3-7 3-10 0l-35-46", "#FF7B6B")
    for x, y in ((28, 47), (50, 50), (72, 47), (39, 62), (61, 62), (50, 75)):
        canvas.fill_circle(x, y, 3, "#FFF3E0")


def draw_bottle(canvas: Canvas) -> None:
    canvas.stroke_path("M50 24l0-12 16 0", "#0B5369", 6)
    canvas.fill_rectangle(41, 21, 18, 11, "#0B5369", radius=3)
    canvas.fill_rectangle(29, 30, 42, 60, "#52B37C", radius=11)
    canvas.fill_rectangle(35, 46, 30, 32, "#FFF3E0", radius=5)
    draw_bone(canvas.transform(39, 48, 0.22))
    for x, y, radius in ((82, 34, 7), (88, 52, 4), (16, 50, 6)):
        canvas.fill_circle(x, y, radius, "#FFFFFFC0")


# The drawing function and the background color.
PRODUCTS = {
    "ball": (draw_ball, "#FFE8CC"),
    "bone": (draw_bone, "#D6EAEF"),
    "bowl": (draw_bowl, "#FFF0C7"),
    "bed": (draw_bed, "#E9E5FB"),
    "bandana": (draw_bandana, "#DFF2DA"),
    "bottle": (draw_bottle, "#CDEBF3"),
}
