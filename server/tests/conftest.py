"""Fixtures that run the app against a throw-away PostgreSQL database, with real commits."""

import shutil
from contextlib import contextmanager
from functools import partial

import pytest
from flask_migrate import upgrade
from hypothesis import HealthCheck, settings
from sqlalchemy import event

from dev.app import create_app_with_fakes
from dev.database_reset import capture_database_state
from dev.databases import create_temporary_database
from dev.factories import insert_dog, insert_dog_member, insert_user
from dev.settings import DevSettings
from sallang.auth.sessions import start_session
from sallang.core.database import db
from sallang.core.locales import Locale
from sallang.core.tasks import celery_app
from sallang.dogs.models import DogMemberRole
from sallang.users.models import UserRole
from tests.support.clients import ApiClient, UserClient, run_in_transaction

# A Monday.
START_TIME = "2027-03-01T09:00:00+09:00"

pytest_plugins = ["tests.support.scenarios", "tests.support.sockets"]

settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_app(tmp_path_factory):
    with create_temporary_database(DevSettings().database_url) as database_url:
        app = create_app_with_fakes(database_url, tmp_path_factory.mktemp("media"))
        app.test_client_class = ApiClient
        celery_app.conf.update(task_always_eager=True, task_eager_propagates=True)
        with app.app_context():
            upgrade()
            engine = db.engine
        yield app
        engine.dispose()


@pytest.fixture(scope="session")
def engine(migrated_app):
    with migrated_app.app_context():
        return db.engine


@pytest.fixture(scope="session")
def reset_state(migrated_app, engine):
    """Return a function that restores the database, files, clock and outbox of a new install."""
    restore_database_state = capture_database_state(engine)

    def reset():
        restore_database_state()
        media_directory = migrated_app.extensions["settings"].media_directory
        shutil.rmtree(media_directory)
        media_directory.mkdir()
        migrated_app.extensions["fake_clock"].freeze_time(START_TIME)
        migrated_app.extensions["outbox"].messages.clear()

    return reset


@pytest.fixture
def app(migrated_app, reset_state):
    reset_state()
    return migrated_app


@pytest.fixture
def clock(app):
    return app.extensions["fake_clock"]


@pytest.fixture
def outbox(app):
    return app.extensions["outbox"].messages


@pytest.fixture
def media_directory(app):
    return app.extensions["settings"].media_directory


@pytest.fixture
def rate_limits(app):
    """Enforce the production rate limits."""
    rate_limiter = app.extensions["adapters"].rate_limiter
    rate_limiter.start_counting()
    yield
    rate_limiter.stop_counting()


@pytest.fixture
def commit(app):
    """Call a function in its own committed transaction: `commit(insert_dog, owner.id)`."""
    return partial(run_in_transaction, app)


@pytest.fixture
def client(app):
    return app.test_client(use_cookies=False)


@pytest.fixture
def create_user(app, commit):
    """Return a function that takes `User` columns and returns a signed-in `UserClient`."""

    def create_client(**columns):
        return UserClient(app, start_session(insert_user(**{"locale": Locale.EN, **columns})))

    return partial(commit, create_client)


@pytest.fixture
def create_dog(commit):
    return lambda owner, **columns: commit(insert_dog, owner.id, **columns)


@pytest.fixture
def owner(create_user):
    return create_user(display_name="Jiwoo")


@pytest.fixture
def dog(owner, create_dog):
    """Bori, 8.2 kg (size M), owned by `owner`."""
    return create_dog(owner)


@pytest.fixture
def family_member(create_user, commit, dog):
    member = create_user(display_name="Minjun")
    commit(insert_dog_member, dog.id, member.id, DogMemberRole.FAMILY)
    return member


@pytest.fixture
def stranger(create_user):
    return create_user(display_name="Seoyeon")


@pytest.fixture
def staff(create_user):
    return create_user(display_name="Hana", role=UserRole.STAFF)


@pytest.fixture
def admin(create_user):
    return create_user(display_name="Sujin", role=UserRole.ADMIN)


@pytest.fixture
def record_statements(engine):
    """Return a context manager that yields the list of SQL statements run inside it."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", append_statement)

    return record
