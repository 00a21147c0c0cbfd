"""Create the courses tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "faculties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_faculties")),
        sa.UniqueConstraint("name", name=op.f("uq_faculties_name")),
    )
    op.create_table(
        "departments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("faculty_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["faculty_id"], ["faculties.id"], name=op.f("fk_departments_faculty_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_departments")),
        sa.UniqueConstraint("faculty_id", "name", name=op.f("uq_departments_faculty_id_name")),
    )
    op.create_table(
        "courses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "unprefixed_key",
            sa.Text(collation="C"),
            sa.Computed("replace(split_part(code, '-', 2), ' ', '')", persisted=True),
            nullable=False,
        ),
        sa.Column("former_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("build_title_vector(code || ' ' || title)", persisted=True),
            nullable=False,
        ),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column(
            "semester",
            sa.Enum(
                "first",
                "second",
                name="semester",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_general", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "level BETWEEN 100 AND 700 AND mod(level, 100) = 0", name=op.f("ck_courses_level")
        ),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_courses_department_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_courses")),
        sa.UniqueConstraint("code", name=op.f("uq_courses_code")),
    )
    op.create_index(op.f("ix_courses_department_id"), "courses", ["department_id"], unique=False)
    op.create_index(
        op.f("ix_courses_search_vector"),
        "courses",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_courses_title"),
        "courses",
        ["title"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"title": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_courses_unprefixed_key"), "courses", ["unprefixed_key"], unique=False)
    op.create_table(
        "course_codes",
        sa.Column("lookup_key", sa.Text(collation="C"), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"],
            ["courses.id"],
            name=op.f("fk_course_codes_course_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("lookup_key", name=op.f("pk_course_codes")),
    )
    op.create_index(op.f("ix_course_codes_course_id"), "course_codes", ["course_id"], unique=False)


def downgrade() -> None:
    op.drop_table("course_codes")
    op.drop_table("courses")
    op.drop_table("departments")
    op.drop_table("faculties")
