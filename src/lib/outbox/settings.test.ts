import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildMe } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { restoreConnection } from "@dev/testing/outbox";
import { QueryWrapper } from "@dev/testing/QueryWrapper";
import { renderHook } from "@testing-library/react-native";
import { useMe } from "@/lib/auth/useMe";
import type { SettingChange } from "@/lib/outbox/actions/setting-action";
import { enqueueSetting } from "@/lib/outbox/settings";

const PATCH_ME = "PATCH /me";

const renderMeOffline = async () => {
  await signIn();
  const { result } = renderHook(() => useMe().data, {
    wrapper: QueryWrapper,
  });
  await flushTasks();
  await setConnection({ isOnline: false });
  return result;
};

const changeSettings = async (...changes: SettingChange[]) => {
  for (const change of changes) enqueueSetting(change);
  await flushTasks();
};

it("shows a setting that was changed offline", async () => {
  const me = await renderMeOffline();

  await changeSettings({ show_location: false });

  expect(me.current?.show_location).toBe(false);
});

it("sends only the last unsent value of each setting", async () => {
  await renderMeOffline();
  await changeSettings({ locale: "es" }, { show_location: false }, { locale: "ca" });

  await restoreConnection();

  expect(fakeApi.getRequests(PATCH_ME).map(({ body }) => body)).toEqual([
    { show_location: false },
    { locale: "ca" },
  ]);
});

it("keeps two concurrent settings whose responses each lack the other", async () => {
  fakeApi.on(PATCH_ME, ({ body }) => buildMe(body));
  const me = await renderMeOffline();
  await changeSettings({ profile_public: false }, { show_location: false });

  await restoreConnection();

  expect(me.current).toMatchObject({ profile_public: false, show_location: false });
});

it("rolls back only the refused setting", async () => {
  fakeApi.on(PATCH_ME, ({ body }) => (body.locale ? replyWithError(400) : buildMe(body)));
  const me = await renderMeOffline();
  await changeSettings({ locale: "ca" }, { show_location: false });

  await restoreConnection();

  expect(me.current).toMatchObject({ locale: "en", show_location: false });
});
