import { advanceTime } from "@dev/testing/async-utils";
import { fakeApi, signIn } from "@dev/testing/data-layer";
import { buildMuralSummary, buildPage } from "@dev/testing/factories";
import { renderApp } from "@dev/testing/render";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Profiler as MockProfiler } from "react";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { getWrites } from "@/lib/outbox/outbox-store";

const mockRenderedTitles = new Set<string>();

jest.mock("@/pages/feed/components/mural-post/MuralPost", () => {
  const { MuralPost } = jest.requireActual("@/pages/feed/components/mural-post/MuralPost");
  return {
    MuralPost: (props: { mural: MuralSummary }) => (
      <MockProfiler id={props.mural.title} onRender={(title) => mockRenderedTitles.add(title)}>
        <MuralPost {...props} />
      </MockProfiler>
    ),
  };
});

const openFeed = async (rowCount: number) => {
  const items = Array.from({ length: rowCount }, (_, index) => {
    const mural = buildMuralSummary({ title: `Mural ${index}`, like_count: 1 });
    return { id: mural.id, type: "mural", published_at: mural.published_at, mural, route: null };
  });
  fakeApi.on("GET /feed", buildPage(items));
  fakeApi.on("GET /notifications/unread-count", { unread_count: 0 });
  mockRenderedTitles.clear();
  await signIn();
  await renderApp("/feed");
  await screen.findByText("Mural 2");
  // Lets the thumbnails load, and any timer that could request a larger photo expire.
  await advanceTime(2000);
};

describe("FeedList", () => {
  it("re-renders only the row that is liked", async () => {
    fakeApi.on("PUT /likes", { is_liked: true, like_count: 9 });
    await openFeed(3);
    mockRenderedTitles.clear();

    fireEvent.press(screen.getByRole("button", { name: /^Like Mural 1/ }));
    await screen.findByRole("button", { name: "Like Mural 1, 9 likes" });
    await waitFor(() => expect(getWrites()).toEqual([]));

    expect([...mockRenderedTitles]).toEqual(["Mural 1"]);
  });

  it("loads thumbnails only", async () => {
    await openFeed(3);

    expect(fakeApi.getRequests("GET /photos/[^/]+/.+")).toHaveLength(3);
    expect(fakeApi.getRequests("GET /photos/[^/]+")).toEqual([]);
  });

  it("renders only the rows near the viewport of a 1,000-row list", async () => {
    await openFeed(1000);

    expect(mockRenderedTitles.size).toBeLessThan(40);
  });
});
