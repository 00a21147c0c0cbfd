"""Create the extensions, text search configurations and functions that the tables use."""

from alembic import op

revision = "0001"
down_revision = None

DICTIONARIES_BY_CONFIGURATION = {"english": "english_stem", "simple": "simple"}


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    for configuration, dictionary in DICTIONARIES_BY_CONFIGURATION.items():
        op.execute(
            f"CREATE TEXT SEARCH CONFIGURATION {configuration}_unaccented (COPY = {configuration})"
        )
        op.execute(
            f"ALTER TEXT SEARCH CONFIGURATION {configuration}_unaccented"
            f" ALTER MAPPING FOR word, hword, hword_part WITH unaccent, {dictionary}"
        )
    # Stems match inflected words. Unstemmed words match a prefix that is longer than the stem.
    op.execute(
        """
        CREATE FUNCTION build_title_vector(title text) RETURNS tsvector
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN strip(
            to_tsvector('english_unaccented', translate(title, '/-.', '   '))
            || to_tsvector('simple_unaccented', translate(title, '/-.', '   '))
        )
        """
    )
    op.execute(
        """
        CREATE FUNCTION is_session_year(value text) RETURNS boolean
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN CASE
            WHEN value ~ '^[0-9]{4}/[0-9]{4}$'
            THEN CAST(right(value, 4) AS integer) = CAST(left(value, 4) AS integer) + 1
            ELSE false
        END
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION is_session_year, build_title_vector")
    for configuration in DICTIONARIES_BY_CONFIGURATION:
        op.execute(f"DROP TEXT SEARCH CONFIGURATION {configuration}_unaccented")
