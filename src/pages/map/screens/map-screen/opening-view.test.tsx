import { fakeApi, signIn } from "@dev/testing/data-layer";
import { buildMe, buildPage } from "@dev/testing/factories";
import { pressControl } from "@dev/testing/interactions";
import { setDevicePosition } from "@dev/testing/location";
import { fox, koi, MADRID, NEARBY, openMap, servePins } from "@dev/testing/map-screen";
import { screen } from "@testing-library/react-native";
import { toLngLat } from "@/lib/geo/coordinates";
import { DEFAULT_AREA, useLastAreaStore } from "@/lib/geo/last-area-store";
import { resetFilters } from "@/shared/filters/filter-store";

const getOpeningCenter = () =>
  screen.UNSAFE_getByProps({ maxZoom: 19, isInteractive: true }).props.initialCamera.center;

beforeEach(() => {
  servePins([koi, fox]);
  resetFilters();
});

describe("opening view", () => {
  it("is the user's position when the permission is granted", async () => {
    useLastAreaStore.setState({ area: { center: MADRID, zoom: 12 } });
    setDevicePosition(NEARBY);

    await openMap();

    expect(getOpeningCenter()).toEqual(toLngLat(NEARBY));
  });

  it("is the last viewed area when the permission is denied", async () => {
    useLastAreaStore.setState({ area: { center: MADRID, zoom: 12 } });

    await openMap();

    expect(getOpeningCenter()).toEqual(toLngLat(MADRID));
  });

  it("is the home city without a last area", async () => {
    await signIn();
    fakeApi.on("GET /me", buildMe({ home_lat: MADRID.lat, home_lng: MADRID.lng }));

    await openMap();

    expect(getOpeningCenter()).toEqual(toLngLat(MADRID));
  });

  it.each(["/", "/?lat=91&lng=NaN"])("is the default city for a new guest at %s", async (url) => {
    await openMap(url);

    expect(getOpeningCenter()).toEqual(toLngLat(DEFAULT_AREA.center));
  });

  it("is the position in the URL", async () => {
    setDevicePosition(NEARBY);

    await openMap("/?lat=40.42&lng=-3.7&zoom=13");

    expect(getOpeningCenter()).toEqual(toLngLat(MADRID));
  });

  it("leaves the Routes chip usable after a launch link", async () => {
    fakeApi.on("GET /routes", buildPage([]));
    await openMap("/?lat=40.42&lng=-3.7");

    await pressControl("Routes");

    expect(screen.getByRole("button", { name: "Routes" })).toBeSelected();
  });

  it("makes one pin request", async () => {
    await openMap();

    expect(fakeApi.getRequests("GET /murals/pins")).toHaveLength(1);
  });
});
