-- For each point, in order: its neighbourhood and its municipality. The neighbourhood is the
-- smallest one that contains the point, or else the nearest one that is mapped as a node only.
SELECT
    coalesce(
        (
            SELECT name FROM geo_place
            WHERE kind = 'neighbourhood' AND ST_Intersects(boundary, point)
            ORDER BY ST_Area(boundary)
            LIMIT 1
        ),
        (
            SELECT name FROM geo_place
            -- With IS NULL, the planner scans the boundary index, which is nearly all NULL.
            WHERE kind = 'neighbourhood' AND num_nulls(boundary) = 1
                AND ST_DWithin(location, point, %(max_distance)s)
            ORDER BY ST_Distance(location, point)
            LIMIT 1
        ),
        ''
    ),
    coalesce(
        (
            SELECT name FROM geo_place
            WHERE kind = 'city' AND ST_Intersects(boundary, point)
            ORDER BY ST_Area(boundary)
            LIMIT 1
        ),
        ''
    )
FROM unnest(%(points)s::text[]::geometry[]) WITH ORDINALITY AS input (point, index)
ORDER BY index;
