import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildMural } from "@dev/testing/factories";
import { enqueueSighting } from "@/lib/outbox/sightings";

const SIGHTING = "PUT /murals/:id/sighting";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [3600, 3600],
  [-3600, 0],
])("sends a sighting after %d s offline with an age of %d s", async (elapsedS, expectedAgeS) => {
  fakeApi.on(SIGHTING, {});
  await signIn();
  await setConnection({ isOnline: false });
  enqueueSighting(buildMural(), "seen");
  await flushTasks();
  jest.setSystemTime(Date.now() + elapsedS * 1000);

  await setConnection({ isOnline: true });
  await flushTasks();

  expect(fakeApi.getRequests(SIGHTING)).toMatchObject([{ body: { age_s: expectedAgeS } }]);
});
