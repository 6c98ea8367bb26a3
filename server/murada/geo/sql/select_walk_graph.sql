-- The edge query that pgRouting runs: the edges in a box, plus the segments that join the stops.
SELECT id, source, target, length_m AS cost
FROM geo_walkedge
WHERE geometry && ST_MakeEnvelope(%(west)s, %(south)s, %(east)s, %(north)s, 3857)
UNION ALL
SELECT * FROM unnest(
    %(ids)s::bigint[], %(sources)s::bigint[], %(targets)s::bigint[], %(lengths_m)s::float8[]
)
