-- Features with equal properties become one multi-geometry, which shrinks the tile.
WITH tile AS (
    SELECT ST_TileEnvelope(%(z)s, %(x)s, %(y)s) AS envelope, 40075017 / 2 ^ %(z)s / 4096 AS unit
),
feature AS (
    SELECT layer, properties, geometry
    FROM geo_mapfeature
    WHERE NOT %(is_world)s AND min_zoom <= %(z)s
    UNION ALL
    SELECT layer, properties, geometry
    FROM geo_worldfeature
    WHERE %(is_world)s AND %(z)s BETWEEN min_zoom AND max_zoom
    UNION ALL
    -- The world's ocean fills the tile, and the style draws the earth over it.
    SELECT 'water', '{"kind": "ocean"}'::jsonb, ST_Expand(envelope, 64 * unit)
    FROM tile
    WHERE %(is_world)s
),
clipped_part AS (
    SELECT layer, properties, (ST_Dump(ST_AsMVTGeom(geometry, envelope, 4096, 64))).geom AS part
    FROM feature, tile
    WHERE geometry && ST_Expand(envelope, 64 * unit)
),
merged_feature AS (
    SELECT layer, properties, ST_Collect(part) AS geometry
    FROM clipped_part
    GROUP BY layer, properties, ST_Dimension(part)
),
encoded_layer AS (
    SELECT ST_AsMVT(feature_row, layer, 4096, 'geometry') AS data
    FROM merged_feature, LATERAL (SELECT properties, geometry) AS feature_row
    GROUP BY layer
)
SELECT coalesce(string_agg(data, ''), '') FROM encoded_layer;
