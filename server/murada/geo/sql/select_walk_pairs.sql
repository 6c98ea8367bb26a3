-- The combinations query that pgRouting runs.
SELECT * FROM unnest(%(sources)s::bigint[], %(targets)s::bigint[]) AS pair (source, target)
