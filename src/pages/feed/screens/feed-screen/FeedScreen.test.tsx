import { fakeApi, getDataFakes, setConnection, signIn } from "@dev/testing/data-layer";
import {
  buildMuralSummary,
  buildPage,
  buildRouteSummary,
  buildUserSummary,
} from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { renderApp } from "@dev/testing/render";
import { buildUserResult } from "@dev/testing/search";
import { act, fireEvent, screen } from "@testing-library/react-native";
import type { FeedItem, MuralSummary } from "@/lib/api/generated/types.gen";

const buildItem = (overrides: Partial<MuralSummary> = {}): FeedItem => {
  const mural = buildMuralSummary(overrides);
  return {
    id: mural.id,
    type: "mural",
    published_at: "2026-05-01T10:00:00Z",
    is_credit: false,
    mural,
    route: null,
  };
};

const openFeed = async (items: FeedItem[]) => {
  fakeApi.on("GET /feed", buildPage(items));
  fakeApi.on("GET /notifications/unread-count", { unread_count: 3 });
  await signIn();
  return renderApp("/feed");
};

const publishItem = (item: FeedItem) => {
  fakeApi.on("GET /feed", buildPage([item]));
  return act(async () =>
    getDataFakes().realtimeSocket.emit({ type: "feed", target_type: "mural", target_id: item.id }),
  );
};

describe("FeedScreen", () => {
  it("invites a guest to sign in, without requesting the feed", async () => {
    await renderApp("/feed");

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
    expect(fakeApi.getRequests("GET /feed")).toEqual([]);
  });

  it("prompts a user who follows nobody", async () => {
    await openFeed([]);

    expect(await screen.findByText("Follow artists to see their work")).toBeOnTheScreen();
  });

  it("leads from the prompt to the artists in Search", async () => {
    const app = await openFeed([]);

    fireEvent.press(await screen.findByRole("button", { name: "Search" }));

    expect(app.getPathname()).toBe("/search");
  });

  it("offers artists to follow in an empty feed", async () => {
    fakeApi.on("GET /users", buildPage([buildUserResult({ id: "lluna", display_name: "Lluna" })]));

    await openFeed([]);

    expect(await screen.findByRole("button", { name: "Follow Lluna" })).toBeOnTheScreen();
  });

  it("names the artist of a credited work", async () => {
    const artist = buildUserSummary({ display_name: "Lluna" });

    await openFeed([{ ...buildItem({ artist }), is_credit: true }]);

    expect(await screen.findByText("New work by Lluna")).toBeOnTheScreen();
  });

  it("names the owner of a route", async () => {
    await openFeed([{ ...buildItem(), type: "route", mural: null, route: buildRouteSummary() }]);

    expect(await screen.findByText("Kobalt made a route")).toBeOnTheScreen();
  });

  it("shows the unread count on the bell", async () => {
    await openFeed([]);

    expect(
      await screen.findByRole("button", { name: "Notifications, 3 unread" }),
    ).toBeOnTheScreen();
  });

  it("counts a like at once while offline", async () => {
    await openFeed([buildItem({ like_count: 62 })]);
    const button = await screen.findByRole("button", { name: "Like La veïna, 62 likes" });
    await setConnection({ isOnline: false });

    fireEvent.press(button);

    expect(await screen.findByRole("button", { name: "Like La veïna, 63 likes" })).toBeSelected();
  });

  it("keeps its rows until the reader presses the New posts button", async () => {
    await openFeed([buildItem()]);
    await screen.findByText("La veïna");
    await publishItem(buildItem({ title: "Four roses" }));
    expect(screen.queryByText("Four roses")).toBeNull();

    fireEvent.press(screen.getByRole("button", { name: "New posts" }));

    expect(await screen.findByText("Four roses")).toBeOnTheScreen();
  });

  it("loads a new post directly into an empty feed", async () => {
    await openFeed([]);
    await screen.findByText("Follow artists to see their work");

    await publishItem(buildItem({ title: "Four roses" }));

    expect(await screen.findByText("Four roses")).toBeOnTheScreen();
  });

  it("names a failed load", async () => {
    fakeApi.on("GET /feed", replyWithError(400));
    await signIn();

    await renderApp("/feed");

    expect(await screen.findByText("Your feed didn’t load")).toBeOnTheScreen();
  });
});
