import { listAccountPatches, openSignedIn } from "@dev/testing/account-screen";
import { fakeApi, setConnection } from "@dev/testing/data-layer";
import { buildMe, USER_ID } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { pressControl, typeText } from "@dev/testing/interactions";
import { buildAsset, setPickedAssets } from "@dev/testing/photo-picker";
import { screen } from "@testing-library/react-native";
import { requestCameraPermissionsAsync } from "expo-image-picker";
import { getServices } from "@/services/provider";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator");

it("saves the changes and closes", async () => {
  const app = await openSignedIn("/profile-edit");

  await typeText("Bio", "Stencils");
  await pressControl("I’m an artist", "switch");
  await pressControl("Save");

  expect(listAccountPatches()).toMatchObject([{ bio: "Stencils", is_artist: true }]);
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
  expect(listAccountPatches()).toEqual([]);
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

it("closes without a request when nothing has changed", async () => {
  const app = await openSignedIn("/profile-edit");

  await pressControl("Save");

  expect([app.getPathname(), listAccountPatches()]).toEqual(["/", []]);
});

it("keeps the text and names the cause when saving offline", async () => {
  await openSignedIn("/profile-edit");
  await setConnection({ isOnline: false });
  await typeText("Bio", "Stencils");

  await pressControl("Save");

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Stencils")).toBeOnTheScreen();
});
