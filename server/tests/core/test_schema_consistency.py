"""Checks that the models, the migrations and the OpenAPI names agree."""

from collections import Counter
from enum import StrEnum

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from sallang.core.database import db
from sallang.core.schemas import RequestSchema, ResponseSchema


def list_subclasses(base_class):
    return {
        descendant
        for subclass in base_class.__subclasses__()
        for descendant in (subclass, *list_subclasses(subclass))
    }


def list_duplicates(names):
    return [name for name, count in Counter(names).items() if count > 1]


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_schema_names_are_unique():
    classes = set().union(*map(list_subclasses, (RequestSchema, ResponseSchema, StrEnum)))
    names = [item.__name__ for item in classes if item.__module__.startswith("sallang.")]

    assert list_duplicates(names) == []


def test_operation_ids_are_unique(client):
    paths = client.get("/openapi.json").json["paths"]
    operations = [operation for methods in paths.values() for operation in methods.values()]

    assert list_duplicates(operation["operationId"] for operation in operations) == []
