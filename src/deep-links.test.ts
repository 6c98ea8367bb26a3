import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi } from "@dev/testing/data-layer";
import { buildMural, buildTokens } from "@dev/testing/factories";
import { act } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { Linking } from "react-native";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path: string) => `murada://${path}`,
  getLinkingURL: jest.fn(),
}));

/** Delivers `url` as the system does at launch. `openPath` would skip the router's URL parsing. */
const launchFromLink = async (url: string) => {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  // Without a location, the router asks the system.
  const app = renderRouter("./src/app", { initialUrl: null });
  await flushTasks();
  return app;
};

beforeEach(() => fakeApi.on("GET /murals/:id", buildMural({ id: "koi" })));

it.each([
  ["https://murada.example/m/koi?utm_source=chat", "/m/koi"],
  ["murada://m/koi", "/m/koi"],
  ["murada://sign-in/callback?id_token=a.b.c", "/sign-in"],
])("opens %s at %s", async (url, expectedPath) => {
  const app = await launchFromLink(url);

  expect(app.getPathname()).toBe(expectedPath);
});

it("goes back from a linked screen to the map", async () => {
  const app = await launchFromLink("https://murada.example/m/koi");

  await act(async () => router.back());

  expect(app.getPathname()).toBe("/");
});

it.each(["https://murada.example/sign-in/link#token=abc", "murada://sign-in/link?token=abc"])(
  "posts the token of %s",
  async (url) => {
    fakeApi.on("POST /auth/verify", buildTokens());

    await launchFromLink(url);

    expect(fakeApi.getRequests("POST /auth/verify")).toMatchObject([{ body: { token: "abc" } }]);
  },
);
