import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, restartDataLayer, setConnection, signIn } from "@dev/testing/data-layer";
import { buildLocalPhotos } from "@dev/testing/factories";
import { QueryWrapper } from "@dev/testing/QueryWrapper";
import { act, renderHook } from "@testing-library/react-native";
import type { PinFeature } from "@/lib/api/generated/types.gen";
import { useMuralPins } from "@/lib/cache/useMuralPins";
import { enqueueMural } from "@/lib/outbox/pending-murals";

describe("pins", () => {
  const CITY = "2.1,41.3,2.3,41.5";

  const buildPin = (id: string | undefined, lng: number): PinFeature => ({
    type: "Feature",
    geometry: { type: "Point", coordinates: [lng, 41.4] },
    properties: { id, mural_count: id ? 1 : 9 },
  });

  const showPins = async (bbox: string, features?: PinFeature[], filters = {}) => {
    fakeApi.on("GET /murals/pins", { type: "FeatureCollection", features });
    const view = renderHook(() => useMuralPins({ bbox, zoom: 14, ...filters }), {
      wrapper: QueryWrapper,
    });
    await flushTasks();
    const ids = view.result.current.features.map(({ properties }) => properties.id);
    view.unmount();
    return ids.sort();
  };

  const restartOffline = async () => {
    await setConnection({ isOnline: false });
    await restartDataLayer();
  };

  it("that were seen show offline in a viewport that was never requested", async () => {
    await showPins("2.1,41.3,2.2,41.5", [buildPin("outside", 2.11), buildPin("west", 2.19)]);
    await showPins("2.2,41.3,2.3,41.5", [buildPin("east", 2.25)]);

    await restartOffline();

    expect(await showPins("2.15,41.35,2.28,41.45")).toEqual(["east", "west"]);
  });

  it.each([
    { response: "complete", extra: [], filters: {}, expectedIds: ["b"] },
    { response: "filtered", extra: [], filters: { tag: "koi" }, expectedIds: ["a", "b"] },
    {
      response: "clustered",
      extra: [buildPin(undefined, 2.2)],
      filters: {},
      expectedIds: ["a", "b"],
    },
  ])("are $expectedIds after a $response response without a", async (row) => {
    await showPins("2.1,41.3,2.3,41.45", [buildPin("a", 2.11), buildPin("b", 2.19)]);
    await showPins(CITY, [buildPin("b", 2.19), ...row.extra], row.filters);

    await restartOffline();

    expect(await showPins(CITY)).toEqual(row.expectedIds);
  });

  it("include a mural drafted offline", async () => {
    await signIn();
    await setConnection({ isOnline: false });
    const mural = { id: "new", title: "Koi", lat: 41.4, lng: 2.19 };
    await act(() => enqueueMural(mural, buildLocalPhotos(1)));

    expect(await showPins(CITY)).toEqual(["new"]);
  });
});
