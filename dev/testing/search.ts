import { advanceTime } from "@dev/testing/async-utils";
import { fakeApi } from "@dev/testing/data-layer";
import { buildMuralSummary, buildPage, buildUserSummary } from "@dev/testing/factories";
import { fireEvent, screen } from "@testing-library/react-native";
import type { UserResult } from "@/lib/api/generated/types.gen";
import { useFilterStore } from "@/shared/filters/filter-store";

const SEARCH_PATHS = [
  "murals",
  "routes",
  "users",
  "artist-names",
  "tags",
  "styles",
  "geocode/search",
];

export const buildUserResult = (overrides: Partial<UserResult> = {}): UserResult => ({
  ...buildUserSummary({ is_artist: true }),
  bio: "",
  profile_public: true,
  follower_count: 0,
  follow_status: "none",
  thumbnail_url: null,
  ...overrides,
});

export const POBLENOU = { lat: 41.3993, lng: 2.1953 };
export const HELSINKI = { lat: 60.17, lng: 24.94 };

export const buildMuralPage = (title: string, nextCursor: string | null = null) =>
  buildPage([buildMuralSummary({ title })], nextCursor);

export const getSearchField = () => screen.getByLabelText("Murals, artists, places");

/** Clears the shared filters, and answers every search endpoint with no rows. */
export const resetSearch = (): void => {
  useFilterStore.setState(useFilterStore.getInitialState());
  for (const path of SEARCH_PATHS) fakeApi.on(`GET /${path}`, buildPage([]));
  fakeApi.on("GET /murals/pins", { type: "FeatureCollection", features: [] });
};

/** Types `text` and waits out the debounce. */
export const searchFor = async (text: string): Promise<void> => {
  fireEvent.changeText(getSearchField(), text);
  await advanceTime(300);
};

export const getLastQuery = (path: string) => fakeApi.getRequests(`GET ${path}`).at(-1)?.query;
