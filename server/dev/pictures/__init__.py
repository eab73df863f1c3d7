"""Demo pictures, drawn in code and stored like uploads."""

from functools import cache
from uuid import UUID

from PIL import Image, ImageDraw

from dev.pictures.canvas import Canvas
from dev.pictures.dog import SHADOW, draw_dog
from dev.pictures.products import PRODUCTS
from dev.pictures.scenes import SCENE_HEIGHT, SCENE_WIDTH, SCENES
from sallang.core.database import db
from sallang.core.storage import open_file_directory
from sallang.dogs.models import Dog, DogCoat, DogEars
from sallang.images.models import StoredFile
from sallang.images.processing import ProcessedImage, encode_variants
from sallang.images.reservations import reserve_storage_key
from sallang.images.service import insert_stored_file, write_image_files

# Pillow draws without anti-aliasing, so pictures are drawn larger and then reduced.
OVERSAMPLING = 2
PIXELS_PER_UNIT = 5


def create_canvas(width: int, height: int, color: str) -> tuple[Image.Image, Canvas]:
    image = Image.new("RGB", (width * PIXELS_PER_UNIT, height * PIXELS_PER_UNIT), color)
    return image, Canvas(ImageDraw.Draw(image, "RGBA")).transform(0, 0, PIXELS_PER_UNIT)


def draw_scene(coat: DogCoat, ears: DogEars, scene_index: int, lift: float = 0) -> Image.Image:
    """Twelve consecutive indexes give different pictures. `lift` raises the dog, for video."""
    image, canvas = create_canvas(SCENE_WIDTH, SCENE_HEIGHT, "white")
    repetition, backdrop_index = divmod(scene_index, len(SCENES))
    SCENES[backdrop_index](canvas.mirror(SCENE_WIDTH) if repetition % 2 else canvas)
    is_smiling = (backdrop_index + repetition) % 2 == 1
    draw_dog(canvas.transform(80, 46 - lift, 1.2), coat, ears, is_smiling)
    return image.reduce(OVERSAMPLING)


@cache
def render_dog_picture(coat: DogCoat, ears: DogEars, scene_index: int) -> ProcessedImage:
    return encode_variants(draw_scene(coat, ears, scene_index))


def insert_picture(uploader_id: UUID, image: ProcessedImage) -> StoredFile:
    storage_key = reserve_storage_key()
    with open_file_directory(storage_key) as directory:
        write_image_files(directory, image)
    insert_stored_file(storage_key, uploader_id, image)
    stored_file = db.session.get_one(StoredFile, storage_key)
    stored_file.was_attached = True
    return stored_file


def insert_dog_picture(uploader_id: UUID, dog: Dog, scene_index: int) -> StoredFile:
    """The scenes are: yard, playroom, blossoms, pool, dining room and bedroom."""
    return insert_picture(uploader_id, render_dog_picture(dog.coat, dog.ears, scene_index))


def insert_product_picture(uploader_id: UUID, product_name: str) -> StoredFile:
    """`product_name` is a key of `PRODUCTS`."""
    draw_product, background_color = PRODUCTS[product_name]
    image, canvas = create_canvas(280, 280, background_color)
    canvas.fill_circle(140, 140, 112, "#FFFFFF70")
    canvas.fill_ellipse(140, 212, 72, 8, SHADOW)
    draw_product(canvas.transform(50, 48, 1.8))
    return insert_picture(uploader_id, encode_variants(image.reduce(OVERSAMPLING)))
