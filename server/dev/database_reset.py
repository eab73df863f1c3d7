"""Returns a throw-away database to the state of a new installation."""

from collections.abc import Callable
from typing import Any

from sqlalchemy import Connection, Engine, Table, insert, select, text

from sallang.core.database import db


def read_insertable_rows(connection: Connection, table: Table) -> list[dict[str, Any]]:
    columns = [column for column in table.columns if column.computed is None]
    return [row._asdict() for row in connection.execute(select(*columns))]


def capture_database_state(engine: Engine) -> Callable[[], None]:
    """Copy every row into memory, and return a function that restores exactly those rows."""
    tables = db.metadata.sorted_tables
    with engine.connect() as connection:
        rows_by_table = {table: read_insertable_rows(connection, table) for table in tables}
    delete_all_rows = text("; ".join(f'DELETE FROM "{table.name}"' for table in reversed(tables)))

    def restore_database_state() -> None:
        with engine.begin() as connection:
            connection.execute(delete_all_rows)
            for table, rows in rows_by_table.items():
                if rows:
                    connection.execute(insert(table), rows)

    return restore_database_state
