import fc from "fast-check";
import {
  calculateBearing,
  calculateBounds,
  calculateDistance,
  calculateRotation,
  fromLngLat,
  isInBounds,
} from "@/lib/geo/coordinates";

const coordinates = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});
const SEEDED = { seed: 1 };

it("measures one degree of latitude as 111.2 km", () => {
  expect(calculateDistance({ lat: 41, lng: 2 }, { lat: 42, lng: 2 })).toBeCloseTo(111_195, 0);
});

it("measures the same distance in both directions", () => {
  const property = fc.property(coordinates, coordinates, (from, to) => {
    expect(calculateDistance(from, to)).toBeCloseTo(calculateDistance(to, from), 3);
  });

  fc.assert(property, SEEDED);
});

it("calculates bounds that contain every point", () => {
  const property = fc.property(fc.array(coordinates, { minLength: 1 }), (points) =>
    points.every((point) => isInBounds(point, calculateBounds(points))),
  );

  fc.assert(property, SEEDED);
});

it.each([
  [{ lat: 1, lng: 0 }, 0],
  [{ lat: 0, lng: 1 }, 90],
  [{ lat: 0, lng: -1 }, 270],
])("gives %j a bearing of %d degrees from the origin", (to, expected) => {
  expect(calculateBearing({ lat: 0, lng: 0 }, to)).toBeCloseTo(expected);
});

it.each([
  [179, true],
  [-179, true],
  [0, false],
])("reports longitude %d within bounds across the antimeridian as %s", (lng, expected) => {
  expect(isInBounds({ lat: 0, lng }, [178, -45, -178, 45])).toBe(expected);
});

it("wraps a longitude past the antimeridian", () => {
  expect(fromLngLat([181, 10])).toEqual({ lat: 10, lng: -179 });
});

it.each([
  [350, 10, 20],
  [10, 350, -20],
  [725, 0, -5],
])("rotates from %d to %d degrees by %d", (from, to, expected) => {
  expect(calculateRotation(from, to)).toBe(expected);
});
