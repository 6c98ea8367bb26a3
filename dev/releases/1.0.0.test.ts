// 1.0.0.json is what release 1.0.0 stored on a phone. Never edit it: migrate what it holds.
import snapshot from "@dev/releases/1.0.0.json";
import { launchFromSnapshot } from "@dev/releases/launch-from-snapshot";
import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi } from "@dev/testing/data-layer";
import { buildMural, buildRoute, USER_ID } from "@dev/testing/factories";
import { buildComment } from "@dev/testing/mural-screen";
import { restoreConnection } from "@dev/testing/outbox";
import { openPath } from "@dev/testing/render";
import { screen } from "@testing-library/react-native";
import { getSession } from "@/lib/auth/session-store";
import { loadPhoto } from "@/lib/cache/photo-cache";
import { listSeenPins } from "@/lib/cache/seen-pins";
import { useLastAreaStore } from "@/lib/geo/last-area-store";
import { i18n } from "@/lib/i18n/i18n";
import { useLanguageStore } from "@/lib/i18n/language-store";
import { resumeWrites } from "@/lib/outbox/load-outbox";
import { getWrites } from "@/lib/outbox/outbox-store";
import { useStorageErrorStore } from "@/lib/storage/storage-errors";
import { useOnboardingStore } from "@/pages/auth/onboarding-store";
import { loadDraft } from "@/pages/upload/draft/draft-storage";
import { useThemeStore } from "@/theme/theme-store";

const STORED_AT = Date.parse("2027-01-10T12:00:00Z");

const ROUTE_BODY = { title: "Animals", visibility: "public", mural_ids: ["fox", "koi"] };

const EXPECTED_REQUESTS: [action: string, route: string, body: object][] = [
  ["create_mural", "POST /murals/new-mural/photos", { id: "unsent-photo" }],
  ["update_mural", "PATCH /murals/owl", { visibility: "private" }],
  ["update_mural_with_photos", "POST /murals/bee/photos", { id: "added-photo" }],
  ["delete_mural", "DELETE /murals/cat", {}],
  ["create_comment", "POST /murals/koi/comments", { id: "new-comment", body: "Go after five." }],
  ["update_comment", "PATCH /comments/edited-comment", { body: "Go after six." }],
  ["delete_comment", "DELETE /comments/deleted-comment", {}],
  ["report", "POST /reports", { target_id: "fox", reason: "wrong_location" }],
  ["create_route", "POST /routes", { id: "new-route", ...ROUTE_BODY }],
  ["update_route", "PATCH /routes/edited-route", ROUTE_BODY],
  ["add_route_stop", "PUT /routes/extended-route/stops/koi", {}],
  ["delete_route", "DELETE /routes/deleted-route", {}],
  ["sighting", "PUT /murals/fox/sighting", { state: "seen", age_s: 0 }],
  ["follow", "POST /follows", { target_type: "user", target_id: "lluna" }],
  ["like", "PUT /likes", { mural_id: "koi", is_liked: true }],
  ["save", "PUT /saves", { target_type: "mural", target_id: "koi", is_saved: true }],
  ["answer_follow_request", "PUT /me/follow-requests/pau", {}],
  ["block", "PUT /blocks/jordi", {}],
  ["remove_follower", "DELETE /me/followers/anna", {}],
  ["mark_notifications_read", "POST /notifications/read", { until: "2027-01-10T11:00:00Z" }],
  ["remove_credit", "DELETE /murals/fox/credit", {}],
];

const sendOutbox = async () => {
  fakeApi.on("\\w+ /.*", {});
  fakeApi.on("\\w+ /murals/:id", ({ params }) => buildMural({ id: params.id }));
  fakeApi.on("\\w+ /routes.*", buildRoute());
  fakeApi.on("\\w+ .*/comments.*", buildComment());
  await restoreConnection();
};

beforeEach(async () => {
  jest.useFakeTimers({ now: STORED_AT });
  await launchFromSnapshot(snapshot);
});

afterEach(() => jest.useRealTimers());

it("reads every record without an error", () => {
  expect(useStorageErrorStore.getState().codes).toEqual([]);
});

it("keeps the session", () => {
  expect(getSession()).toMatchObject(snapshot.session.value);
});

it.each([
  ["language", useLanguageStore, { chosenLanguage: "ca" }],
  ["theme", useThemeStore, { mode: "dark" }],
  ["last area", useLastAreaStore, { area: { center: { lat: 41.98, lng: 2.82 }, zoom: 15 } }],
])("keeps the %s", async (_name, store, expectedState) => {
  await store.persist.rehydrate();

  expect(store.getState()).toMatchObject(expectedState);
});

it("does not repeat the first launch", async () => {
  useOnboardingStore.setState({ hasSeenSignIn: false });
  await launchFromSnapshot(snapshot);

  await useOnboardingStore.persist.rehydrate();

  expect(useOnboardingStore.getState().hasSeenSignIn).toBe(true);
});

describe("the outbox", () => {
  it.each(EXPECTED_REQUESTS)("sends %s as %s", async (_action, route, body) => {
    await sendOutbox();

    expect(fakeApi.getRequests(route)).toMatchObject([{ body }]);
  });

  it("sends a mural whose first request had not completed", async () => {
    const writes = getWrites().map((write) => ({ ...write, completedSteps: [] }));
    resumeWrites(writes);

    await sendOutbox();

    expect(fakeApi.getRequests("POST /murals")).toMatchObject([
      { body: { id: "new-mural", title: "Heron", photo_ids: ["sent-photo", "unsent-photo"] } },
    ]);
  });

  it("keeps only the refused write after sending", async () => {
    await sendOutbox();

    expect(getWrites()).toMatchObject([{ state: "failed", payload: { body: "Still there?" } }]);
  });

  it("names the subject of each write", () => {
    const subjects = getWrites().map(
      ({ definition, payload }) => definition.describe(payload, i18n.t).subject,
    );

    expect(subjects).toEqual(Array(EXPECTED_REQUESTS.length + 1).fill(expect.any(String)));
  });
});

describe("the cache", () => {
  it("holds the seen pins", () => {
    expect(listSeenPins([2.1, 41.3, 2.3, 41.5])).toMatchObject([{ properties: { id: "koi" } }]);
  });

  it("holds the photos", async () => {
    const uri = await loadPhoto("https://api.test/photos/koi-1/thumbnail.jpg", "thumbnail");

    expect(uri).toBe(`file:///cache/${snapshot.cacheFiles[0]}`);
  });
});

it("keeps the photos of the mural draft", async () => {
  expect((await loadDraft(USER_ID)).photos).toMatchObject([{ id: "drafted-photo" }]);
});

describe("a screen", () => {
  it.each([
    ["a cached mural", "/m/koi", "Five carp"],
    ["an unsent mural", "/m/new-mural", "Heron"],
    ["an unsent route", "/r/new-route", "Animals"],
    ["the route draft", "/route-builder", "Koi"],
    ["the recent searches", "/search", "stencil"],
  ])("shows %s", async (_name, path, expectedText) => {
    await openPath(path);
    await flushTasks();

    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });

  it("shows the mural draft", async () => {
    await openPath("/upload/details");

    expect(screen.getByDisplayValue("Half a whale")).toBeOnTheScreen();
  });

  it.each(["/r/opened-route/walk", "/walk-from-here/walk"])(
    "continues the walk at %s after its visited stop",
    async (path) => {
      await openPath(path);

      expect(screen.getByRole("heading", { name: "Koi" })).toBeOnTheScreen();
    },
  );
});
