"""Migrates the development database and seeds it once."""

from flask_migrate import upgrade
from sqlalchemy import exists, inspect, select, text

from dev.seed import seed_demo_venue
from sallang.core.database import db
from sallang.core.transactions import transaction
from sallang.users.models import User

SEED_MARKER = "seeded by the Sallang development server"


def is_seeded() -> bool:
    comment = db.session.scalar(text("SELECT obj_description(to_regclass('users'), 'pg_class')"))
    return bool(comment == SEED_MARKER)


def is_populated() -> bool:
    table_names = inspect(db.session.connection()).get_table_names()
    if User.__tablename__ in table_names:
        return bool(db.session.scalar(select(exists(User))))
    return bool(table_names)


def set_up_database(*, has_demo_data: bool) -> None:
    with transaction():
        was_seeded = is_seeded()
        if not was_seeded and is_populated():
            raise SystemExit("DATABASE_URL names a database with data that is not the demo seed")
    upgrade()
    if was_seeded:
        return
    with transaction():
        if has_demo_data:
            seed_demo_venue()
        db.session.execute(text(f"COMMENT ON TABLE users IS '{SEED_MARKER}'"))
