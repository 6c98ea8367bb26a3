import { advanceTime, flushTasks } from "@dev/testing/async-utils";
import { fakeApi, getDataFakes, setConnection, signIn } from "@dev/testing/data-layer";
import { buildMuralSummary, buildPage, buildUserSummary } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { createFakeServer } from "@dev/testing/fake-server";
import { pressButton, typeText } from "@dev/testing/interactions";
import { setDevicePosition } from "@dev/testing/location";
import { buildPinFeature, loadMaps } from "@dev/testing/map";
import { addPhotos, buildAsset, setPickedAssets } from "@dev/testing/photo-picker";
import { renderApp } from "@dev/testing/render";
import { fireEvent, screen } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { storeSeenPins } from "@/lib/cache/seen-pins";
import { getServices } from "@/services/provider";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const DEVICE_POSITION = { lat: 41.4, lng: 2.19 };

const openDetailsStep = async (assets?: ImagePicker.ImagePickerAsset[]) => {
  await addPhotos(assets);
  await pressButton("Next");
  await pressButton("Next");
};

const publishWithTitle = async (title: string, buttonName = "Publish") => {
  await typeText("Title", title);
  await pressButton("Next");
  await pressButton(buttonName);
};

const listCreatedMurals = () => fakeApi.getRequests("POST /murals").map(({ body }) => body);

beforeEach(async () => {
  createFakeServer([]).install();
  fakeApi.on("GET /murals/duplicates", { results: [] });
  fakeApi.on("GET /geocode/reverse", { address: "Carrer de Pallars, 122", city: "Barcelona" });
  setDevicePosition(DEVICE_POSITION);
  setPickedAssets([]);
  await signIn();
});

describe("photos step", () => {
  beforeEach(() => renderApp("/upload"));

  it("refuses a sixth photo", async () => {
    await addPhotos(Array(5).fill(buildAsset()));
    await addPhotos();

    expect(screen.getByText("Maximum 5 photos")).toBeOnTheScreen();
    expect(screen.getByLabelText("Photo 5 of 5")).toBeOnTheScreen();
  });

  it("keeps the readable photos of a pick", async () => {
    await addPhotos([buildAsset({ uri: "file:///notes.txt" }), buildAsset()]);

    expect(screen.getByText(/One file couldn’t be opened/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Photo 1 of 1")).toBeOnTheScreen();
  });

  it("needs a photo to continue", async () => {
    await pressButton("Next");

    expect(screen.getByText("Add at least one photo.")).toBeOnTheScreen();
  });

  it("offers the settings when the camera is denied", async () => {
    const denial = { granted: false } as ImagePicker.PermissionResponse;
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue(denial);

    await pressButton("Camera");
    await pressButton("Open settings");

    expect(getServices().systemSettings.openAppSettings).toHaveBeenCalled();
  });

  it("restores a draft after a restart", async () => {
    await openDetailsStep();
    await typeText("Title", "Koi");
    screen.unmount();

    await renderApp("/upload/details");

    expect(await screen.findByDisplayValue("Koi")).toBeOnTheScreen();
  });

  it("deletes the files of a discarded draft", async () => {
    await addPhotos();

    await pressButton("Close");
    await pressButton(/Discard the draft/);

    expect([...getDataFakes().documentFiles.paths]).toEqual([]);
  });
});

describe("publishing", () => {
  let app: Awaited<ReturnType<typeof renderApp>>;

  beforeEach(async () => {
    app = await renderApp("/upload");
  });

  it("sends the details at the device's position", async () => {
    const artist = buildUserSummary({ display_name: "Lluna", is_artist: true });
    fakeApi.on("GET /users", buildPage([artist]));
    await openDetailsStep();
    await typeText("Artist", "llu");
    await advanceTime(300);
    await pressButton(/^Lluna/);
    await pressButton("Stencil");
    await typeText("Tags", " #Street  Art,");
    await typeText("Tags", "unconfirmed");

    await publishWithTitle(" Koi ");

    const [mural] = listCreatedMurals();
    expect(mural).toMatchObject({
      ...DEVICE_POSITION,
      title: "Koi",
      artist_id: artist.id,
      style: "stencil",
      tags: [{ name: "street art" }, { name: "unconfirmed" }],
    });
  });

  it("opens the published mural", async () => {
    await openDetailsStep();

    await publishWithTitle("Koi");

    expect(app.getPathname()).toBe(`/m/${listCreatedMurals()[0]?.id}`);
  });

  it("prefers the position in a photo", async () => {
    await openDetailsStep([
      buildAsset(),
      buildAsset({ exif: { GPSLatitude: 40, GPSLongitude: 3 } }),
    ]);
    await publishWithTitle("Koi");

    expect(listCreatedMurals()).toMatchObject([{ lat: 40, lng: 3 }]);
  });

  it("needs a pin placed by hand when location is denied", async () => {
    setDevicePosition(null);
    await openDetailsStep();
    expect(screen.getByText("Place the pin on the map.")).toBeOnTheScreen();

    await loadMaps();
    fireEvent(screen.getByTestId("map"), "press", { nativeEvent: { lngLat: [2.2, 41.41] } });
    await pressButton("Next");
    await publishWithTitle("Koi");

    expect(listCreatedMurals()).toMatchObject([{ lat: 41.41, lng: 2.2 }]);
  });

  it("needs a title", async () => {
    await openDetailsStep();
    await pressButton("Next");

    expect(screen.getByText("Give it a title.")).toBeOnTheScreen();
  });

  it("keeps an eleventh tag in the field with the limit", async () => {
    await openDetailsStep();
    await typeText("Tags", "a,b,c,d,e,f,g,h,i,j,");
    await typeText("Tags", "k,");

    expect(screen.getByText("Maximum 10 tags")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("k,")).toBeOnTheScreen();
  });

  it("queues a series offline and sends it on reconnection", async () => {
    await setConnection({ isOnline: false });
    for (const title of ["Koi", "Fox"]) {
      await openDetailsStep();
      await publishWithTitle(title, "Publish and add another");
    }
    expect(screen.getByText("2 murals on their way")).toBeOnTheScreen();

    await setConnection({ isOnline: true });
    await flushTasks();

    expect(listCreatedMurals()).toMatchObject([{ title: "Koi" }, { title: "Fox" }]);
    expect(fakeApi.getRequests("POST /murals/:id/photos")).toHaveLength(2);
  });

  it.each([
    ["Yes, open it", 0],
    ["No, publish mine", 1],
  ])("answering “%s” about a duplicate creates %i murals", async (answer, expectedCount) => {
    const duplicate = buildMuralSummary();
    fakeApi.on("GET /murals/duplicates", { results: [duplicate] });
    await openDetailsStep();
    await publishWithTitle("Koi");

    await pressButton(answer);

    expect(listCreatedMurals()).toHaveLength(expectedCount);
    expect(app.getPathname()).toBe(`/m/${listCreatedMurals()[0]?.id ?? duplicate.id}`);
  });

  it("asks about a stored duplicate while offline", async () => {
    storeSeenPins([buildPinFeature(DEVICE_POSITION, { title: "Red koi" })]);
    await setConnection({ isOnline: false });
    await openDetailsStep();
    await publishWithTitle("Koi");

    expect(screen.getByText("Is this the same work?")).toBeOnTheScreen();
  });

  it("publishes when the duplicate check fails", async () => {
    fakeApi.on("GET /murals/duplicates", replyWithError(500));
    await openDetailsStep();
    await publishWithTitle("Koi");

    expect(listCreatedMurals()).toHaveLength(1);
  });
});
