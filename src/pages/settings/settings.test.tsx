import { advanceTime, flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildMe, USER_ID } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { pressControl } from "@dev/testing/interactions";
import { buildAsset, setPickedAssets } from "@dev/testing/photo-picker";
import { renderApp } from "@dev/testing/render";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { requestCameraPermissionsAsync } from "expo-image-picker";
import type { Me } from "@/lib/api/generated/types.gen";
import { getUserId } from "@/lib/auth/session-store";
import { likeAction } from "@/lib/outbox/actions/like-action";
import { enqueueWrite } from "@/lib/outbox/outbox";
import { getServices } from "@/services/provider";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator");

const typeText = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const listPatches = () => fakeApi.getRequests("PATCH /me").map(({ body }) => body);

const openSignedIn = async (url: string, fields: Partial<Me> = {}) => {
  let me = buildMe({ id: USER_ID, ...fields });
  fakeApi.on("GET /me", () => me);
  fakeApi.on("PATCH /me", ({ body }) => {
    me = { ...me, ...body };
    return me;
  });
  await signIn();
  const app = await renderApp(url);
  await flushTasks();
  return app;
};

describe("Settings", () => {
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
    expect(listPatches()).toEqual([{ locale: "es" }]);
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

    expect(listPatches().at(-1)).toEqual({ disabled_notification_types: ["like", "comment"] });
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

    expect(listPatches()).toEqual([{ home_city: "Girona", home_lat: 41.98, home_lng: 2.82 }]);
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

  it("warns about unsent changes before signing out", async () => {
    const app = await openSignedIn("/settings");
    await setConnection({ isOnline: false });
    await act(() => enqueueWrite(likeAction, { muralId: "1", title: "Tiger", isLiked: true }));

    await pressControl(/Sign out/);
    expect(screen.getByText(/1 change hasn’t been sent/)).toBeOnTheScreen();
    await pressControl("Discard and sign out");

    expect([app.getPathname(), getUserId()]).toEqual(["/sign-in", null]);
  });
});

describe("Delete account", () => {
  const deleteAccount = async () => {
    await pressControl("Delete my account");
    await pressControl("Delete for good");
  };

  it("deletes the murals by default, and signs out", async () => {
    fakeApi.on("DELETE /me", {});
    await openSignedIn("/settings/delete-account");

    await deleteAccount();

    expect(fakeApi.getRequests("DELETE /me")[0]?.query).toEqual({ murals: "delete" });
    expect(getUserId()).toBeNull();
  });

  it("stays signed in when the request fails", async () => {
    fakeApi.on("DELETE /me", replyWithError(500, "server_error"));
    await openSignedIn("/settings/delete-account");

    await deleteAccount();

    expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(getUserId()).toBe(USER_ID);
  });
});

describe("Profile Edit", () => {
  it("saves the changes and closes", async () => {
    const app = await openSignedIn("/profile-edit");

    await typeText("Bio", "Stencils");
    await pressControl("I’m an artist", "switch");
    await pressControl("Save");

    expect(listPatches()).toMatchObject([{ bio: "Stencils", is_artist: true }]);
    expect(app.getPathname()).toBe("/");
  });

  it("shows a taken handle at its field and keeps the text", async () => {
    await openSignedIn("/profile-edit");
    const fields = { handle: [{ code: "handle_taken" }] };
    fakeApi.on("PATCH /me", replyWithError(400, "handle_taken", fields));

    await typeText("Handle", "lluna");
    await pressControl("Save");

    expect(screen.getByText("That handle is taken. Try another.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("lluna")).toBeOnTheScreen();
  });

  it("refuses a handle with an accent without a request", async () => {
    await openSignedIn("/profile-edit");

    await typeText("Handle", "núria");
    await pressControl("Save");

    expect(screen.getByText(/letters without accents/)).toBeOnTheScreen();
    expect(listPatches()).toEqual([]);
  });

  it("asks before discarding typed text", async () => {
    const app = await openSignedIn("/profile-edit");
    await typeText("Bio", "Stencils");

    await pressControl("Back");
    expect(app.getPathname()).toBe("/profile-edit");
    await pressControl("Discard");

    expect(app.getPathname()).toBe("/");
  });

  it("uploads a chosen avatar on Save", async () => {
    setPickedAssets([buildAsset()]);
    fakeApi.on("PUT /me/avatar", buildMe({ id: USER_ID }));
    await openSignedIn("/profile-edit");

    await pressControl("Add a photo");
    await pressControl("Choose from gallery");
    await pressControl("Save");

    expect(fakeApi.getRequests("PUT /me/avatar")).toHaveLength(1);
  });

  it("offers the phone's settings when the camera is denied", async () => {
    (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });
    await openSignedIn("/profile-edit");

    await pressControl("Add a photo");
    await pressControl("Take a photo");
    await pressControl("Open settings");

    expect(getServices().systemSettings.openAppSettings).toHaveBeenCalled();
  });
});
