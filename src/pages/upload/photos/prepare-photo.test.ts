import { buildAsset, setPickedAssets } from "@dev/testing/photo-picker";
import { preparePhoto } from "@/pages/upload/photos/prepare-photo";
import { getServices } from "@/services/provider";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
}));

beforeEach(() => setPickedAssets([]));

describe("photo preparation", () => {
  it.each([
    ["4000x3000", { width: 2048, height: 1536 }],
    ["12000x2000", { width: 2048, height: 341 }],
    ["600x800", { width: 600, height: 800 }],
  ])("resizes %s to %j", async (size, expectedSize) => {
    const photo = await preparePhoto(buildAsset({ uri: `file:///${size}.heic` }));

    expect(photo).toMatchObject(expectedSize);
  });

  it("makes a 400 px thumbnail", async () => {
    const photo = await preparePhoto(buildAsset({ uri: "file:///4000x3000.heic" }));

    expect(photo.thumbnail_url).toContain("/400x300-");
  });

  it.each([
    ["image/heic", "opaque", "jpeg"],
    ["image/png", "opaque", "jpeg"],
    ["image/webp", "opaque", "jpeg"],
    ["image/png", "transparent", "webp"],
  ])("saves an %s that is %s as %s at quality 0.85", async (mimeType, alpha, expectedFormat) => {
    const photo = await preparePhoto(buildAsset({ uri: `file:///600x800-${alpha}`, mimeType }));

    expect(photo.url).toContain(`-0.85.${expectedFormat}`);
  });

  it("deletes the picker's copy of the original", async () => {
    const { cacheFiles } = getServices();
    await cacheFiles.copy("file:///gallery/original.heic", "ImagePicker/4000x3000.heic");

    await preparePhoto(buildAsset({ uri: "file:///cache/ImagePicker/4000x3000.heic" }));

    expect(await cacheFiles.getUri("ImagePicker/4000x3000.heic")).toBeNull();
  });

  it.each([
    [0, "N", 0, "E", null],
    [Number.NaN, "N", Number.NaN, "E", null],
    ["0/0,0/0,0/0", "", "0/0,0/0,0/0", "", null],
    [91, "N", 2, "E", null],
    [39.99, "N", 0, "E", { lat: 39.99, lng: 0 }],
    [34.6037, "S", 3.7038, "W", { lat: -34.6037, lng: -3.7038 }],
    [-34.6037, "S", -3.7038, "W", { lat: -34.6037, lng: -3.7038 }],
    [-34.6037, undefined, -3.7038, undefined, { lat: -34.6037, lng: -3.7038 }],
  ])(
    "reads GPS %s %s, %s %s as %j",
    async (GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef, expectedPosition) => {
      const exif = { GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef };

      expect((await preparePhoto(buildAsset({ exif }))).position).toEqual(expectedPosition);
    },
  );
});
