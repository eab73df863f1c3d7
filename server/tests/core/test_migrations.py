"""Upgrades a database that holds rows of an earlier revision."""

import pytest
from flask import Flask
from flask_migrate import upgrade
from sqlalchemy import text

from dev.databases import create_temporary_database
from dev.factories import insert_dog, insert_user
from dev.settings import DevSettings
from sallang.core.database import db, init_database
from sallang.core.transactions import transaction

INSERT_FILE = text(
    "INSERT INTO stored_files "
    "(key, is_gallery_file, was_attached, width, height, thumbhash, created_at) "
    "VALUES (:key, true, true, :width, :height, :thumbhash, now())"
)
INSERT_MEDIA = text(
    "INSERT INTO media (id, dog_id, kind, status, storage_key, created_at) "
    "VALUES (gen_random_uuid(), :dog_id, 'photo', 'ready', :key, now())"
)
SELECT_MEDIA = text("SELECT storage_key AS key, width, height, thumbhash FROM media ORDER BY 1")


@pytest.fixture
def empty_database(app):
    with create_temporary_database(DevSettings().database_url) as database_url:
        empty_app = Flask(__name__)
        empty_app.extensions["adapters"] = app.extensions["adapters"]
        init_database(empty_app, database_url)
        with empty_app.app_context():
            yield
            db.session.remove()
            db.engine.dispose()


@pytest.mark.usefixtures("empty_database")
def test_revision_0020_copies_each_files_dimensions_and_thumbhash_to_media():
    files = [
        {"key": "a", "width": 40, "height": 30, "thumbhash": "landscape"},
        {"key": "b", "width": 30, "height": 40, "thumbhash": "portrait"},
    ]
    upgrade(revision="0019")
    with transaction():
        dog = insert_dog(insert_user().id)
        db.session.execute(INSERT_FILE, files)
        db.session.execute(INSERT_MEDIA, [{**file, "dog_id": dog.id} for file in files])

    upgrade(revision="0020")

    assert db.session.execute(SELECT_MEDIA).mappings().all() == files
