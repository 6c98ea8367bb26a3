import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, signIn } from "@dev/testing/data-layer";
import { buildRoute } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { StorageFullError } from "@/lib/api/errors";
import { getWrites } from "@/lib/outbox/outbox-store";
import { enqueueRouteSave } from "@/lib/outbox/route-writes";

const route = buildRoute();

const saveRoute = async (title: string, isNew: boolean) => {
  const { id: routeId, description, theme, visibility, tags, stops } = route;
  const fields = { title, description, theme, visibility, tags };
  await enqueueRouteSave({ routeId, fields, stops, line: route }, isNew);
  await flushTasks();
};

describe("the correction of a refused route", () => {
  beforeEach(async () => {
    await signIn();
    fakeApi.on("POST /routes", replyWithError(400, "stop_not_found"));
    await saveRoute("Refused", true);
  });

  it("replaces the refused write and creates the route", async () => {
    fakeApi.on("POST /routes", route);

    await saveRoute("Corrected", false);

    expect(fakeApi.getRequests("POST /routes").at(-1)?.body.title).toBe("Corrected");
    expect(getWrites()).toEqual([]);
  });

  it("keeps the refused write when the disk is full", async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));

    await expect(saveRoute("Corrected", false)).rejects.toBeInstanceOf(StorageFullError);

    expect(getWrites()).toMatchObject([{ payload: { fields: { title: "Refused" } } }]);
  });
});
