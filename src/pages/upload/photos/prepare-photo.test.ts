import { buildAsset, setPickedAssets } from "@dev/testing/photo-picker";
import { preparePhoto } from "@/pages/upload/photos/prepare-photo";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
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

  it.each([
    ["image/heic", "600x800", "jpg"],
    ["image/png", "600x800", "png"],
    ["image/png", "2048x2048", "jpg"],
  ])("saves an %s of %s as %s", async (mimeType, size, expectedExtension) => {
    const photo = await preparePhoto(buildAsset({ uri: `file:///${size}`, mimeType }));

    expect(photo.url).toBe(`file:///cache/${size}.${expectedExtension}`);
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
