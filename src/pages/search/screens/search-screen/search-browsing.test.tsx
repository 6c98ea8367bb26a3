import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, signIn } from "@dev/testing/data-layer";
import { buildPage, buildRouteSummary } from "@dev/testing/factories";
import { pressControl } from "@dev/testing/interactions";
import { openPath } from "@dev/testing/render";
import {
  buildMuralPage,
  buildUserResult,
  getSearchField,
  POBLENOU,
  resetSearch,
  searchFor,
} from "@dev/testing/search";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { signOut } from "@/lib/auth/session";
import { useLastAreaStore } from "@/lib/geo/last-area-store";
import { updateFilters } from "@/shared/filters/filter-store";

const submitSearch = async (text: string) => {
  await searchFor(text);
  fireEvent(getSearchField(), "submitEditing");
  await searchFor("");
};

beforeEach(() => {
  resetSearch();
  useLastAreaStore.setState({ area: { center: POBLENOU, zoom: 14 } });
});

describe("browsing", () => {
  it("shows popular murals and routes from anywhere when none is near", async () => {
    fakeApi.on("GET /murals", ({ query }) =>
      query.distance ? buildPage([]) : buildMuralPage("Four roses"),
    );
    fakeApi.on("GET /routes", buildPage([buildRouteSummary({ start_distance_m: 900_000 })]));

    await openPath("/search");

    expect(await screen.findByText("Four roses")).toBeOnTheScreen();
    expect(screen.getByText("Popular on Murada")).toBeOnTheScreen();
    expect(screen.getByText("Routes worth a trip")).toBeOnTheScreen();
  });

  it("suggests only artists that the user does not follow", async () => {
    const artists = [
      buildUserResult({ display_name: "Zeta" }),
      buildUserResult({ display_name: "Lluna", follow_status: "accepted" }),
    ];
    fakeApi.on("GET /users", buildPage(artists));
    await signIn();

    await openPath("/search");

    expect(screen.getByText("Zeta")).toBeOnTheScreen();
    expect(screen.queryByText("Lluna")).toBeNull();
  });

  it("keeps one recent search for spellings of the same text, across a restart", async () => {
    const view = await openPath("/search");
    await submitSearch("gracia");
    await submitSearch("Gràcia ");
    view.unmount();

    await openPath("/search");

    expect(screen.getByText("Gràcia")).toBeOnTheScreen();
    expect(screen.queryByText("gracia")).toBeNull();
  });

  it("forgets the text, filters and recent searches at sign-out", async () => {
    await signIn();
    await openPath("/search");
    await submitSearch("koi");
    await searchFor("rose");
    act(() => updateFilters({ isUnseenOnly: true }));

    await act(signOut);
    await flushTasks();

    expect(getSearchField()).toHaveDisplayValue("");
    expect(screen.getByLabelText("Filters")).toBeOnTheScreen();
    expect(screen.queryByText("koi")).toBeNull();
  });

  it("shows none of the previous user's results while the guest's load", async () => {
    await signIn();
    fakeApi.on("GET /murals", buildMuralPage("Followers only"));
    await openPath("/search");
    await searchFor("followers");
    fakeApi.on("GET /murals", () => new Promise(() => {}));
    await pressControl("Map", "tab");

    await act(signOut);
    await pressControl("Search", "tab");

    expect(screen.queryByText("Followers only")).toBeNull();
  });

  it("lists the routes of a tag that no mural has", async () => {
    fakeApi.on("GET /routes", ({ query }) =>
      buildPage(query.tag === "la llacuna" ? [buildRouteSummary({ title: "Festa major" })] : []),
    );

    await openPath("/works?tag=la%20llacuna");

    expect(screen.getByText("Festa major")).toBeOnTheScreen();
    expect(screen.queryByText("No murals yet")).toBeNull();
  });

  it("treats a works link with an unknown style as not available", async () => {
    await openPath("/works?style=cubism");

    expect(screen.getByText("Not available")).toBeOnTheScreen();
  });
});
