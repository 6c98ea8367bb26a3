-- For each Mercator point with an edge in range: that edge, and how far along it the point lies.
SELECT
    stop.index - 1,
    edge.id,
    edge.source,
    edge.target,
    edge.length_m,
    ST_LineLocatePoint(edge.geometry, point)
FROM unnest(%(xs)s::float8[], %(ys)s::float8[], %(ranges)s::float8[])
    WITH ORDINALITY AS stop (x, y, range, index)
CROSS JOIN LATERAL ST_SetSRID(ST_MakePoint(stop.x, stop.y), 3857) AS point
CROSS JOIN LATERAL (
    SELECT * FROM geo_walkedge ORDER BY geometry <-> point LIMIT 1
) AS edge
WHERE ST_Distance(edge.geometry, point) <= stop.range;
