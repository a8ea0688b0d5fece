"""Add templates.reclassification_due_at"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("templates", sa.Column("reclassification_due_at", sa.DateTime(timezone=True)))
    op.execute("""
        UPDATE templates SET reclassification_due_at = now()
        WHERE id IN (
            SELECT template_id FROM template_versions, jsonb_array_elements(fields) AS field
            GROUP BY template_id, field -> 'id'
            HAVING count(DISTINCT field -> 'isPersonal') > 1
        )
    """)


def downgrade() -> None:
    op.drop_column("templates", "reclassification_due_at")
