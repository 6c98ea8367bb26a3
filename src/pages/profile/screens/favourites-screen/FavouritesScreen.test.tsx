import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import {
  buildMural,
  buildMuralSummary,
  buildPage,
  buildPhoto,
  buildRoute,
  buildRouteSummary,
} from "@dev/testing/factories";
import { pressControl } from "@dev/testing/interactions";
import { expectText } from "@dev/testing/mural-screen";
import { openPath, renderApp } from "@dev/testing/render";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { getIsPhotoCached } from "@/lib/cache/photo-cache";
import { startFavouritesSync } from "@/shared/offline/favourites-sync";

describe("online", () => {
  beforeEach(() => {
    fakeApi.on("GET /me/saved-murals", buildPage([]));
    return signIn();
  });

  it("opens on Routes when only routes are saved", async () => {
    fakeApi.on("GET /me/saved-murals", buildPage([]));
    fakeApi.on("GET /me/saved-routes", buildPage([buildRouteSummary()]));

    await renderApp("/favourites");

    await expectText("Poblenou walls");
  });

  it("lists the routes that the user follows", async () => {
    fakeApi.on("GET /me/saved-routes", buildPage([]));
    fakeApi.on("GET /me/followed-routes", buildPage([buildRouteSummary()]));
    await openPath("/favourites");
    await pressControl("Routes", "tab");

    await pressControl("Following");

    await expectText("Poblenou walls");
  });

  it("lists a mural whose save is unsent", async () => {
    await openPath("/favourites");
    fakeApi.on("GET /murals/:id", buildMural({ id: "koi", title: "Koi" }));
    await act(async () => router.push("/m/koi"));
    await expectText("Koi");
    await setConnection({ isOnline: false });

    await pressControl("Save");
    await pressControl("Back");

    expect(await screen.findByRole("button", { name: /Koi/ })).toBeOnTheScreen();
  });
});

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
