import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildLocalPhotos, buildMural, buildPage, buildPhoto } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { renderHook } from "@testing-library/react-native";
import { listOwnMuralsQueryKey } from "@/lib/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/lib/cache/query-client";
import type { LocalPhoto } from "@/lib/outbox/actions/mural-photos";
import type { MuralChanges } from "@/lib/outbox/actions/update-mural-action";
import {
  applyMuralEdits,
  enqueueMuralDeletion,
  enqueueMuralEdit,
  usePendingMuralEdits,
} from "@/lib/outbox/mural-edits";

const keptPhoto = buildPhoto();
const mural = buildMural({ title: "Koi", photos: [buildPhoto(), keptPhoto] });

const editMural = (changes: MuralChanges, addedPhotos: LocalPhoto[] = []) =>
  enqueueMuralEdit({ muralId: mural.id, title: mural.title, artist: null, changes }, addedPhotos);

const getShownMural = () =>
  renderHook(() => applyMuralEdits(mural, usePendingMuralEdits(mural.id))).result.current;

beforeEach(() => signIn());

it("shows unsent edits in order, with their added photos", async () => {
  await setConnection({ isOnline: false });
  const addedPhotos = buildLocalPhotos(1);
  const photoIds = [...addedPhotos, keptPhoto].map(({ id }) => id);

  await editMural({ title: "Carp", photo_ids: photoIds }, addedPhotos);
  await editMural({ title: "Red carp" });

  expect(getShownMural()).toMatchObject({
    title: "Red carp",
    photos: photoIds.map((id) => ({ id })),
  });
});

it("rolls back a refused edit", async () => {
  fakeApi.on("PATCH /murals/:id", replyWithError(400, "artist_not_found"));

  await editMural({ title: "Carp" });
  await flushTasks();

  expect(getShownMural().title).toBe("Koi");
});

describe("a deletion", () => {
  const countDeletions = () => fakeApi.getRequests("DELETE /murals/:id").length;

  beforeEach(() => fakeApi.on("DELETE /murals/:id", {}));

  it("drops the mural from cached lists before it is sent", async () => {
    queryClient.setQueryData(listOwnMuralsQueryKey(), buildPage([mural]));
    await setConnection({ isOnline: false });

    await enqueueMuralDeletion(mural);

    expect(queryClient.getQueryData(listOwnMuralsQueryKey())).toEqual(buildPage([]));
  });

  it("is sent although an earlier edit keeps failing", async () => {
    fakeApi.on("PATCH /murals/:id", replyWithError(500));
    await editMural({ title: "Carp" });
    await flushTasks();

    await enqueueMuralDeletion(mural);
    await flushTasks();

    expect(countDeletions()).toBe(1);
  });
});
