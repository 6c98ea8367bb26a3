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

  it("reorders by a screen reader's action and uploads only the added photo", async () => {
    await addPhotos();
    fireEvent(screen.getByLabelText("Photo 1 of 3"), "accessibilityAction", {
      nativeEvent: { actionName: "moveLater" },
    });
    await pressButton("Save changes");

    const uploadedIds = fakeApi.getRequests("POST /murals/:id/photos").map(({ body }) => body.id);
    expect(getChanges()).toEqual({ photo_ids: [photos[1]?.id, photos[0]?.id, ...uploadedIds] });
  });

  it("asks before leaving with changes", async () => {
    await typeText("Title", "Changed");
    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByDisplayValue("Changed")).toBeOnTheScreen();
  });
});
