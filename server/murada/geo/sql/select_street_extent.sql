-- The bounding box of the staged roads, or NULL without any. The margin holds the buildings on
-- the outermost streets.
SELECT ST_SetSRID(ST_Expand(ST_Extent(geometry), 150)::geometry, 3857)
FROM staged_row
WHERE role = 'roads';
