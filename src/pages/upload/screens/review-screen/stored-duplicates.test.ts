import { buildPinFeature } from "@dev/testing/map";
import { storeSeenPins } from "@/lib/cache/seen-pins";
import { listStoredDuplicates } from "@/pages/upload/screens/review-screen/stored-duplicates";

const POSITION = { lat: 41.4, lng: 2.19 };

describe("listStoredDuplicates", () => {
  it.each([
    ["VEINA del quart", 41.40013, 1],
    ["Veïna amb gat", 41.4, 1],
    ["La balena del port", 41.4, 0],
    ["La veïna del quart", 41.40014, 0],
  ])("for “%s” at latitude %d has length %d", (title, lat, expectedCount) => {
    storeSeenPins([buildPinFeature(POSITION, { title: "La veïna del quart" })]);

    expect(listStoredDuplicates(title, { ...POSITION, lat })).toHaveLength(expectedCount);
  });
});
