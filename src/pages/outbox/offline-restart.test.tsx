import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, restartDataLayer, setConnection, signIn } from "@dev/testing/data-layer";
import { buildRoute } from "@dev/testing/factories";
import { createFakeServer } from "@dev/testing/fake-server";
import { pressButton } from "@dev/testing/interactions";
import { openPath } from "@dev/testing/render";
import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";

const restartApp = async (url: string) => {
  screen.unmount();
  await restartDataLayer();
  await openPath(url);
};

const listShownImageUris = () =>
  screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source?.uri);

beforeEach(() => signIn());

it("an opened route can be walked offline after a restart", async () => {
  const route = buildRoute();
  fakeApi.on("GET /routes/:id", route);
  await openPath(`/r/${route.id}`);
  await screen.findByText("Ready offline");
  await setConnection({ isOnline: false });
  await restartApp(`/r/${route.id}`);

  await pressButton("Start walk");
  await pressButton("Mark as visited");

  expect(screen.getByRole("progressbar", { name: "1 of 2" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Koi" })).toBeOnTheScreen();
  for (const { cover_photo } of route.stops) {
    const cachedFile = new RegExp(`^file:///cache/.*${cover_photo?.id}`);
    expect(listShownImageUris()).toContainEqual(expect.stringMatching(cachedFile));
  }
});

it("a like made offline syncs once after a restart", async () => {
  const server = createFakeServer(["mural-1"]);
  server.install();
  await openPath("/m/mural-1");
  await setConnection({ isOnline: false });
  await pressButton("Like, 0 likes");
  await restartApp("/m/mural-1");
  expect(screen.getByRole("button", { name: "Like, 1 like" })).toBeSelected();

  await setConnection({ isOnline: true });
  await flushTasks();

  expect(fakeApi.getRequests("PUT /likes")).toHaveLength(1);
  expect(server.getState().likes).toEqual(["mural-1"]);
  expect(screen.getByRole("button", { name: "Like, 1 like" })).toBeSelected();
});
