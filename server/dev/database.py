"""Creates, migrates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import URL, Engine, make_url

from dayleaf_server.database import create_database_engine

DEFAULT_DATABASE_URL = "postgresql:///dayleaf"
SETUP_INSTRUCTIONS = """\
Start PostgreSQL 15 or later, with a role for your user that may create databases:
  macOS:          brew services start postgresql@17
  Debian, Ubuntu: sudo service postgresql start
                  sudo -u postgres createuser --createdb "$(whoami)"
To use another server, set DATABASE_URL=postgresql://user:password@host/dayleaf."""


def get_database_url() -> URL:
    return make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)


def connect_to_server(database_url: URL) -> psycopg.Connection:
    """Connect to the maintenance database of the server that holds `database_url`."""
    url = database_url.set(drivername="postgresql", database="postgres")
    return psycopg.connect(url.render_as_string(False), autocommit=True, connect_timeout=5)


def create_alembic_config(engine: Engine) -> Config:
    pyproject_path = Path(__file__).parents[1] / "pyproject.toml"
    return Config(toml_file=pyproject_path, attributes={"engine": engine})


@contextmanager
def open_database(database_url: URL) -> Iterator[Engine]:
    """Yield an engine for the database, which is created if missing and then migrated."""
    name = database_url.database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    engine = create_database_engine(database_url.render_as_string(hide_password=False))
    try:
        command.upgrade(create_alembic_config(engine), "head")
        yield engine
    finally:
        engine.dispose()


@contextmanager
def open_temporary_database(database_url: URL) -> Iterator[Engine]:
    """Yield an engine for a new database on the same server, and drop it afterwards."""
    name = f"dayleaf_temporary_{uuid.uuid4().hex}"
    try:
        with open_database(database_url.set(database=name)) as engine:
            yield engine
    finally:
        with connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
