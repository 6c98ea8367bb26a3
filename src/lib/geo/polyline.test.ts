import { decodePolyline, encodePolyline } from "@/lib/geo/polyline";

it("decodes the reference polyline of the format", () => {
  expect(decodePolyline("_p~iF~ps|U_ulLnnqC_mqNvxq`@")).toEqual([
    { lat: 38.5, lng: -120.2 },
    { lat: 40.7, lng: -120.95 },
    { lat: 43.252, lng: -126.453 },
  ]);
});

it("encodes the reference polyline of the format", () => {
  const reference = "_p~iF~ps|U_ulLnnqC_mqNvxq`@";

  expect(encodePolyline(decodePolyline(reference))).toBe(reference);
});
