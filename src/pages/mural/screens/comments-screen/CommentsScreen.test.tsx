import { fakeApi, getDataFakes, setConnection, signIn } from "@dev/testing/data-layer";
import { buildPage, buildUserSummary, USER_ID } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { buildComment, expectText, openMural, pressButton } from "@dev/testing/mural-screen";
import { act, fireEvent, screen } from "@testing-library/react-native";
import type { Comment } from "@/lib/api/generated/types.gen";

const MURAL_ID = "00000000-0000-4000-8000-00000000000a";

const buildOwnComment = (remainingEditMs = 60_000) =>
  buildComment({
    author: buildUserSummary({ id: USER_ID }),
    can_delete: true,
    editable_until: new Date(Date.now() + remainingEditMs).toISOString(),
  });

const openCommentList = (comments: Comment[] = []) => {
  fakeApi.on("GET /murals/:id/comments", () => buildPage([...comments]));
  return openMural({ id: MURAL_ID }, "/comments");
};

const getField = () => screen.getByLabelText("Add a comment");

const sendComment = (body: string) => {
  fireEvent.changeText(getField(), body);
  return pressButton("Send comment");
};

const chooseCommentOption = async (name: string) => {
  await pressButton(/^Options for the comment/);
  await pressButton(name);
};

beforeEach(() => signIn());

describe("a new comment", () => {
  it("shows and counts at once while offline", async () => {
    await openMural({ comment_count: 4 });
    await setConnection({ isOnline: false });

    await sendComment("Lovely wall");

    await expectText("Lovely wall");
    await expectText("5 comments");
    expect(getField()).toHaveDisplayValue("");
  });

  it("is sent trimmed, and shows once", async () => {
    const comments: Comment[] = [];
    fakeApi.on("POST /murals/:id/comments", ({ body }) => {
      comments.push(buildComment({ mural_id: MURAL_ID, ...body }));
      return comments[0];
    });
    await openCommentList(comments);

    await sendComment("  Lovely wall \n");

    expect(comments).toMatchObject([{ body: "Lovely wall" }]);
    expect(screen.getAllByText("Lovely wall")).toHaveLength(1);
  });

  it.each([
    { body: "  ", error: "Write something first." },
    { body: "a".repeat(501), error: "A comment can have 500 characters. Remove 1." },
  ])("stays in the field with the error: $error", async ({ body, error }) => {
    await openCommentList();

    await sendComment(body);

    await expectText(error);
    expect(getField().props.value).toBe(body);
    expect(fakeApi.getRequests("POST /murals/:id/comments")).toEqual([]);
  });

  it("can hold 500 emoji", async () => {
    await openCommentList();

    await sendComment("🎨".repeat(500));

    expect(fakeApi.getRequests("POST /murals/:id/comments")).toHaveLength(1);
  });

  it("stays readable, with Retry, after a refusal", async () => {
    fakeApi.on("POST /murals/:id/comments", replyWithError(403, "permission_denied"));
    await openCommentList();

    await sendComment("Lovely wall");

    await expectText("Lovely wall");
    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  it("keeps its draft from the detail to the comments screen", async () => {
    await openMural();
    fireEvent.changeText(getField(), "Half a thought");

    await pressButton("0 comments");

    expect(getField()).toHaveDisplayValue("Half a thought");
  });
});

describe("an own comment", () => {
  it("is edited within 15 minutes", async () => {
    const comment = buildOwnComment();
    fakeApi.on("PATCH /comments/:id", ({ body }) => ({ ...comment, ...body }));
    await openCommentList([comment]);

    await chooseCommentOption("Edit");
    fireEvent.changeText(screen.getByLabelText("Edit your comment"), "Go after six.");
    await pressButton("Save comment");

    await expectText("Go after six.");
    expect(fakeApi.getRequests("PATCH /comments/:id")).toHaveLength(1);
  });

  it("offers only Delete after 15 minutes", async () => {
    await openCommentList([buildOwnComment(-1)]);

    await pressButton(/^Options for the comment/);

    await expectText("Delete");
    expect(screen.queryByText(/^(Edit|Report)$/)).toBeNull();
  });

  it("leaves 'Comment removed' when deleted", async () => {
    fakeApi.on("DELETE /comments/:id", {});
    await openCommentList([buildOwnComment()]);

    await chooseCommentOption("Delete");
    await pressButton("Delete");

    await expectText("Comment removed");
    expect(screen.queryByText("Go after five.")).toBeNull();
  });
});

describe("other users' comments", () => {
  it("arrive with a socket event", async () => {
    const comments: Comment[] = [];
    await openCommentList(comments);
    await expectText("No comments yet");
    comments.push(buildComment());

    act(() =>
      getDataFakes().realtimeSocket.emit({ type: "comment", mural_id: MURAL_ID, comment_id: "1" }),
    );

    await expectText("Go after five.");
  });

  it("load page by page", async () => {
    fakeApi.on("GET /murals/:id/comments", ({ query }) =>
      query.cursor
        ? buildPage([buildComment({ body: "Oldest" })])
        : buildPage([buildComment()], "2"),
    );

    await openMural({}, "/comments");

    await expectText("Oldest");
  });

  it("can be reported", async () => {
    await openCommentList([buildComment()]);

    await chooseCommentOption("Report");

    await expectText("Report this comment");
  });
});
