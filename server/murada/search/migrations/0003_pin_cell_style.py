from importlib import import_module

from django.db import migrations, models

previous_migration = import_module("murada.search.migrations.0002_pin_cell_trigger")

COUNTED_ROWS = """
    SELECT style, grid_x, grid_y, {sign} AS sign FROM {table}
    WHERE status = 'active' AND visibility = 'public' AND published_at IS NOT NULL
        AND gone_at IS NULL
"""
NEW_ROWS = COUNTED_ROWS.format(sign=1, table="new_rows")
OLD_ROWS = COUNTED_ROWS.format(sign=-1, table="old_rows")
ALL_ROWS = COUNTED_ROWS.format(sign=1, table="murals_mural")

# Each mural counts under its style and under '', which is ALL_STYLES. Levels 3 to 18 are
# MIN_LEVEL to MAX_STORED_LEVEL, and 30 is GRID_BITS.
APPEND_CHANGES = """
    INSERT INTO search_pincell (level, style, x, y, mural_count, grid_x_sum, grid_y_sum, is_merged)
    SELECT level, cell_style, grid_x >> (30 - level), grid_y >> (30 - level),
        sum(change), sum(change * grid_x), sum(change * grid_y), {is_merged}
    FROM (
        SELECT cell_style, grid_x, grid_y, sum(sign) AS change
        FROM ({rows}) AS counted_rows, unnest(ARRAY[style, '']) AS cell_style
        GROUP BY 1, 2, 3 HAVING sum(sign) <> 0
    ) AS changes, generate_series(3, 18) AS level
    GROUP BY 1, 2, 3, 4
    ORDER BY 1, 2, 3, 4
"""

REPLACE_TRIGGER_FUNCTION = """
    CREATE OR REPLACE FUNCTION count_pin_cells_on_{event}() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        {statement};
        RETURN NULL;
    END $$
"""


def replace_trigger_function(event, rows):
    statement = APPEND_CHANGES.format(rows=rows, is_merged="false")
    previous_statement = previous_migration.APPEND_CHANGES.format(rows=rows)
    return migrations.RunSQL(
        [REPLACE_TRIGGER_FUNCTION.format(event=event, statement=statement)],
        [REPLACE_TRIGGER_FUNCTION.format(event=event, statement=previous_statement)],
    )


class Migration(migrations.Migration):
    dependencies = [("search", "0002_pin_cell_trigger")]

    operations = [
        # No mural may change between the recount and the commit of the new triggers.
        migrations.RunSQL(
            ["LOCK murals_mural IN SHARE MODE", "TRUNCATE search_pincell"], migrations.RunSQL.noop
        ),
        migrations.RemoveIndex("pincell", "pin_cell_position"),
        migrations.AddField("pincell", "style", models.CharField(blank=True, max_length=16)),
        replace_trigger_function("insert", NEW_ROWS),
        replace_trigger_function("delete", OLD_ROWS),
        replace_trigger_function("update", f"{NEW_ROWS} UNION ALL {OLD_ROWS}"),
        migrations.RunSQL(
            [APPEND_CHANGES.format(rows=ALL_ROWS, is_merged="true")],
            "DELETE FROM search_pincell WHERE style <> ''",
        ),
        migrations.AddIndex(
            "pincell", models.Index(fields=["level", "style", "x", "y"], name="pin_cell_position")
        ),
    ]
