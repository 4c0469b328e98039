"""Runs migrations on the engine passed in `config.attributes`, or else on DATABASE_URL."""

from alembic import context

from dayleaf_server.config import Settings
from dayleaf_server.database import create_database_engine
from dayleaf_server.models import Prompt

engine = context.config.attributes.get("engine") or create_database_engine(Settings().database_url)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Prompt.metadata)
    with context.begin_transaction():
        context.run_migrations()
