import { listAccountPatches, openSignedIn } from "@dev/testing/account-screen";
import { advanceTime, flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection } from "@dev/testing/data-layer";
import { buildMe, buildPhoto, USER_ID } from "@dev/testing/factories";
import { pressControl, typeText } from "@dev/testing/interactions";
import { openPath, renderApp } from "@dev/testing/render";
import { act, screen } from "@testing-library/react-native";
import { getUserId } from "@/lib/auth/session-store";
import { getIsPhotoCached, loadPhoto } from "@/lib/cache/photo-cache";
import { likeAction } from "@/lib/outbox/actions/like-action";
import { enqueueWrite } from "@/lib/outbox/outbox";
import { getServices } from "@/services/provider";
import { colorsByScheme } from "@/theme/colors";

it("shows a guest the device's settings only", async () => {
  await renderApp("/settings");

  expect(screen.getByText("Language")).toBeOnTheScreen();
  expect(screen.queryByText("Privacy")).toBeNull();
});

it.each([true, false])("links to the reports queue if is_moderator is %s", async (isShown) => {
  await openSignedIn("/settings", { is_moderator: isShown });

  expect(screen.queryByText("Reports queue") !== null).toBe(isShown);
});

it("changes the language on the device and in the account", async () => {
  await openSignedIn("/settings");

  await pressControl(/Language/);
  await pressControl("Español");

  expect(screen.getByText("Ajustes")).toBeOnTheScreen();
  expect(listAccountPatches()).toEqual([{ locale: "es" }]);
});

it("keeps both of two switch changes while the first is in flight", async () => {
  await openSignedIn("/settings");
  fakeApi.on("PATCH /me", async ({ body }) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return buildMe({ id: USER_ID, ...body });
  });

  await pressControl("Likes", "switch");
  await pressControl("Comments", "switch");
  expect(screen.getByRole("switch", { name: "Comments" })).not.toBeChecked();
  await advanceTime(2000);

  expect(listAccountPatches().at(-1)).toEqual({ disabled_notification_types: ["like", "comment"] });
});

it("keeps a privacy switch that was changed offline", async () => {
  await openSignedIn("/settings");
  await setConnection({ isOnline: false });

  await pressControl("Show my location on posts", "switch");

  expect(screen.getByRole("switch", { name: "Show my location on posts" })).not.toBeChecked();
});

it("stores a searched home city with its position", async () => {
  const city = { name: "Girona", context: "Spain", lat: 41.98, lng: 2.82 };
  fakeApi.on("GET /geocode/search", { results: [city] });
  await openSignedIn("/settings");

  await pressControl(/Home city/);
  await typeText("Search for a city", "giro");
  await advanceTime(300);
  await flushTasks();
  await pressControl(/Girona/);

  expect(listAccountPatches()).toEqual([{ home_city: "Girona", home_lat: 41.98, home_lng: 2.82 }]);
});

it("downloads the data archive with the access token", async () => {
  await openSignedIn("/settings");

  await pressControl(/Download my data/);

  expect(getServices().shareSheet.shareRemoteFile).toHaveBeenCalledWith(
    expect.objectContaining({
      url: expect.stringMatching(/\/me\/export$/),
      headers: { Authorization: expect.stringMatching(/^Bearer .+\./) },
    }),
  );
});

it("warns that an unsent privacy change is not in effect", async () => {
  await openSignedIn("/settings");
  await setConnection({ isOnline: false });

  await pressControl("Public profile", "switch");

  expect(screen.getByText("Not in effect until it’s sent")).toBeOnTheScreen();
});

it("removes that warning once the change is sent", async () => {
  await openSignedIn("/settings");
  await setConnection({ isOnline: false });
  await pressControl("Public profile", "switch");

  await setConnection({ isOnline: true });
  await flushTasks();

  expect(screen.queryByText("Not in effect until it’s sent")).toBeNull();
});

it("applies the chosen theme", async () => {
  await renderApp("/settings");

  await pressControl(/Theme/);
  await pressControl("Light");

  expect(screen.getByText("Settings")).toHaveStyle({ color: colorsByScheme.light.textPrimary });
});

it("clears the cache after a confirmation", async () => {
  const { thumbnail_url: url } = buildPhoto();
  await loadPhoto(url, "thumbnail");
  await openPath("/settings");

  await pressControl("Clear");
  await pressControl("Clear cache");

  expect(getIsPhotoCached(url)).toBe(false);
});

describe("signing out with an unsent write", () => {
  const pressSignOut = async () => {
    const app = await openSignedIn("/settings");
    await setConnection({ isOnline: false });
    await act(() => enqueueWrite(likeAction, { muralId: "1", title: "Tiger", isLiked: true }));
    await pressControl(/Sign out/);
    return app;
  };

  it("warns that the write will be lost", async () => {
    await pressSignOut();

    expect(screen.getByText(/1 change hasn’t been sent/)).toBeOnTheScreen();
  });

  it("returns to Sign-in once confirmed", async () => {
    const app = await pressSignOut();

    await pressControl("Discard and sign out");

    expect([app.getPathname(), getUserId()]).toEqual(["/sign-in", null]);
  });
});
