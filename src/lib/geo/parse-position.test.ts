import { parsePosition } from "@/lib/geo/parse-position";

it("parses a latitude and a longitude", () => {
  expect(parsePosition("41.4", "-2.19")).toEqual({ lat: 41.4, lng: -2.19 });
});

it.each([
  ["", ""],
  ["41.4", undefined],
  ["north", "2.19"],
  ["91", "2.19"],
  ["41.4", "181"],
])("gives no position for %p and %p", (latText, lngText) => {
  expect(parsePosition(latText, lngText)).toBeUndefined();
});
