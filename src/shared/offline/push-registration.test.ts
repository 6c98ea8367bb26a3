import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, getDataFakes, signIn } from "@dev/testing/data-layer";
import { startPush } from "@/shared/offline/push-registration";
import { useToastStore } from "@/shared/ui/toast/toast-store";

let stopPush: () => void;

describe("push", () => {
  beforeEach(async () => {
    jest.spyOn(getDataFakes().push, "getDeviceToken").mockResolvedValue("device-1");
    fakeApi.on("PUT /me/device", {});
    await signIn();
    stopPush = startPush();
    await flushTasks();
  });

  afterEach(() => stopPush());

  it("stores the device token on the server", () => {
    expect(fakeApi.getRequests("PUT /me/device")).toMatchObject([
      { body: { push_token: "device-1" } },
    ]);
  });

  it("shows a message that arrives in the foreground", () => {
    getDataFakes().push.emit({ title: "", body: "New work", path: "/m/1", isOpened: false });

    expect(useToastStore.getState().toast?.message).toBe("New work");
  });
});
