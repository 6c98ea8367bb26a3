-- Imports run one at a time, since each renders tiles from the features of every city.
SELECT pg_advisory_xact_lock(hashtext('geo_import'));
