"""Backdrops in a 400 x 300 coordinate space, with the middle left free for a dog."""

from dev.pictures.canvas import Canvas
from dev.pictures.products import draw_ball, draw_bed, draw_bone, draw_bowl

SCENE_WIDTH = 400
SCENE_HEIGHT = 300
HORIZON_Y = 205


def draw_backdrop(canvas: Canvas, upper_color: str, ground_color: str) -> None:
    canvas.fill_rectangle(0, 0, SCENE_WIDTH, HORIZON_Y, upper_color)
    canvas.fill_rectangle(0, HORIZON_Y, SCENE_WIDTH, SCENE_HEIGHT, ground_color)


def draw_cloud(canvas: Canvas) -> None:
    canvas.fill_rectangle(0, 12, 64, 18, "#FFFFFF", radius=8)
    canvas.fill_circle(22, 14, 13, "#FFFFFF")
    canvas.fill_circle(41, 12, 15, "#FFFFFF")


def draw_flower(canvas: Canvas, color: str) -> None:
    canvas.stroke_path("M0 0l0 16", "#3E9D6B", 2)
    for x, y in ((0, -5), (5, -1), (3, 4), (-3, 4), (-5, -1)):
        canvas.fill_circle(x, y, 3.6, color)
    canvas.fill_circle(0, 0, 2.6, "#FFC857")


def draw_yard(canvas: Canvas) -> None:
    draw_backdrop(canvas, "#BFE6F2", "#93D294")
    canvas.fill_circle(322, 52, 32, "#FFE9A880")
    canvas.fill_circle(322, 52, 22, "#FFD56B")
    draw_cloud(canvas.transform(52, 36))
    canvas.fill_path("M0 205l0-50c70-34 130 10 210 4 70-6 130-34 190-10l0 56", "#B6E2B0")
    canvas.fill_rectangle(0, 184, SCENE_WIDTH, 6, "#FFFBF0")
    for x in range(4, SCENE_WIDTH, 22):
        canvas.fill_rectangle(x, 170, 10, 40, "#FFFBF0", radius=4)
    draw_flower(canvas.transform(78, 246), "#FFFFFF")
    draw_ball(canvas.transform(292, 234, 0.46))


def draw_playroom(canvas: Canvas) -> None:
    draw_backdrop(canvas, "#FFE8CC", "#E8C396")
    canvas.fill_rectangle(0, HORIZON_Y - 8, SCENE_WIDTH, 8, "#FFFBF0")
    colors = ("#FF7B6B", "#3C94AB", "#FFC857", "#9487F0", "#52B37C")
    for index in range(10):
        y = 26 - abs(index - 4.5) ** 2
        canvas.fill_path(f"M{index * 40 + 4} {y}l32 0-16 26", colors[index % len(colors)])
    canvas.fill_ellipse(200, 264, 150, 27, "#FFF3E0")
    draw_ball(canvas.transform(58, 214, 0.56))
    draw_bone(canvas.transform(292, 232, 0.5))


def draw_blossoms(canvas: Canvas) -> None:
    draw_backdrop(canvas, "#FFE6E4", "#B6E2B0")
    for side in (canvas, canvas.mirror(SCENE_WIDTH)):
        side.fill_rectangle(46, 100, 16, 116, "#9A6848", radius=5)
        for x, y, radius in ((18, 84, 42), (88, 80, 36), (54, 46, 46)):
            side.fill_circle(x, y, radius, "#FFC2D1")
        for x, y in ((30, 60), (70, 40), (92, 84), (52, 92), (96, 150), (124, 30), (20, 170)):
            side.fill_circle(x, y, 4, "#FFF5F7")
        draw_flower(side.transform(82, 252), "#FF9C8F")


def draw_pool(canvas: Canvas) -> None:
    draw_backdrop(canvas, "#D5F0F7", "#F6E3BC")
    draw_cloud(canvas.transform(286, 40))
    draw_cloud(canvas.transform(54, 74, 0.7))
    canvas.fill_ellipse(200, 256, 176, 42, "#FFFFFF")
    canvas.fill_ellipse(200, 255, 164, 34, "#7FCBE3")
    for x, y, radius in ((82, 168, 11), (100, 136, 6), (314, 150, 13), (334, 118, 7)):
        canvas.fill_circle(x, y, radius, "#FFFFFFB0")
    draw_ball(canvas.transform(288, 216, 0.48))


def draw_dining_room(canvas: Canvas) -> None:
    draw_backdrop(canvas, "#DFF2DA", "#E3C9A6")
    canvas.fill_rectangle(44, 36, 92, 108, "#FFFFFF", radius=10)
    for x, y in ((51, 43), (93, 43), (51, 93), (93, 93)):
        canvas.fill_rectangle(x, y, 36, 44, "#BFE6F2", radius=4)
    for x, y in ((318, 150), (340, 136), (358, 156)):
        canvas.fill_ellipse(x, y, 15, 28, "#52B37C" if y > 140 else "#3E9D6B")
    canvas.fill_path("M314 174l48 0-7 42-34 0", "#FF9C8F")
    draw_bowl(canvas.transform(52, 214, 0.72))


def draw_bedroom(canvas: Canvas) -> None:
    draw_backdrop(canvas, "#4B4A9B", "#7B72C9")
    canvas.fill_circle(318, 58, 26, "#FFE9A8")
    canvas.fill_circle(331, 49, 22, "#4B4A9B")
    for x, y in ((64, 44), (104, 82), (72, 138), (150, 26), (262, 28), (338, 136), (22, 96)):
        canvas.fill_path(f"M{x} {y - 7}l2 5 5 2-5 2-2 5-2-5-5-2 5-2", "#FFE9A8")
    canvas.fill_ellipse(200, 264, 128, 26, "#DDD8F7")
    draw_bed(canvas.transform(300, 148, 0.9))


SCENES = (draw_yard, draw_playroom, draw_blossoms, draw_pool, draw_dining_room, draw_bedroom)
