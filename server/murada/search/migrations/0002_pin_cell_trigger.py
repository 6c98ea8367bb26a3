from django.db import migrations

# Statement-level triggers, so that a bulk write appends one row for each cell and not for each
# mural. Levels 3 to 18 are MIN_LEVEL to MAX_STORED_LEVEL, and 30 is GRID_BITS.
COUNTED_ROWS = """
    SELECT grid_x, grid_y, {sign} AS sign FROM {table}
    WHERE status = 'active' AND visibility = 'public' AND published_at IS NOT NULL
        AND gone_at IS NULL
"""
NEW_ROWS = COUNTED_ROWS.format(sign=1, table="new_rows")
OLD_ROWS = COUNTED_ROWS.format(sign=-1, table="old_rows")

APPEND_CHANGES = """
    INSERT INTO search_pincell (level, x, y, mural_count, grid_x_sum, grid_y_sum)
    SELECT level, grid_x >> (30 - level), grid_y >> (30 - level),
        sum(change), sum(change * grid_x), sum(change * grid_y)
    FROM (
        SELECT grid_x, grid_y, sum(sign) AS change FROM ({rows}) AS counted_rows
        GROUP BY grid_x, grid_y HAVING sum(sign) <> 0
    ) AS changes, generate_series(3, 18) AS level
    GROUP BY 1, 2, 3
"""

CREATE_TRIGGER = """
    CREATE FUNCTION count_pin_cells_on_{event}() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        {statement};
        RETURN NULL;
    END $$;
    CREATE TRIGGER count_pin_cells_on_{event} AFTER {event} ON murals_mural
    REFERENCING {transition_tables}
    FOR EACH STATEMENT EXECUTE FUNCTION count_pin_cells_on_{event}();
"""


def build_trigger(event, transition_tables, rows):
    statement = APPEND_CHANGES.format(rows=rows)
    return migrations.RunSQL(
        [
            CREATE_TRIGGER.format(
                event=event, statement=statement, transition_tables=transition_tables
            )
        ],
        reverse_sql=f"DROP FUNCTION count_pin_cells_on_{event} CASCADE",
    )


class Migration(migrations.Migration):
    dependencies = [("search", "0001_initial")]

    operations = [
        build_trigger("insert", "NEW TABLE AS new_rows", NEW_ROWS),
        build_trigger("delete", "OLD TABLE AS old_rows", OLD_ROWS),
        build_trigger(
            "update",
            "OLD TABLE AS old_rows NEW TABLE AS new_rows",
            f"{NEW_ROWS} UNION ALL {OLD_ROWS}",
        ),
        # Detailed statistics let the planner tell a rare word, for which the text index is
        # fastest, from a common one, for which the index in sort order is.
        migrations.RunSQL(
            "ALTER TABLE murals_mural ALTER COLUMN search_vector SET STATISTICS 500",
            reverse_sql=migrations.RunSQL.noop,
        ),
    ]
