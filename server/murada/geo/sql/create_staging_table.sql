-- The default 4 MB makes the sorts over a large city spill to disk.
SET LOCAL work_mem = '128MB';

-- The table outlives an import that runs inside an outer transaction, hence the DROP.
DROP TABLE IF EXISTS pg_temp.staged_row;

CREATE TEMPORARY TABLE staged_row (
    id integer GENERATED ALWAYS AS IDENTITY,
    role text NOT NULL,
    wgs84_geometry geometry(Geometry, 4326) NOT NULL,
    properties jsonb NOT NULL,
    min_zoom smallint,
    node_ids bigint[],
    geometry geometry GENERATED ALWAYS AS (ST_Transform(wgs84_geometry, 3857)) STORED
) ON COMMIT DROP;
