-- The shortest path of each pair as an encoded polyline. An unreachable pair has no row.
WITH segment AS (
    SELECT *
    FROM unnest(
        %(ids)s::bigint[], %(sources)s::bigint[], %(edge_ids)s::bigint[],
        %(start_fractions)s::float8[], %(end_fractions)s::float8[]
    ) AS segment (id, source, edge_id, start_fraction, end_fraction)
),
step AS (
    SELECT
        path.start_vid,
        path.end_vid,
        path.path_seq,
        path.cost,
        path.node = coalesce(segment.source, edge.source) AS is_forward,
        CASE
            WHEN segment.id IS NULL THEN edge.geometry
            ELSE ST_LineSubstring(edge.geometry, segment.start_fraction, segment.end_fraction)
        END AS line
    FROM pgr_dijkstra(%(graph_sql)s::text, %(pairs_sql)s::text, directed => false) AS path
    LEFT JOIN segment ON segment.id = path.edge
    JOIN geo_walkedge AS edge ON edge.id = coalesce(segment.edge_id, path.edge)
),
leg AS (
    SELECT
        start_vid,
        end_vid,
        ST_MakeLine(CASE WHEN is_forward THEN line ELSE ST_Reverse(line) END ORDER BY path_seq)
            AS line,
        sum(cost) AS distance_m
    FROM step
    GROUP BY start_vid, end_vid
)
SELECT
    start_vid,
    end_vid,
    -- Two stops at one point give one vertex, and a line needs two.
    ST_AsEncodedPolyline(ST_Transform(
        CASE WHEN ST_NPoints(line) = 1 THEN ST_AddPoint(line, ST_PointN(line, 1)) ELSE line END,
        4326
    )),
    distance_m
FROM leg;
