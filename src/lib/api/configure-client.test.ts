import { fakeApi, signIn } from "@dev/testing/data-layer";
import { client } from "@/lib/api/generated/client.gen";
import { getMe } from "@/lib/api/generated/sdk.gen";
import { getSession } from "@/lib/auth/session-store";
import { loadPhoto } from "@/lib/cache/photo-cache";
import { useLanguageStore } from "@/lib/i18n/language-store";

describe("requests", () => {
  it("carry the access token and the language", async () => {
    await signIn();
    useLanguageStore.setState({ chosenLanguage: "ca" });

    await getMe();

    expect(fakeApi.getRequests("GET /me")[0]?.headers).toMatchObject({
      Authorization: `Bearer ${getSession()?.access}`,
      "Accept-Language": "ca",
    });
  });

  it("carry no token to another host", async () => {
    await signIn();

    await loadPhoto("https://api.test.example/photo.jpg", "full");

    expect(fakeApi.getRequests("GET /photo.jpg")[0]?.headers).not.toHaveProperty("Authorization");
  });

  it("time out after 15 s", () => {
    expect(client.getConfig().timeout).toBe(15_000);
  });
});
