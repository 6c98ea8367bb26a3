import { fakeApi } from "@dev/testing/data-layer";
import { buildRoute } from "@dev/testing/factories";
import { pressButton } from "@dev/testing/interactions";
import { openPath } from "@dev/testing/render";
import { buildStops } from "@dev/testing/routes";
import { act } from "@testing-library/react-native";
import { router } from "expo-router";
import { DeviceEventEmitter, Platform } from "react-native";

const pressSystemBack = () =>
  act(() => {
    if (Platform.OS === "android") DeviceEventEmitter.emit("hardwareBackPress");
    else router.back();
  });

it("goes back from a walk that was started on the enlarged map", async () => {
  const route = buildRoute({ stops: buildStops("Koi", "Fox") });
  fakeApi.on("GET /routes/:id", route);
  const app = await openPath(`/r/${route.id}`);
  await pressButton("Enlarge the map");
  await pressButton("Start walk");

  pressSystemBack();

  expect(app.getPathname()).toBe(`/r/${route.id}`);
});
