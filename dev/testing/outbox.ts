import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, restartDataLayer, setConnection } from "@dev/testing/data-layer";
import { buildLocalPhotos } from "@dev/testing/factories";
import { likeAction } from "@/lib/outbox/actions/like-action";
import { enqueueWrite } from "@/lib/outbox/outbox";
import { enqueueMural } from "@/lib/outbox/pending-murals";

export const LIKES = "PUT /likes";
export const MURALS = "POST /murals";
export const PHOTOS = "POST /murals/:id/photos";

export const newMural = { id: "new", title: "Koi", description: "Five carp", lat: 41.4, lng: 2.19 };

export const waitForever = () => new Promise(() => undefined);

export const enqueueLike = async (muralId = "existing", isLiked = true) => {
  const id = await enqueueWrite(likeAction, { muralId, title: "La veïna", isLiked });
  await flushTasks();
  return id;
};

export const enqueueNewMural = async (photoCount = 1, id = newMural.id) => {
  const writeId = await enqueueMural({ ...newMural, id }, buildLocalPhotos(photoCount));
  await flushTasks();
  return writeId;
};

export const restoreConnection = async () => {
  await setConnection({ isOnline: true });
  await flushTasks();
};

export const restartOutbox = async () => {
  await restartDataLayer();
  await flushTasks();
};

export const countRequests = (route: string) => fakeApi.getRequests(route).length;
