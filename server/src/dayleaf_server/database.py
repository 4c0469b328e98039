"""PostgreSQL connections."""

from sqlalchemy import Engine, make_url
from sqlmodel import create_engine

CONNECTION_TIMEOUT_SECONDS = 2


def create_database_engine(database_url: str) -> Engine:
    """Return an engine that connects on first use and replaces broken connections."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_pre_ping=True,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        connect_args={
            "connect_timeout": CONNECTION_TIMEOUT_SECONDS,
            # Close connections to a host that has vanished, so that they leave the pool.
            "keepalives_idle": 10,
            "keepalives_interval": 2,
            "tcp_user_timeout": 10_000,
        },
    )
