from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect
from sqlmodel import SQLModel

from dev.database import create_alembic_config, get_database_url, open_temporary_database


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, SQLModel.metadata) == []


def test_primary_keys_match_the_models(engine):
    # Alembic's comparison does not cover primary keys.
    for name, table in SQLModel.metadata.tables.items():
        column_names = inspect(engine).get_pk_constraint(name)["constrained_columns"]

        assert column_names == table.primary_key.columns.keys()


def test_downgrade_removes_every_table():
    with open_temporary_database(get_database_url()) as engine:
        command.downgrade(create_alembic_config(engine), "base")

        assert inspect(engine).get_table_names() == ["alembic_version"]
