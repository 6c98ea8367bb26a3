-- Subdivided shapes keep the clipping of a tile fast. Mercator ends short of the poles.
INSERT INTO geo_worldfeature (layer, min_zoom, max_zoom, properties, geometry)
SELECT
    %(layer)s,
    %(min_zoom)s,
    %(max_zoom)s,
    jsonb_build_object('kind', %(kind)s::text),
    ST_Transform(part, 3857)
FROM unnest(%(wkb_values)s::bytea[]) AS wkb,
    ST_GeomFromWKB(wkb, 4326) AS shape,
    ST_ClipByBox2D(ST_MakeValid(shape), ST_MakeEnvelope(-180, -85.06, 180, 85.06)) AS clipped_shape,
    ST_Subdivide(ST_CollectionExtract(ST_MakeValid(clipped_shape), ST_Dimension(shape) + 1), 512) AS part;
