-- An unreachable pair has no row.
SELECT start_vid, end_vid, agg_cost
FROM pgr_dijkstraCost(%(graph_sql)s::text, %(pairs_sql)s::text, directed => false);
