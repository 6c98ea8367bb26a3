-- A building counts by its outline, since murals are on walls.
INSERT INTO geo_address (city_id, street, house_number, geometry)
SELECT
    %(city_id)s,
    properties ->> 'street',
    properties ->> 'house_number',
    CASE WHEN ST_Dimension(geometry) = 2 THEN ST_Boundary(geometry) ELSE geometry END
FROM staged_row
WHERE role = 'address';

INSERT INTO geo_street (city_id, name, geometry)
SELECT %(city_id)s, properties ->> 'name', (ST_Dump(ST_LineMerge(ST_Collect(geometry)))).geom
FROM staged_row
WHERE role = 'street'
GROUP BY properties ->> 'name';
