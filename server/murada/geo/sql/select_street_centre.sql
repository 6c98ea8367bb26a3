SELECT ST_GeometricMedian(ST_Collect(ST_StartPoint(geometry)), 1)
FROM staged_row
WHERE role = 'roads';
