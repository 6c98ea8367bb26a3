import { createHash } from "node:crypto";
import { fakeApi } from "@dev/testing/data-layer";
import { buildTokens, USER_ID } from "@dev/testing/factories";
import { renderWithProviders } from "@dev/testing/render";
import { screen } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";
import { redirectSystemPath } from "@/app/+native-intent";
import { createVendorProviders } from "@/pages/auth/providers/vendor-providers";

jest.mock("expo-web-browser");
jest.mock("expo-linking", () => ({ createURL: (path: string) => `murada://${path}` }));

const providers = createVendorProviders({ appleClientId: "apple-id", googleClientId: "google-id" });

/** Answers the consent page with `query` and the request's own state. */
const answerConsent = (query: string) =>
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => ({
    type: "success",
    url: `${returnUrl}?state=${new URL(url).searchParams.get("state")}&${query}`,
  }));

const getConsentParams = () =>
  Object.fromEntries(
    new URL(jest.mocked(openAuthSessionAsync).mock.calls[0]?.[0] ?? "").searchParams,
  );

beforeEach(() => {
  fakeApi.on("POST /auth/:provider", buildTokens(USER_ID));
});

it("leaves out a provider without a client id", () => {
  expect(createVendorProviders({ googleClientId: "id" }).map(({ id }) => id)).toEqual(["google"]);
});

describe.each(providers)("$id", ({ id, Button, requestTokens }) => {
  it("uses the vendor's wording", async () => {
    await renderWithProviders(<Button isLoading={false} onPress={jest.fn()} />);

    expect(screen.getByText(new RegExp(`Continue with ${id}`, "i"))).toBeOnTheScreen();
  });

  it("gives the provider the nonce's hash and the server the nonce", async () => {
    answerConsent("id_token=a.b.c");

    await requestTokens();

    const body = fakeApi.getRequests(`POST /auth/${id}`)[0]?.body;
    expect(body?.id_token).toBe("a.b.c");
    expect(getConsentParams()).toMatchObject({
      client_id: `${id}-id`,
      nonce: createHash("sha256").update(String(body?.nonce)).digest("hex"),
      response_mode: "form_post",
      redirect_uri: expect.stringContaining(`/auth/${id}/callback`),
    });
  });

  it("resolves to null when the user declines", async () => {
    answerConsent("error=access_denied");

    expect(await requestTokens()).toBeNull();
  });

  it("rejects a response with another request's state", async () => {
    answerConsent("id_token=a.b.c&state=other");

    await expect(requestTokens()).rejects.toMatchObject({ code: "state_mismatch" });
  });
});

it("keeps the provider's redirect away from the router", () => {
  expect(redirectSystemPath({ path: "murada://sign-in/callback?a=1", initial: false })).toBeNull();
  expect(redirectSystemPath({ path: "murada://m/1", initial: false })).toBe("murada://m/1");
});
