import { advanceTime, flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildMe, buildTokens, USER_ID } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { pressButton, pressControl, typeText } from "@dev/testing/interactions";
import { renderApp } from "@dev/testing/render";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { openBrowserAsync } from "expo-web-browser";
import { requireAccount } from "@/lib/auth/guest-prompt";
import { getUserId } from "@/lib/auth/session-store";
import { useOnboardingStore } from "@/pages/auth/onboarding-store";

jest.mock("expo-web-browser");

const CODE_URL = "/sign-in/code?email=name@example.com";

const requestLink = async (email: string) => {
  await typeText("Email address", email);
  await pressButton("Email me a sign-in link");
};

const typeCode = (code: string) => typeText("Or type the six-digit code", code);

beforeEach(() => {
  fakeApi.on("POST /auth/magic", {});
  fakeApi.on("POST /auth/verify", buildTokens(USER_ID));
  fakeApi.on("PATCH /me", buildMe());
});

describe("first launch", () => {
  beforeEach(() => useOnboardingStore.setState({ hasSeenSignIn: false }));

  it("opens on Sign-in, and lets a guest go on to the map", async () => {
    const app = await renderApp("/");

    await pressButton("Look around first");

    expect(app.getPathname()).toBe("/");
    expect(useOnboardingStore.getState().hasSeenSignIn).toBe(true);
  });

  it("opens a deep link without Sign-in", async () => {
    expect((await renderApp("/settings")).getPathname()).toBe("/settings");
  });

  it("lands on the map after a link from a cold start", async () => {
    const app = await renderApp("/sign-in/link#token=abc");
    await flushTasks();

    expect(fakeApi.getRequests("POST /auth/verify").map(({ body }) => body)).toEqual([
      { token: "abc" },
    ]);
    expect([app.getPathname(), getUserId()]).toEqual(["/", USER_ID]);
  });
});

describe("email form", () => {
  it("requests a link for the trimmed address in the chosen language", async () => {
    await renderApp("/sign-in");
    await typeText("Email address", " Name@Example.com ");

    fireEvent.press(screen.getByRole("tab", { name: "Català" }));
    await pressButton("Envia’m un enllaç d’accés");

    expect(await screen.findByText("name@example.com")).toBeOnTheScreen();
    expect(fakeApi.getRequests("POST /auth/magic")[0]?.body).toEqual({
      email: "name@example.com",
      locale: "ca",
    });
  });

  it("refuses a malformed address without a request", async () => {
    await renderApp("/sign-in");

    await requestLink("name@example");

    expect(screen.getByText(/isn’t an email address/)).toBeOnTheScreen();
    expect(fakeApi.getRequests("POST /auth/magic")).toEqual([]);
  });

  it("names a connection failure and keeps the address", async () => {
    await renderApp("/sign-in");
    await setConnection({ isOnline: false });

    await requestLink("name@example.com");

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("name@example.com")).toBeOnTheScreen();
  });
});

it.each([
  ["Terms of use", "/terms?lang=en"],
  ["Privacy policy", "/privacy?lang=en"],
])("opens %s from Sign-in", async (label, path) => {
  await renderApp("/sign-in");

  await pressControl(label, "link");

  expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining(path));
});

describe("code", () => {
  it("signs in when the sixth digit is typed, ignoring spaces", async () => {
    await renderApp(CODE_URL);

    await typeCode(" 123 456");

    expect(fakeApi.getRequests("POST /auth/verify")[0]?.body.code).toBe("123456");
    expect(getUserId()).toBe(USER_ID);
  });

  it("shows a wrong code's error at the field", async () => {
    fakeApi.on("POST /auth/verify", replyWithError(400, "code_incorrect"));
    await renderApp(CODE_URL);

    await typeCode("123456");

    expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
  });

  it("sends a new mail only after the cooldown", async () => {
    await renderApp(CODE_URL);
    expect(screen.getByRole("button", { name: /Send a new email in/ })).toBeDisabled();

    await advanceTime(30_000);
    await pressButton("Send a new email");

    expect(fakeApi.getRequests("POST /auth/magic")).toHaveLength(1);
  });
});

describe("link", () => {
  it("offers a new link when it has expired", async () => {
    fakeApi.on("POST /auth/verify", replyWithError(400, "link_expired"));
    const app = await renderApp("/sign-in/link?token=abc");
    await flushTasks();

    await pressButton("Get a new link");

    expect(app.getPathname()).toBe("/sign-in");
  });

  it("retries after a connection failure", async () => {
    await setConnection({ isOnline: false });
    await renderApp("/sign-in/link?token=abc");
    await flushTasks();
    await setConnection({ isOnline: true });

    await pressButton("Retry");

    expect(getUserId()).toBe(USER_ID);
  });

  it("does not switch a signed-in user to another account", async () => {
    await signIn();

    await renderApp("/sign-in/link?token=abc");

    expect(screen.getByText("You’re already signed in")).toBeOnTheScreen();
    expect(fakeApi.getRequests("POST /auth/verify")).toEqual([]);
  });
});

describe("guest sheet", () => {
  const openSignInFor = async (action: () => void) => {
    const app = await renderApp("/");
    act(() => requireAccount(action, "like"));
    expect(screen.getByText("Sign in to like it")).toBeOnTheScreen();
    await pressButton("Sign in");
    return app;
  };

  it("closes every sign-in step and then completes the held action", async () => {
    const app = await openSignInFor(() => router.push("/settings"));
    await requestLink("name@example.com");

    await act(async () => router.navigate("/sign-in/link?token=abc"));
    await flushTasks();

    expect(app.getPathname()).toBe("/settings");
    await pressButton("Back");
    expect(app.getPathname()).toBe("/");
  });

  it("drops the held action when the guest leaves Sign-in", async () => {
    const action = jest.fn();
    await openSignInFor(action);

    await pressButton("Look around first");
    await signIn();

    expect(action).not.toHaveBeenCalled();
  });
});
