import { advanceTime } from "@dev/testing/async-utils";
import { fakeApi, signIn } from "@dev/testing/data-layer";
import { buildMural } from "@dev/testing/factories";
import { fetchProcessedMural } from "@/lib/outbox/actions/mural-photos";

it("waits for the publication of a mural whose photos are processed", async () => {
  jest.useFakeTimers();
  await signIn();
  const mural = buildMural();
  const responses = [{ ...mural, published_at: null }, mural];
  fakeApi.on("GET /murals/:id", () => responses.shift());

  const result = fetchProcessedMural(mural.id);
  await advanceTime(1000);

  expect((await result).published_at).toBe(mural.published_at);
});
