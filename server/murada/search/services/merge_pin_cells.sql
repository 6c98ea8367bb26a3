-- One statement, so that a reader sees a cell's old rows or its new row, and never both.
WITH deleted_rows AS (
    DELETE FROM search_pincell
    WHERE (level, style, x, y) IN (SELECT level, style, x, y FROM search_pincell WHERE NOT is_merged)
    RETURNING level, style, x, y, mural_count, grid_x_sum, grid_y_sum
)
INSERT INTO search_pincell (level, style, x, y, mural_count, grid_x_sum, grid_y_sum, is_merged)
SELECT level, style, x, y, sum(mural_count), sum(grid_x_sum), sum(grid_y_sum), true
FROM deleted_rows
GROUP BY level, style, x, y
HAVING (sum(mural_count), sum(grid_x_sum), sum(grid_y_sum)) <> (0, 0, 0)
ORDER BY level, style, x, y
