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
import { typeText } from "@dev/testing/interactions";
import { buildPinFeature, getSourceData, loadMaps } from "@dev/testing/map";
import { CENTER, servePins, showRegion } from "@dev/testing/map-screen";
import { expectText, pressButton } from "@dev/testing/mural-screen";
import { openPath, renderApp } from "@dev/testing/render";
import { buildProfile } from "@dev/testing/social-factories";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { MuralSummary, Profile } from "@/lib/api/generated/types.gen";
import { enqueueMural } from "@/lib/outbox/pending-murals";

const openProfile = (profile: Profile, murals: MuralSummary[] = []) => {
  fakeApi.on("GET /users/:handle", profile);
  fakeApi.on("GET /users/:handle/murals", buildPage(murals));
  return renderApp(profile.is_own ? "/profile" : "/u/kobalt");
};

const pressTab = async (name: string) => fireEvent.press(await screen.findByRole("tab", { name }));

beforeEach(() => signIn());

describe("another user's profile", () => {
  it("shows an artist's badge", async () => {
    await openProfile(buildProfile({ is_artist: true }));

    await expectText("Artist");
  });

  it("shows how many credited works the viewer has seen", async () => {
    await openProfile(buildProfile({}, { credited_count: 17, seen_credited_count: 5 }));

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

    await expectText("Request pending");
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

  it("fetches the viewport's pins when the murals exceed one page", async () => {
    fakeApi.on("GET /users/:handle", buildProfile());
    fakeApi.on("GET /users/:handle/murals", buildPage([buildMuralSummary()], "next"));
    servePins([buildPinFeature(CENTER, { title: "Old wall" })]);
    await openPath("/u/kobalt");
    await pressTab("Map");
    await loadMaps();

    await showRegion(CENTER);

    expect(fakeApi.getRequests("GET /murals/pins")).toMatchObject([
      { query: { profile: "kobalt" } },
    ]);
    expect(await screen.findByLabelText("Pin: Old wall")).toBeOnTheScreen();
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

  it("stays available by link after its handle changes", async () => {
    fakeApi.on(
      "GET /users/walker",
      buildProfile({ id: USER_ID, handle: "walker" }, { is_own: true }),
    );
    fakeApi.on("GET /users/:handle/murals", buildPage([]));
    await openPath("/u/walker");
    await pressButton("Edit profile");
    fakeApi.on("PATCH /me", buildMe({ id: USER_ID, handle: "ona" }));
    fakeApi.on("GET /users/walker", replyWithError(404, "not_found"));
    fakeApi.on("GET /users/ona", buildProfile({ id: USER_ID, handle: "ona" }, { is_own: true }));

    await typeText("Handle", "ona");
    await pressButton("Save");

    await expectText("@ona");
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
});
