DROP TABLE IF EXISTS pg_temp.staged_edge;

-- A junction is an end of a way, or a node that walkable ways use more than once.
CREATE TEMPORARY TABLE staged_edge ON COMMIT DROP AS
WITH vertex AS (
    SELECT
        way.id AS way_id,
        point.path[1] AS index,
        way.node_ids[point.path[1]] AS node_id,
        point.geom,
        point.path[1] IN (1, cardinality(way.node_ids))
            OR count(*) OVER (PARTITION BY way.node_ids[point.path[1]]) > 1 AS is_junction
    FROM staged_row AS way, ST_DumpPoints(way.wgs84_geometry) AS point
    WHERE way.role = 'walkway'
),
numbered_vertex AS (
    SELECT *, sum(is_junction::integer) OVER (PARTITION BY way_id ORDER BY index) AS edge_number
    FROM vertex
),
-- A junction starts one edge and also ends the previous one.
edge AS (
    SELECT
        array_agg(node_id ORDER BY index) AS node_ids,
        ST_MakeLine(geom ORDER BY index) AS line
    FROM numbered_vertex, generate_series(0, is_junction::integer) AS edge_offset
    GROUP BY way_id, edge_number - edge_offset
    HAVING count(*) > 1
)
SELECT
    row_number() OVER () AS id,
    node_ids[1] AS source,
    node_ids[cardinality(node_ids)] AS target,
    ST_Length(line::geography, false) AS length_m,
    ST_Transform(line, 3857) AS geometry
FROM edge;

ANALYZE staged_edge;

WITH edge AS (
    SELECT staged_edge.*, sum(length_m) OVER (PARTITION BY component) AS component_length_m
    FROM staged_edge
    JOIN pgr_connectedComponents(
        'SELECT id, source, target, length_m AS cost FROM staged_edge'
    ) ON node = source
)
INSERT INTO geo_walkedge (city_id, source, target, length_m, geometry)
SELECT %(city_id)s, source, target, length_m, geometry
FROM edge
-- The longest component stays even when the whole extract is below the minimum.
WHERE component_length_m >= least(
    %(min_component_length_m)s, (SELECT max(component_length_m) FROM edge)
);
