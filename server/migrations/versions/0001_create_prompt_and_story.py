"""Create the prompt and story tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "prompt",
        sa.Column("source", sa.String(), primary_key=True),
        sa.Column("prompt_date", sa.Date(), primary_key=True),
        sa.Column("slot", sa.Integer(), primary_key=True),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("story_summary", sa.String()),
        sa.Column("story_url", sa.String()),
        sa.Column("story_author", sa.String()),
        sa.Column("story_publisher", sa.String()),
        sa.Column("story_licence", sa.String()),
        sa.Column("story_licence_url", sa.String()),
    )
    op.create_table(
        "story",
        sa.Column("url", sa.String(), primary_key=True),
        sa.Column("story_date", sa.Date(), nullable=False, index=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("headline", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("categories", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("language", sa.String()),
        sa.Column("author", sa.String()),
        sa.Column("publisher", sa.String(), nullable=False),
        sa.Column("licence", sa.String(), nullable=False),
        sa.Column("licence_url", sa.String()),
    )


def downgrade() -> None:
    op.drop_table("story")
    op.drop_table("prompt")
