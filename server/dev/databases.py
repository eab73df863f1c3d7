"""Creates and drops databases on the PostgreSQL server that `DATABASE_URL` names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or "sallang_dev"


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(url.render_as_string(False), autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot reach PostgreSQL; start it or set DATABASE_URL ({reason})"
        ) from None


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of an empty database, and drop it afterwards."""
    name = f"sallang_temporary_{uuid4().hex[:12]}"
    database_url = replace_database_name(server_url, name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
