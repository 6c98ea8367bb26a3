import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, signIn } from "@dev/testing/data-layer";
import { buildMural, buildPhoto, buildUserSummary } from "@dev/testing/factories";
import { pressButton, typeText } from "@dev/testing/interactions";
import { addPhotos, setPickedAssets } from "@dev/testing/photo-picker";
import { renderApp } from "@dev/testing/render";
import { fireEvent, screen } from "@testing-library/react-native";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

describe("editing", () => {
  const photos = [buildPhoto(), buildPhoto()];
  const mural = buildMural({ can_edit: true, photos, artist: buildUserSummary() });
  const getChanges = () => fakeApi.getRequests("PATCH /murals/:id")[0]?.body;

  beforeEach(async () => {
    fakeApi.on("GET /geocode/reverse", { address: "Carrer de Pallars, 122", city: "Barcelona" });
    setPickedAssets([]);
    await signIn();
    fakeApi.on("GET /murals/:id", mural);
    fakeApi.on("PATCH /murals/:id", mural);
    fakeApi.on("POST /murals/:id/photos", {});
    await renderApp(`/m/${mural.id}/edit`);
    await flushTasks();
  });

  it("sends only the changed fields", async () => {
    await pressButton("Only me");
    await pressButton("Save changes");

    expect(getChanges()).toEqual({ visibility: "private" });
  });

  it("reorders the photos by a screen reader's action", async () => {
    fireEvent(screen.getByLabelText("Photo 1 of 2"), "accessibilityAction", {
      nativeEvent: { actionName: "moveLater" },
    });
    await pressButton("Save changes");

    expect(getChanges()).toEqual({ photo_ids: [photos[1]?.id, photos[0]?.id] });
  });

  it("uploads only the added photo", async () => {
    await addPhotos();
    await pressButton("Save changes");

    const uploadedIds = fakeApi.getRequests("POST /murals/:id/photos").map(({ body }) => body.id);
    expect(getChanges()).toEqual({ photo_ids: [photos[0]?.id, photos[1]?.id, ...uploadedIds] });
  });

  it("refuses to save without a photo", async () => {
    await pressButton("Remove photo");
    await pressButton("Remove photo");

    await pressButton("Save changes");

    expect(screen.getAllByText("Add at least one photo.")).not.toEqual([]);
    expect(getChanges()).toBeUndefined();
  });

  it("asks before leaving with changes", async () => {
    await typeText("Title", "Changed");
    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByDisplayValue("Changed")).toBeOnTheScreen();
  });
});
