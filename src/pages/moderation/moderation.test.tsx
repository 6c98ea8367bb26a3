import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import {
  buildMe,
  buildMuralSummary,
  buildPage,
  buildRouteSummary,
  buildUserSummary,
} from "@dev/testing/factories";
import { dropConnection } from "@dev/testing/fake-api";
import { buildComment, expectText, openMural, pressButton } from "@dev/testing/mural-screen";
import { renderApp } from "@dev/testing/render";
import { fireEvent, screen } from "@testing-library/react-native";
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

const openReportSheet = (targetType = "mural") =>
  renderApp(`/report?target_type=${targetType}&target_id=target`);

const chooseReason = async (name: string) =>
  fireEvent.press(await screen.findByRole("radio", { name }));

describe("the report sheet", () => {
  it("sends the reason and the note on reconnection", async () => {
    await signIn();
    await setConnection({ isOnline: false });
    await openReportSheet();
    await chooseReason("Wrong location");
    fireEvent.changeText(screen.getByLabelText("Note (optional)"), " Two streets away ");
    await pressButton("Send report");
    await expectText("Thanks. Your report sends when you’re online.");

    await setConnection({ isOnline: true });
    await flushTasks();

    expect(fakeApi.getRequests("POST /reports").map(({ body }) => body)).toMatchObject([
      {
        target_type: "mural",
        target_id: "target",
        reason: "wrong_location",
        note: "Two streets away",
      },
    ]);
  });

  it("requires a reason", async () => {
    await signIn();
    await openReportSheet();

    await pressButton("Send report");

    await expectText("Choose a reason.");
  });

  it("requires a note for another reason", async () => {
    await signIn();
    await openReportSheet("user");
    await chooseReason("Something else");

    await pressButton("Send report");

    await expectText("Say in a few words what is wrong.");
  });

  it("asks a guest to sign in", async () => {
    await openMural();

    await pressButton("More options");
    await pressButton("Report");

    await expectText("Sign in to report");
  });

  it("refuses an unknown target type", async () => {
    await openReportSheet("constructor");

    await expectText("Not available");
  });
});

describe("the reports queue", () => {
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

  it.each(["Hide", "Dismiss"])("removes an item after %s", async (label) => {
    const item = buildQueueItem();
    await openQueue([item]);

    await pressButton(label);

    await expectText("All clear");
    expect(fakeApi.getRequests(`POST /moderation/${label.toLowerCase()}`)).toMatchObject([
      { body: { target_type: "mural", target_id: item.target_id } },
    ]);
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
    fakeApi.on("POST /moderation/hide", dropConnection());

    await pressButton("Hide");

    await expectText("Murada can’t be reached. Check your connection.");
    await expectText("La veïna");
  });
});
