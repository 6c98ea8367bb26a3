import { advanceTime, flushTasks } from "@dev/testing/async-utils";
import { fakeApi, getDataFakes, setConnection, signIn } from "@dev/testing/data-layer";
import { buildMuralSummary, buildPage, buildUserSummary, USER_ID } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { createFakeServer } from "@dev/testing/fake-server";
import { pressButton, typeText } from "@dev/testing/interactions";
import { setDevicePosition } from "@dev/testing/location";
import { buildPinFeature, loadMaps } from "@dev/testing/map";
import { addPhotos, buildAsset, setPickedAssets } from "@dev/testing/photo-picker";
import { renderApp } from "@dev/testing/render";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { getUserStorageKey } from "@/lib/auth/user-data";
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

const createDeferred = <Value,>() => {
  let resolve: (value: Value) => void = () => {};
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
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

  it("offers the camera when the gallery is denied", async () => {
    const denial = { granted: false } as ImagePicker.MediaLibraryPermissionResponse;
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockRejectedValue(new Error("Denied"));
    jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue(denial);

    await pressButton("Gallery");

    expect(screen.getByText("Photo access is off")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Use the camera" })).toBeOnTheScreen();
  });

  it("accepts a pick that started while earlier photos were being stored", async () => {
    const copies = createDeferred<number>();
    const pick = createDeferred<ImagePicker.ImagePickerResult>();
    jest.spyOn(getServices().documentFiles, "copy").mockReturnValue(copies.promise);
    await addPhotos(Array(3).fill(buildAsset()));
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockReturnValue(pick.promise);
    await pressButton("Gallery");
    copies.resolve(1);
    await flushTasks();

    pick.resolve({ canceled: false, assets: Array(2).fill(buildAsset()) });
    await flushTasks();

    expect(screen.getByLabelText("Photo 5 of 5")).toBeOnTheScreen();
  });
});

describe("the draft", () => {
  beforeEach(() => renderApp("/upload"));

  it("is restored after a restart", async () => {
    await openDetailsStep();
    await typeText("Title", "Koi");
    screen.unmount();

    await renderApp("/upload/details");

    expect(await screen.findByDisplayValue("Koi")).toBeOnTheScreen();
  });

  it("opens when it was stored without the newer fields", async () => {
    await addPhotos();
    screen.unmount();
    const key = getUserStorageKey(USER_ID, "mural-draft");
    const { id, photos } = JSON.parse((await AsyncStorage.getItem(key)) ?? "{}");
    await AsyncStorage.setItem(key, JSON.stringify({ id, photos }));

    await renderApp("/upload/location");

    expect(await screen.findByText("Carrer de Pallars, 122")).toBeOnTheScreen();
  });

  it("loses its files when it is discarded", async () => {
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

  it("sends the trimmed text, the categories and the device's position", async () => {
    await openDetailsStep();
    await typeText("Description", " Five carp\n");
    await pressButton("Stencil");
    await pressButton("Portrait");

    await publishWithTitle(" Koi ");

    expect(listCreatedMurals()).toMatchObject([
      {
        ...DEVICE_POSITION,
        title: "Koi",
        description: "Five carp",
        style: "stencil",
        theme: "portrait",
      },
    ]);
  });

  it("sends normalised tags, with the one still in the field", async () => {
    await openDetailsStep();
    await typeText("Tags", " #Street  Art,");
    await typeText("Tags", "unconfirmed");

    await publishWithTitle("Koi");

    expect(listCreatedMurals()).toMatchObject([
      { tags: [{ name: "street art" }, { name: "unconfirmed" }] },
    ]);
  });

  describe("with a suggested artist", () => {
    const artist = buildUserSummary({ display_name: "Lluna", handle: "lluna", is_artist: true });

    const typeArtist = async (text: string) => {
      fakeApi.on("GET /users", buildPage([artist]));
      await openDetailsStep();
      await typeText("Artist", text);
      await advanceTime(300);
    };

    it("links the chosen account", async () => {
      await typeArtist("llu");
      await pressButton(/^Lluna/);

      await publishWithTitle("Koi");

      expect(listCreatedMurals()).toMatchObject([{ artist_id: artist.id, artist_name: "" }]);
    });

    it.each([
      ["@Lluna ", { artist_id: artist.id, artist_name: "" }],
      ["Lluna", { artist_id: null, artist_name: "Lluna" }],
    ])("credits the typed text “%s” as %j", async (text, expectedCredit) => {
      await typeArtist(text);
      fireEvent(screen.getByLabelText("Artist"), "blur");

      await publishWithTitle("Koi");

      expect(listCreatedMurals()).toMatchObject([expectedCredit]);
    });
  });

  it("shows the progress of the photos on the mural's screen", async () => {
    fakeApi.on("POST /murals/:id/photos", () => new Promise(() => {}));
    await openDetailsStep();

    await publishWithTitle("Koi");

    expect(screen.getByRole("progressbar", { name: "Upload progress" })).toBeOnTheScreen();
  });

  it("offers the previous mural's position in a series", async () => {
    await openDetailsStep([buildAsset({ exif: { GPSLatitude: 40, GPSLongitude: 3 } })]);
    await publishWithTitle("Koi", "Publish and add another");
    await addPhotos();
    await pressButton("Next");

    await pressButton("Previous mural");
    await pressButton("Next");
    await publishWithTitle("Fox");

    expect(listCreatedMurals()[1]).toMatchObject({ title: "Fox", lat: 40, lng: 3 });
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

  it("needs a manual pin when location is denied", async () => {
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
