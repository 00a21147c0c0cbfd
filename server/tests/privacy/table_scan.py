from sqlalchemy import text

from pastwise.core.models import Base


def list_user_foreign_keys():
    return [
        foreign_key.parent
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "users.id"
    ]


async def find_tables_containing(db_session, *values):
    """Return the name of each table in the database in which any cell contains any of `values`."""
    table_names = await db_session.scalars(
        text("SELECT tablename FROM pg_tables WHERE schemaname = current_schema()")
    )
    matching_names = set()
    for table_name in table_names.all():
        rows = await db_session.execute(text(f'SELECT * FROM "{table_name}"'))
        content = " ".join(str(cell) for row in rows for cell in row).casefold()
        if any(str(value).casefold() in content for value in values):
            matching_names.add(table_name)
    return matching_names
