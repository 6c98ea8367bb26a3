import { fakeApi, getDataFakes, setConnection, signIn } from "@dev/testing/data-layer";
import { buildPage } from "@dev/testing/factories";
import { renderApp, renderWithProviders } from "@dev/testing/render";
import { buildNotification } from "@dev/testing/social-factories";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import type { Notification } from "@/lib/api/generated/types.gen";
import { NotificationsScreen } from "@/pages/notification/screens/notifications-screen/NotificationsScreen";

const openNotifications = async (...notifications: Notification[]) => {
  fakeApi.on("GET /notifications", buildPage(notifications));
  fakeApi.on("POST /notifications/read", {});
  await signIn();
  return renderWithProviders(<NotificationsScreen />);
};

const pressButton = async (name: string | RegExp) => {
  fireEvent.press(await screen.findByRole("button", { name }));
};

describe("NotificationsScreen", () => {
  it.each([
    ["new_mural", "mural", "Kobalt added La veïna", "/m/target"],
    ["new_route", "route", "Kobalt made La veïna", "/r/target"],
    ["comment", "mural", "Kobalt commented on La veïna", "/m/target/comments"],
    ["like", "mural", "Kobalt liked La veïna", "/m/target"],
    ["credit", "mural", "Kobalt credited you as the artist of La veïna", "/m/target"],
    ["follow", "user", "Kobalt started following you", "/u/kobalt"],
  ] as const)(
    "opens the target of a %s notification",
    async (type, target_type, text, expectedPath) => {
      const push = jest.spyOn(router, "push").mockImplementation();
      await openNotifications(buildNotification({ type, target_type, target_id: "target" }));

      fireEvent.press(await screen.findByText(text));

      expect(push).toHaveBeenLastCalledWith(expectedPath);
    },
  );

  it("shows markup and placeholders in a title as text", async () => {
    await openNotifications(buildNotification({ target_title: "<b>{{name}}</b> & co" }));

    expect(await screen.findByText("Kobalt liked <b>{{name}}</b> & co")).toBeOnTheScreen();
  });

  it("adds a notification that the socket announces", async () => {
    fakeApi.on("GET /notifications", buildPage([]));
    await signIn();
    await renderApp("/notifications");
    await screen.findByText("All quiet");
    fakeApi.on("GET /notifications", buildPage([buildNotification()]));

    await act(async () =>
      getDataFakes().realtimeSocket.emit({ type: "notification", notification_id: "1" }),
    );

    expect(await screen.findByText("Kobalt liked La veïna")).toBeOnTheScreen();
  });

  it("returns to the tabs, without a second copy of them, to find artists", async () => {
    fakeApi.on("GET /notifications", buildPage([]));
    await signIn();
    const app = await renderApp("/notifications");

    await pressButton("Find artists");

    expect(app.getPathname()).toBe("/search");
    expect(router.canDismiss()).toBe(false);
  });

  it("moves rows to Earlier when they are marked read offline", async () => {
    await openNotifications(buildNotification());
    await screen.findByText("New");
    await setConnection({ isOnline: false });

    await pressButton("Mark read");

    expect(await screen.findByText("Earlier")).toBeOnTheScreen();
    expect(screen.queryByText("New")).toBeNull();
  });

  it("marks the shown notifications read when the user leaves", async () => {
    const notification = buildNotification();
    const view = await openNotifications(notification);
    await screen.findByText("New");

    view.unmount();

    await waitFor(() =>
      expect(fakeApi.getRequests("POST /notifications/read")).toMatchObject([
        { body: { until: notification.created_at } },
      ]),
    );
  });

  it.each([
    ["Approve Kobalt", "PUT"],
    ["Decline Kobalt", "DELETE"],
  ])("answers a follow request with %s", async (label, method) => {
    const request = buildNotification({ type: "follow_request", target_type: "user" });
    const route = `${method} /me/follow-requests/${request.actor.id}`;
    fakeApi.on(route, {});
    await openNotifications(request);

    await pressButton(label);

    await waitFor(() => expect(fakeApi.getRequests(route)).toHaveLength(1));
  });

  it("removes a credit in one tap", async () => {
    fakeApi.on("DELETE /murals/target/credit", {});
    await openNotifications(buildNotification({ type: "credit", target_id: "target" }));

    await pressButton("Remove credit");

    await waitFor(() =>
      expect(fakeApi.getRequests("DELETE /murals/target/credit")).toHaveLength(1),
    );
  });
});
