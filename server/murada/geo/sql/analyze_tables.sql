-- Autovacuum cannot see uncommitted rows, and the rest of the import needs their statistics.
ANALYZE geo_address, geo_mapfeature, geo_place, geo_street, geo_walkedge, geo_worldfeature;
