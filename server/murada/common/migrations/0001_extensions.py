from django.contrib.postgres.operations import CreateExtension
from django.db import ProgrammingError, migrations
from psycopg.errors import InsufficientPrivilege


class CreateSuperuserExtension(CreateExtension):
    def database_forwards(self, app_label, schema_editor, from_state, to_state):
        try:
            super().database_forwards(app_label, schema_editor, from_state, to_state)
        except ProgrammingError as error:
            if not isinstance(error.__cause__, InsufficientPrivilege):
                raise
            raise PermissionError(
                f"Only a PostgreSQL superuser can create the {self.name} extension. "
                f"Run 'CREATE EXTENSION {self.name}' in this database as one, then migrate again."
            ) from error


class Migration(migrations.Migration):
    run_before = [("contenttypes", "0001_initial"), ("accounts", "0001_initial")]

    operations = [
        CreateSuperuserExtension("postgis"),
        CreateSuperuserExtension("pgrouting"),
        CreateExtension("btree_gist"),
        CreateExtension("pg_trgm"),
    ]
