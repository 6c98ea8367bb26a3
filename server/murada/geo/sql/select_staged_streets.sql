-- One row per street: ways of one name that lie far apart are streets of different towns.
WITH way AS (
    SELECT *, ST_ClusterDBSCAN(geometry, 1000, 1) OVER (PARTITION BY properties ->> 'name') AS cluster
    FROM staged_row
    WHERE role = 'street'
),
street AS (
    SELECT
        (array_agg(properties ORDER BY length(properties::text) DESC))[1] AS names,
        sum(ST_Length(wgs84_geometry::geography, false))::integer AS length_m,
        ST_Collect(geometry) AS lines
    FROM way
    GROUP BY properties ->> 'name', cluster
)
SELECT names::text, length_m, ST_ClosestPoint(lines, ST_Centroid(lines))
FROM street;
