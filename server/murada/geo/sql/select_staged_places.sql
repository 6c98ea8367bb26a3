-- One row per place. OpenStreetMap often has both a label node and a boundary of one name.
WITH place AS (
    SELECT *, ST_ClusterDBSCAN(geometry, 500, 1) OVER (PARTITION BY properties ->> 'name') AS cluster
    FROM staged_row
    WHERE role = 'places'
)
SELECT
    (array_agg(properties ORDER BY ST_Dimension(geometry), min_zoom))[1]::text,
    min(min_zoom),
    ST_PointOnSurface((array_agg(geometry ORDER BY ST_Dimension(geometry)))[1]),
    (array_agg(geometry ORDER BY ST_Area(geometry)) FILTER (WHERE ST_Dimension(geometry) = 2))[1]
FROM place
GROUP BY properties ->> 'name', cluster;
