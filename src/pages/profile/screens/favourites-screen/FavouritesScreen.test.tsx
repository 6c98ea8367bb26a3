import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildMuralSummary, buildPage, buildPhoto, buildRoute } from "@dev/testing/factories";
import { renderApp } from "@dev/testing/render";
import { fireEvent, screen } from "@testing-library/react-native";
import { getIsPhotoCached } from "@/lib/cache/photo-cache";
import { startFavouritesSync } from "@/shared/offline/favourites-sync";

describe("offline and never opened before", () => {
  const coverPhoto = buildPhoto();

  beforeEach(async () => {
    const route = buildRoute({ title: "Two walls" });
    const mural = buildMuralSummary({ title: "Koi", cover_photo: coverPhoto });
    fakeApi.on("GET /me/saved-murals", buildPage([mural]));
    fakeApi.on("GET /me/saved-routes", buildPage([route]));
    fakeApi.on("GET /routes/:id", route);
    await signIn();
    const stopSync = startFavouritesSync();
    await flushTasks();
    stopSync();
    await setConnection({ isOnline: false });
    await renderApp("/favourites");
  });

  it("lists a saved mural with its thumbnail", async () => {
    expect(await screen.findByRole("button", { name: /Koi/ })).toBeOnTheScreen();
    expect(getIsPhotoCached(coverPhoto.thumbnail_url)).toBe(true);
  });

  it("lists a saved route", async () => {
    fireEvent.press(screen.getByRole("tab", { name: "Routes" }));

    expect(await screen.findByText("Two walls")).toBeOnTheScreen();
  });
});
