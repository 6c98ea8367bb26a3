import { setAppState } from "@dev/testing/app-state";
import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, restartDataLayer, setConnection } from "@dev/testing/data-layer";
import { API_URL, buildPhoto } from "@dev/testing/factories";
import { timeOut } from "@dev/testing/fake-api";
import { render, screen } from "@testing-library/react-native";
import { loadPhoto } from "@/lib/cache/photo-cache";
import { Photo } from "@/shared/ui/photo/Photo";

const listDownloads = () => fakeApi.getRequests("GET /.*\\.jpg").map(({ path }) => API_URL + path);

const getShownUri = () => screen.getByTestId("photo").props.source[0]?.uri;

describe("Photo", () => {
  const photo = buildPhoto();

  const showPhoto = async (size: "thumbnail" | "large" | "full") => {
    render(<Photo testID="photo" photo={photo} size={size} />);
    await flushTasks();
  };

  it.each([
    { size: "thumbnail", isCellular: false, isFullSize: false },
    { size: "large", isCellular: false, isFullSize: true },
    { size: "large", isCellular: true, isFullSize: false },
    { size: "full", isCellular: true, isFullSize: true },
  ] as const)(
    "of size $size with isCellular $isCellular loads the full-size file: $isFullSize",
    async ({ size, isCellular, isFullSize }) => {
      await setConnection({ isCellular });

      await showPhoto(size);

      expect(listDownloads()).toEqual([photo.thumbnail_url, ...(isFullSize ? [photo.url] : [])]);
    },
  );

  it("shows the stored thumbnail in place of a full-size photo when offline", async () => {
    const thumbnailUri = await loadPhoto(photo.thumbnail_url, "thumbnail");
    await setConnection({ isOnline: false });
    await restartDataLayer();

    await showPhoto("full");

    expect(getShownUri()).toBe(thumbnailUri);
  });

  it("loads when the connection returns", async () => {
    await setConnection({ isOnline: false });
    await showPhoto("thumbnail");

    await setConnection({ isOnline: true });
    await flushTasks();

    expect(getShownUri()).toMatch(/^file:\/\/\/cache\//);
  });

  it("loads after a timeout when the app returns to the foreground", async () => {
    fakeApi.on("GET /photos/.*", timeOut());
    await showPhoto("thumbnail");
    fakeApi.on("GET /photos/.*", new ArrayBuffer(1));

    await setAppState("active");

    expect(getShownUri()).toMatch(/^file:\/\/\/cache\//);
  });
});
