import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import {
  buildLocalPhotos,
  buildMe,
  buildMuralSummary,
  buildPage,
  buildRouteSummary,
  USER_ID,
} from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { getSourceData, loadMaps } from "@dev/testing/map";
import { renderApp } from "@dev/testing/render";
import { buildProfile, buildRelatedUser } from "@dev/testing/social-factories";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import type { MuralSummary, Profile } from "@/lib/api/generated/types.gen";
import { saveAction } from "@/lib/outbox/actions/save-action";
import { enqueueWrite } from "@/lib/outbox/outbox";
import { enqueueMural } from "@/lib/outbox/pending-murals";

const openProfile = (profile: Profile, murals: MuralSummary[] = []) => {
  fakeApi.on("GET /users/:handle", profile);
  fakeApi.on("GET /users/:handle/murals", buildPage(murals));
  return renderApp(profile.is_own ? "/profile" : "/u/kobalt");
};

const pressButton = async (name: string | RegExp) => {
  const button = await screen.findByRole("button", { name });
  await act(async () => void fireEvent.press(button));
};

const pressTab = async (name: string) => fireEvent.press(await screen.findByRole("tab", { name }));

const expectText = async (text: string) => expect(await screen.findByText(text)).toBeOnTheScreen();

beforeEach(() => signIn());

describe("another user's profile", () => {
  it("shows an artist's badge and how many works the viewer has seen", async () => {
    await openProfile(
      buildProfile({ is_artist: true }, { credited_count: 17, seen_credited_count: 5 }),
    );

    await expectText("Artist");
    await expectText("Seen 5 of 17");
  });

  it("counts a follow at once while offline", async () => {
    await openProfile(buildProfile({ follower_count: 4 }));
    await expectText("4");
    await setConnection({ isOnline: false });

    await pressButton("Follow Kobalt");

    expect(await screen.findByRole("button", { name: "Following Kobalt" })).toBeOnTheScreen();
    await expectText("5");
  });

  it("turns a private profile's lock into a sent request", async () => {
    await openProfile(buildProfile({ profile_public: false }, { can_view_content: false }));
    await expectText("This profile is private");
    await setConnection({ isOnline: false });

    await pressButton("Follow Kobalt");

    await expectText("Request sent");
  });

  it("asks before unfollowing a private profile", async () => {
    await openProfile(buildProfile({ profile_public: false, follow_status: "accepted" }));

    await pressButton("Following Kobalt");

    await expectText("Unfollow Kobalt?");
  });

  it("lists routes on the Routes tab", async () => {
    fakeApi.on("GET /users/:handle/routes", buildPage([buildRouteSummary()]));
    await openProfile(buildProfile());

    await pressTab("Routes");

    await expectText("Poblenou walls");
  });

  it("pins the murals on the Map tab", async () => {
    await openProfile(buildProfile(), [buildMuralSummary()]);
    await screen.findByRole("button", { name: /La veïna/ });

    await pressTab("Map");
    await loadMaps();

    expect(JSON.stringify(getSourceData("murals"))).toContain("2.1953");
  });

  it("blocks the user after a confirmation", async () => {
    const profile = buildProfile();
    fakeApi.on("PUT /blocks/:id", {});
    await openProfile(profile);
    await pressButton("More options");
    await pressButton("Block");
    await expectText("Block Kobalt?");

    await pressButton("Block");

    await waitFor(() =>
      expect(fakeApi.getRequests(`PUT /blocks/${profile.user.id}`)).toHaveLength(1),
    );
  });

  it("says that a missing profile is not available", async () => {
    fakeApi.on("GET /users/:handle", replyWithError(404, "not_found"));

    await renderApp("/u/nobody");

    await expectText("Not available");
  });
});

describe("the own profile", () => {
  it("shows a pending upload in the grid", async () => {
    await openProfile(buildProfile({}, { is_own: true }), [buildMuralSummary()]);
    await screen.findByRole("button", { name: /La veïna/ });
    await setConnection({ isOnline: false });
    const mural = { id: "pending", title: "Four roses", lat: 41.4, lng: 2.2 };

    await act(async () => enqueueMural(mural, await buildLocalPhotos(1)));

    expect(await screen.findByRole("button", { name: /Four roses/ })).toBeOnTheScreen();
  });

  it("invites the user to replace a generated handle", async () => {
    fakeApi.on("GET /me", buildMe({ has_generated_handle: true }));

    await openProfile(buildProfile({ id: USER_ID }, { is_own: true }));

    await expectText("Make it yours");
  });

  it("removes a follower from the list while offline", async () => {
    fakeApi.on("GET /users/walker/followers", buildPage([buildRelatedUser()]));
    await renderApp("/u/walker/followers");
    await pressButton("Remove follower Kobalt");
    await setConnection({ isOnline: false });

    await pressButton("Remove follower");

    await expectText("No followers to show");
  });

  it("unblocks a user while offline", async () => {
    fakeApi.on("GET /blocks", buildPage([buildRelatedUser()]));
    await renderApp("/blocked");
    await pressButton("Unblock Kobalt");
    await setConnection({ isOnline: false });

    await pressButton("Unblock");

    await expectText("Nobody is blocked");
  });

  it("still leads to Favourites when the profile fails to load", async () => {
    fakeApi.on("GET /users/:handle", replyWithError(400));

    await renderApp("/profile");

    expect(await screen.findByRole("button", { name: "Favourites" })).toBeOnTheScreen();
  });

  it("leads a moderator to the reports queue", async () => {
    fakeApi.on("GET /me", buildMe({ is_moderator: true }));
    const app = await openProfile(buildProfile({}, { is_own: true }));

    await pressButton("Reports queue");

    expect(app.getPathname()).toBe("/reports");
  });

  it("opens Favourites on Routes when only routes are saved", async () => {
    fakeApi.on("GET /me/saved-murals", buildPage([]));
    fakeApi.on("GET /me/saved-routes", buildPage([buildRouteSummary()]));

    await renderApp("/favourites");

    await expectText("Poblenou walls");
  });

  it("lists a mural saved offline in Favourites", async () => {
    const mural = buildMuralSummary();
    fakeApi.on("GET /me/saved-murals", buildPage([]));
    await openProfile(buildProfile(), [mural]);
    await screen.findByRole("button", { name: /La veïna/ });
    await act(async () => router.push("/favourites"));
    await expectText("Nothing saved yet");
    await setConnection({ isOnline: false });

    await act(() =>
      enqueueWrite(saveAction, {
        targetType: "mural",
        targetId: mural.id,
        title: mural.title,
        isSaved: true,
      }),
    );

    await expectText("La veïna");
  });

  it("shows each item's visibility and state in My content", async () => {
    fakeApi.on(
      "GET /me/murals",
      buildPage([buildMuralSummary({ visibility: "private", status: "hidden" })]),
    );

    await renderApp("/my-content");

    await expectText("Only me");
    await expectText("Under review");
  });

  it("lists a pending upload in My content", async () => {
    await setConnection({ isOnline: false });
    const mural = { id: "pending", title: "Four roses", lat: 41.4, lng: 2.2 };
    await act(async () => enqueueMural(mural, await buildLocalPhotos(1)));

    await renderApp("/my-content");

    await expectText("Four roses");
    await expectText("1 change waiting to send");
  });
});
