import { buildPinFeature } from "@dev/testing/map";
import fc from "fast-check";
import { type Bounds, isInBounds } from "@/lib/geo/coordinates";
import type { MapRegion } from "@/shared/map/camera";
import { clusterPoints } from "@/shared/map/mural-pins/cluster-points";
import { parsePins } from "@/shared/map/mural-pins/mural-pin";
import { getPinViewport } from "@/shared/map/mural-pins/pin-viewport";
import { selectPhotoPins } from "@/shared/map/mural-pins/select-photo-pins";
import { getDegreesPerPoint } from "@/shared/map/projection";

const buildRegion = (zoom: number, { lat, lng } = { lat: 0, lng: 0 }): MapRegion => {
  const radius = 1000 * getDegreesPerPoint(zoom);
  return {
    center: { lat, lng },
    zoom,
    bounds: [lng - radius, lat - radius, lng + radius, lat + radius],
  };
};

/** Pins on the equator, at these distances in screen points from the centre. */
const buildPins = (zoom: number, offsets: number[]) =>
  parsePins(
    offsets.map((offset) => buildPinFeature({ lat: 0, lng: offset * getDegreesPerPoint(zoom) })),
  );

const parseBounds = (region: MapRegion) =>
  getPinViewport(region).bbox.split(",").map(Number) as Bounds;

describe("selectPhotoPins", () => {
  it("leaves the farther of two overlapping pins as a dot", () => {
    const pins = buildPins(16, [30, 0, 200]);

    expect(selectPhotoPins(pins, buildRegion(16)).map(({ pin }) => pin)).toEqual([
      pins[1],
      pins[2],
    ]);
  });

  it("leaves a dense group to its cluster", () => {
    expect(selectPhotoPins(buildPins(13, [0, 5, 10, 15]), buildRegion(13))).toEqual([]);
  });

  it("takes the selected pin out of its cluster", () => {
    const pins = buildPins(13, [0, 5, 10, 15]);

    expect(selectPhotoPins(pins, buildRegion(13), pins[2]?.id)).toMatchObject([{ pin: pins[2] }]);
  });

  it("leaves a pin that would cover another marker as a dot", () => {
    const pins = buildPins(16, [0, 200]);

    expect(selectPhotoPins(pins, buildRegion(16), undefined, buildPins(16, [30]))).toMatchObject([
      { pin: pins[1] },
    ]);
  });

  it("limits the number of photos", () => {
    const offsets = Array.from({ length: 25 }, (_, index) => (index - 12) * 80);

    expect(selectPhotoPins(buildPins(16, offsets), buildRegion(16))).toHaveLength(14);
  });
});

describe("clusterPoints", () => {
  const buildPoints = (zoom: number, offsets: number[], muralCount = 1) =>
    buildPins(zoom, offsets).map(({ lat, lng }) => ({ lat, lng, muralCount }));

  it("counts a dense group, and keeps a distant point single", () => {
    const points = buildPoints(13, [0, 5, 10, 15, 200]);

    expect(clusterPoints(points, buildRegion(13))).toEqual({
      clusters: [{ lat: 0, lng: 0, muralCount: 4 }],
      singlePoints: [points[4]],
    });
  });

  it("sums the counts of neighbouring server cells", () => {
    const { clusters } = clusterPoints(buildPoints(8, [0, 20], 300), buildRegion(8));

    expect(clusters).toMatchObject([{ muralCount: 600 }]);
  });

  it("makes no cluster at street zoom", () => {
    expect(clusterPoints(buildPoints(16, [0, 5, 10, 15]), buildRegion(16)).clusters).toEqual([]);
  });
});

describe("getPinViewport", () => {
  it("gives valid bounds that contain the centre of any region", () => {
    const center = fc.record({
      lat: fc.double({ min: -85, max: 85, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    const property = fc.property(
      center,
      fc.double({ min: 0, max: 19, noNaN: true }),
      (position, zoom) => {
        const bounds = parseBounds(buildRegion(zoom, position));
        return isInBounds(position, bounds) && bounds.every((degrees) => Math.abs(degrees) <= 180);
      },
    );

    fc.assert(property, { seed: 1 });
  });

  it("keeps a view of the antimeridian away from Greenwich", () => {
    const bounds = parseBounds(buildRegion(6, { lat: 0, lng: 180 }));

    expect([179, -179, 0].map((lng) => isInBounds({ lat: 0, lng }, bounds))).toEqual([
      true,
      true,
      false,
    ]);
  });
});
