import { fakeApi, signIn } from "@dev/testing/data-layer";
import {
  buildMe,
  buildMuralSummary,
  buildPage,
  buildRouteSummary,
  buildUserSummary,
} from "@dev/testing/factories";
import { dropConnection } from "@dev/testing/fake-api";
import { buildComment, expectText, pressButton } from "@dev/testing/mural-screen";
import { renderApp } from "@dev/testing/render";
import { createId } from "@/lib/api/create-id";
import type { QueueItem, Report, ReportReason } from "@/lib/api/generated/types.gen";

const buildReport = (reason: ReportReason, note = ""): Report => ({
  id: createId(),
  reason,
  note,
  created_at: "2026-05-01T10:00:00Z",
});

const buildQueueItem = (overrides: Partial<QueueItem> = {}): QueueItem => ({
  target_type: "mural",
  target_id: createId(),
  is_hidden: false,
  reports: [buildReport("spam")],
  mural: overrides.target_type ? null : buildMuralSummary(),
  route: null,
  comment: null,
  user: null,
  ...overrides,
});

const buildUserItem = () =>
  buildQueueItem({ target_type: "user", user: { ...buildUserSummary(), bio: "Cheap prints" } });

const openQueue = (items: QueueItem[]) => {
  fakeApi.on("GET /me", buildMe({ is_moderator: true }));
  fakeApi.on("GET /moderation/queue", () => buildPage([...items]));
  fakeApi.on("POST /moderation/:decision", () => items.shift());
  return renderApp("/reports");
};

beforeEach(() => signIn());

it("is not available to other users", async () => {
  await renderApp("/reports");

  await expectText("Not available");
  expect(fakeApi.getRequests("GET /moderation/queue")).toEqual([]);
});

it("previews each kind of item", async () => {
  await openQueue([
    buildQueueItem(),
    buildQueueItem({ target_type: "route", route: buildRouteSummary() }),
    buildQueueItem({ target_type: "comment", comment: buildComment() }),
    buildUserItem(),
  ]);

  for (const text of ["La veïna", "Poblenou walls", "Go after five.", "Cheap prints"]) {
    await expectText(text);
  }
});

it("counts the reasons and shows the notes", async () => {
  const reports = [buildReport("other", "An advert"), buildReport("spam"), buildReport("spam")];

  await openQueue([buildQueueItem({ reports })]);

  for (const text of ["Mural · 3 reports", "Spam × 2", "An advert"]) await expectText(text);
});

it.each([
  ["hide", ["Hide", "Hide for everyone"]],
  ["dismiss", ["Dismiss"]],
])("removes an item after %s", async (decision, labels) => {
  const item = buildQueueItem();
  await openQueue([item]);

  for (const label of labels) await pressButton(label);

  await expectText("All clear");
  expect(fakeApi.getRequests(`POST /moderation/${decision}`)).toMatchObject([
    { body: { target_type: "mural", target_id: item.target_id } },
  ]);
});

it("keeps an item when hiding is cancelled", async () => {
  await openQueue([buildQueueItem()]);
  await pressButton("Hide");

  await pressButton("Cancel");

  expect(fakeApi.getRequests("POST /moderation/hide")).toEqual([]);
});

it("suspends a user only after a confirmation", async () => {
  await openQueue([buildUserItem()]);
  await pressButton("Hide");
  expect(fakeApi.getRequests("POST /moderation/hide")).toEqual([]);

  await pressButton("Suspend account");

  await expectText("Account suspended");
});

it("keeps an item whose decision fails", async () => {
  await openQueue([buildQueueItem()]);
  fakeApi.on("POST /moderation/dismiss", dropConnection());

  await pressButton("Dismiss");

  await expectText("Murada can’t be reached. Check your connection.");
  await expectText("La veïna");
});
