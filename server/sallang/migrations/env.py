"""Alembic environment, run by Flask-Migrate inside an application context."""

from alembic import context
from sqlalchemy import func, select

from sallang.core.database import db

with db.engine.begin() as connection:
    connection.execute(select(func.set_config("statement_timeout", "0", True)))
    context.configure(connection=connection, target_metadata=db.metadata)
    context.run_migrations()
