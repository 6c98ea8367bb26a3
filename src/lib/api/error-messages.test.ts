import { fakeApi } from "@dev/testing/data-layer";
import { dropConnection, replyWithError } from "@dev/testing/fake-api";
import { getErrorMessage, setFormErrors } from "@/lib/api/error-messages";
import { getMe } from "@/lib/api/generated/sdk.gen";

const catchError = (promise: Promise<unknown>) => promise.catch((error: unknown) => error);

describe("error messages", () => {
  it.each([
    [dropConnection(), "Check your connection"],
    [replyWithError(429, "throttled"), "Too many attempts"],
    [replyWithError(400, "code_from_a_newer_server"), "Something went wrong"],
  ])("explain a failure to the user (%#)", async (failure, expectedText) => {
    fakeApi.on("GET /me", failure);

    expect(getErrorMessage(await catchError(getMe()))).toContain(expectedText);
  });

  it("go to the field that the server names", async () => {
    const setError = jest.fn();
    fakeApi.on("GET /me", replyWithError(400, "invalid", { bio: [{ code: "max_length" }] }));

    setFormErrors(await catchError(getMe()), setError, ["handle", "bio"]);

    expect(setError.mock.calls).toEqual([["bio", { message: "It’s too long." }]]);
  });
});
