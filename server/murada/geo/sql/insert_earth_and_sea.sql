-- An extract holds the coastline as lines with the sea on their right. The lines cut the city's
-- bounds into faces, and each face is sea or earth by the side on which most segments see it.
WITH bounds AS (
    SELECT bounds AS area, ST_Boundary(bounds) AS ring FROM geo_city WHERE id = %(city_id)s
),
coastline AS (
    SELECT (ST_Dump(ST_LineMerge(ST_Collect(geometry), true))).geom AS line
    FROM staged_row
    WHERE role = 'coastline'
),
-- Clipping can end a line short of the bounds: continue it to just outside their nearest point.
extension AS (
    SELECT ST_ShortestLine(endpoint, ST_Boundary(ST_Expand(area, 1))) AS line
    FROM bounds, coastline, unnest(ARRAY[ST_StartPoint(line), ST_EndPoint(line)]) AS endpoint
    WHERE NOT ST_IsClosed(line) AND ST_Intersects(area, endpoint)
),
face AS (
    SELECT (ST_Dump(ST_Polygonize(ARRAY[ST_Union(line)]))).geom AS polygon
    FROM (
        SELECT ring AS line FROM bounds
        UNION ALL SELECT line FROM coastline
        UNION ALL SELECT line FROM extension
    ) AS linework
),
probe AS MATERIALIZED (
    SELECT
        side,
        ST_Translate(ST_Centroid(geom), side * cos(azimuth), -side * sin(azimuth)) AS point
    FROM coastline,
        ST_DumpSegments(line),
        ST_Azimuth(ST_StartPoint(geom), ST_EndPoint(geom)) AS azimuth,
        unnest(ARRAY[1, -1]) AS side
),
classified_face AS MATERIALIZED (
    SELECT
        polygon,
        (SELECT coalesce(sum(side), 0) > 0 FROM probe WHERE ST_Contains(polygon, point)) AS is_sea
    FROM face, bounds
    WHERE ST_Contains(area, ST_PointOnSurface(polygon))
)
INSERT INTO geo_mapfeature (city_id, layer, min_zoom, properties, geometry)
SELECT
    %(city_id)s,
    CASE WHEN is_sea THEN 'water' ELSE 'earth' END,
    0,
    jsonb_build_object('kind', CASE WHEN is_sea THEN 'ocean' ELSE 'earth' END),
    polygon
FROM classified_face;
