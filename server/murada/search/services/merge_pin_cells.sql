-- One statement, so that a reader sees a cell's old rows or its new row, and never both.
WITH deleted_rows AS (
    DELETE FROM search_pincell
    WHERE (level, x, y) IN (SELECT level, x, y FROM search_pincell WHERE NOT is_merged)
    RETURNING level, x, y, mural_count, grid_x_sum, grid_y_sum
)
INSERT INTO search_pincell (level, x, y, mural_count, grid_x_sum, grid_y_sum, is_merged)
SELECT level, x, y, sum(mural_count), sum(grid_x_sum), sum(grid_y_sum), true
FROM deleted_rows
GROUP BY level, x, y
HAVING (sum(mural_count), sum(grid_x_sum), sum(grid_y_sum)) <> (0, 0, 0)
ORDER BY level, x, y
