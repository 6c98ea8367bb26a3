-- Lines with equal properties are merged, so that a street name has room for its label.
INSERT INTO geo_mapfeature (city_id, layer, min_zoom, properties, geometry)
SELECT %(city_id)s, role, min_zoom, properties, (ST_Dump(ST_LineMerge(ST_Collect(geometry)))).geom
FROM staged_row
WHERE role IN ('roads', 'water') AND ST_Dimension(geometry) = 1
GROUP BY role, min_zoom, properties;

-- An area appears at the zoom where it is about 3 pixels wide; a pixel is 78,272 units at zoom 0.
INSERT INTO geo_mapfeature (city_id, layer, min_zoom, properties, geometry)
SELECT
    %(city_id)s,
    role,
    greatest(min_zoom, least(15, ceil(ln(3 * 78272 / sqrt(ST_Area(geometry) + 1)) / ln(2)))),
    properties,
    geometry
FROM staged_row
WHERE role IN ('buildings', 'landuse', 'water') AND ST_Dimension(geometry) = 2;
