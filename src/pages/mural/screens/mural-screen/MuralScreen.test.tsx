import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import {
  API_URL,
  buildLocalPhotos,
  buildMuralSummary,
  buildPhoto,
  buildUserSummary,
} from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { buildComment, expectText, openMural, pressButton } from "@dev/testing/mural-screen";
import { renderApp } from "@dev/testing/render";
import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Dimensions } from "react-native";
import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";
import { enqueueMural } from "@/lib/outbox/pending-murals";

jest.mock("expo-clipboard");

const artist = buildUserSummary({ is_artist: true });

describe("the first view", () => {
  it("shows the whole mural after one request", async () => {
    await openMural({
      artist,
      description: "Painted over nine days.",
      created_date: "2025-05-20",
      photos: [buildPhoto(), buildPhoto()],
      comment_count: 1,
      latest_comments: [buildComment()],
      nearby: [buildMuralSummary({ title: "Koi" })],
      more_by_artist: [buildMuralSummary({ title: "Gorilla" })],
    });

    for (const text of [
      "Carrer de Pallars, 122",
      "Artist · painted May 2025",
      "Painted over nine days.",
      "Go after five.",
      "Koi",
      "Gorilla",
    ]) {
      await expectText(text);
    }
    expect(fakeApi.getRequests("GET /(murals|users)/.*")).toHaveLength(1);
  });

  it.each([
    { name: "#festival", query: "tag=festival" },
    { name: "Realism", query: "style=realism" },
    { name: /Pez/, query: "artist_name=Pez" },
  ])("opens /works?$query", async ({ name, query }) => {
    const tags = [{ name: "festival", kind: "theme" as const, is_neighbourhood: false }];
    const { view } = await openMural({ tags, artist_name: "Pez" });

    await pressButton(name);

    expect(view.getPathnameWithParams()).toBe(`/works?${query}`);
  });

  it("copies the share link", async () => {
    const { mural } = await openMural();

    await pressButton("Share");
    await pressButton("Copy link");

    expect(setStringAsync).toHaveBeenCalledWith(`${API_URL}/m/${mural.id}`);
  });

  it("marks a hidden mural as under review and offers no link to it", async () => {
    await openMural({ status: "hidden" });

    await expectText("Under review");
    expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
  });

  it("asks a guest to sign in before a like", async () => {
    await openMural();

    await pressButton("Like, 0 likes");

    await expectText(/^Sign in to like/);
  });
});

describe("without a detail response", () => {
  it("says that a missing mural is not available", async () => {
    fakeApi.on("GET /murals/:id", replyWithError(404, "not_found"));

    await renderApp("/m/missing");

    await expectText("Not available");
  });

  it("asks for a connection when offline and uncached", async () => {
    await setConnection({ isOnline: false });

    await renderApp("/m/uncached");

    await expectText("No connection");
  });

  it("shows what a cached list knows when offline", async () => {
    await openMural({ nearby: [buildMuralSummary({ title: "Koi" })] });
    await setConnection({ isOnline: false });

    await pressButton(/^Koi/);

    await expectText("The details didn’t load");
    expect(screen.getByRole("heading", { name: "Koi" })).toBeOnTheScreen();
  });

  it("shows a mural that waits in the outbox", async () => {
    await signIn();
    await setConnection({ isOnline: false });
    await enqueueMural({ id: "new", title: "Koi", lat: 0, lng: 0 }, buildLocalPhotos(2));

    await renderApp("/m/new");

    await expectText("Not published yet");
    await expectText("Sends when you’re online");
  });
});

describe("a signed-in user", () => {
  beforeEach(() => signIn());

  it("likes with one request", async () => {
    fakeApi.on("PUT /likes", { is_liked: true, like_count: 8 });
    await openMural({ like_count: 4 });

    await pressButton("Like, 4 likes");

    expect(await screen.findByRole("button", { name: "Like, 8 likes" })).toBeSelected();
    expect(fakeApi.getRequests("(PUT /likes|GET /murals/.*)")).toHaveLength(2);
  });

  it("saves the mural", async () => {
    fakeApi.on("PUT /saves", { is_saved: true });
    await openMural();

    await pressButton("Save");

    expect(screen.getByRole("button", { name: "Saved" })).toBeSelected();
    expect(fakeApi.getRequests("PUT /saves")).toHaveLength(1);
  });

  it("adds the mural to a route", async () => {
    const { mural, view } = await openMural();

    await pressButton("Add to route");

    expect(view.getPathnameWithParams()).toBe(`/add-to-route?mural_id=${mural.id}`);
  });

  it.each([
    { role: "owner", expectedActions: ["Edit", "Delete"] },
    { role: "visitor", expectedActions: ["Report"] },
  ])("is offered $expectedActions as the $role", async ({ role, expectedActions }) => {
    const isOwner = role === "owner";
    await openMural({ can_edit: isOwner, can_delete: isOwner, can_report: !isOwner });

    await pressButton("More options");

    const actions = screen.getAllByText(/^(Edit|Report|Delete)$/);
    expect(actions.map(({ props }) => props.children)).toEqual(expectedActions);
  });

  it("has no footer above the keyboard while typing a comment", async () => {
    const keyboardState = jest.mocked(useKeyboardState);
    const readClosedState = keyboardState.getMockImplementation();
    keyboardState.mockImplementation((select) =>
      select?.({ ...KeyboardController.state(), isVisible: true, height: 300 }),
    );

    await openMural();
    keyboardState.mockImplementation(readClosedState);

    expect(screen.queryByRole("button", { name: "Directions" })).toBeNull();
  });

  it("learns that one report of a gone mural is not enough", async () => {
    fakeApi.on("PUT /murals/:id/sighting", { is_gone: false, sighting_state: "gone" });
    await openMural();

    await pressButton("It’s gone");
    await pressButton("Yes, it’s gone");

    await expectText(/once someone else confirms/);
  });

  it("restores a gone mural with a sighting", async () => {
    const confirmed_at = new Date().toISOString();
    fakeApi.on("PUT /murals/:id/sighting", { is_gone: false, gone_at: null, confirmed_at });
    await openMural({ is_gone: true, gone_at: "2026-05-02T10:00:00Z" });
    await expectText("From the archive");

    await pressButton("I’ve seen it");

    await expectText("Still there");
    expect(screen.queryByText("From the archive")).toBeNull();
  });

  it("withdraws an earlier sighting", async () => {
    await openMural({ sighting_state: "seen", is_seen: true });

    await pressButton("I’ve seen it");
    await pressButton("Withdraw my answer");

    expect(fakeApi.getRequests("DELETE /murals/:id/sighting")).toHaveLength(1);
  });

  it("deletes their own mural after confirming, and leaves it", async () => {
    fakeApi.on("DELETE /murals/:id", {});
    const { view } = await openMural({ can_delete: true });

    await pressButton("More options");
    await pressButton("Delete");
    await expectText("Delete this mural?");
    await pressButton("Delete");

    expect(fakeApi.getRequests("DELETE /murals/:id")).toHaveLength(1);
    expect(view.getPathname()).toBe("/");
  });

  it("sees their credit removed at once while offline", async () => {
    await openMural({ artist, can_remove_credit: true });
    await setConnection({ isOnline: false });

    await pressButton("More options");
    await pressButton("Remove credit");
    await pressButton("Remove credit");

    await expectText("Unknown artist");
  });
});

describe("the photo viewer", () => {
  it("shows a 6:1 panorama whole", async () => {
    await openMural({ photos: [buildPhoto({ width: 2040, height: 340 })] }, "/photos");

    const { width } = Dimensions.get("window");
    expect(screen.getAllByLabelText("La veïna").at(-1)).toHaveStyle({ width, height: width / 6 });
  });

  it("loads only the open photo at full size on cellular", async () => {
    const photos = [buildPhoto(), buildPhoto(), buildPhoto()];
    await setConnection({ isCellular: true });

    await openMural({ photos }, "/photos?index=1");
    await flushTasks();

    const downloads = fakeApi.getRequests("GET /photos/[^/]+").map(({ path }) => API_URL + path);
    expect(downloads).toEqual([photos[1]?.url]);
  });
});
