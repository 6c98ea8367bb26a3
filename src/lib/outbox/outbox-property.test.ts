import { advanceTime, flushTasks } from "@dev/testing/async-utils";
import {
  fakeApi,
  getDataFakes,
  resetDataLayer,
  restartDataLayer,
  setConnection,
  signIn,
} from "@dev/testing/data-layer";
import { buildLocalPhotos, buildTokens } from "@dev/testing/factories";
import { dropConnection, replyWithError, timeOut } from "@dev/testing/fake-api";
import { createFakeServer } from "@dev/testing/fake-server";
import { createFakeServices } from "@dev/testing/fake-services";
import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { stopDataLayer } from "@/lib/data-layer/start-data-layer";
import { followAction } from "@/lib/outbox/actions/follow-action";
import { likeAction } from "@/lib/outbox/actions/like-action";
import { saveAction } from "@/lib/outbox/actions/save-action";
import { enqueueWrite, resendWrites } from "@/lib/outbox/outbox";
import { getWrites } from "@/lib/outbox/outbox-store";
import { enqueueMural } from "@/lib/outbox/pending-murals";
import { provideServices } from "@/services/provider";

const SEED = 20_270_111;
const RUN_COUNT = 150;
const LATENCY_MS = 1_000;
const EXISTING_MURAL_IDS = ["a", "b"];

const FAILURES = {
  dropped: dropConnection(),
  unauthorized: replyWithError(401),
  throttled: replyWithError(429),
  server_error: replyWithError(500),
};

const faultArbitrary = fc.constantFrom(
  ...(Object.keys(FAILURES) as (keyof typeof FAILURES)[]),
  ...(["none", "lost_response", "slow_response", "slow_lost_response"] as const),
);

const toggleArbitrary = fc.record({
  type: fc.constantFrom("likes", "saves", "follows"),
  targetIndex: fc.nat(3),
  isOn: fc.boolean(),
});

const stepArbitrary = fc.oneof(
  { weight: 5, arbitrary: toggleArbitrary },
  fc.record({ type: fc.constant("upload"), photoCount: fc.integer({ min: 1, max: 5 }) }),
  fc.record({ type: fc.constant("connection"), isOnline: fc.boolean() }),
  fc.record({ type: fc.constant("restart") }),
  fc.record({ type: fc.constant("wait"), durationMs: fc.constantFrom(LATENCY_MS, 5_000, 900_000) }),
);

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Fault = ValueOf<typeof faultArbitrary>;
type Step = ValueOf<typeof stepArbitrary>;

const applyFault = async (fault: Fault, handle: () => unknown) => {
  if (fault in FAILURES) return FAILURES[fault as keyof typeof FAILURES];
  const response = handle();
  if (fault.startsWith("slow")) await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
  return fault.endsWith("lost_response") ? timeOut() : response;
};

const enqueueToggle = ({ type, isOn }: ValueOf<typeof toggleArbitrary>, targetId: string) => {
  const target = { targetId, title: targetId };
  if (type === "likes")
    return enqueueWrite(likeAction, { muralId: targetId, title: "", isLiked: isOn });
  if (type === "saves")
    return enqueueWrite(saveAction, { ...target, targetType: "mural", isSaved: isOn });
  return enqueueWrite(followAction, { ...target, targetType: "user", isFollowing: isOn });
};

/** Performs the steps as a user would, and returns the state that they last chose. */
const performSteps = async (steps: Step[]) => {
  const murals: Record<string, number> = {};
  const chosen = { likes: new Set<string>(), saves: new Set<string>(), follows: new Set<string>() };

  for (const [index, step] of steps.entries()) {
    if (step.type === "upload") {
      const id = `new-${index}`;
      murals[id] = step.photoCount;
      await enqueueMural({ id, title: id, lat: 0, lng: 0 }, buildLocalPhotos(step.photoCount));
    } else if (step.type === "connection") await setConnection({ isOnline: step.isOnline });
    else if (step.type === "restart") await restartDataLayer();
    else if (step.type === "wait") await advanceTime(step.durationMs);
    else {
      const targetId = [...EXISTING_MURAL_IDS, ...Object.keys(murals)][step.targetIndex] ?? "a";
      chosen[step.type][step.isOn ? "add" : "delete"](targetId);
      await enqueueToggle(step, targetId);
    }
    await flushTasks();
  }

  const toggles = Object.entries(chosen).map(([type, ids]) => [type, [...ids].sort()]);
  return { murals, ...Object.fromEntries(toggles) };
};

const installFreshApp = async () => {
  stopDataLayer();
  jest.clearAllTimers();
  await AsyncStorage.clear();
  provideServices(createFakeServices());
  await resetDataLayer();
  await signIn();
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("leaves the server in the state that the user last chose, through any faults", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 25, size: "max" }),
    fc.array(faultArbitrary, { maxLength: 60, size: "max" }),
    async (steps, faults) => {
      await installFreshApp();
      const remainingFaults = [...faults];
      const injectFault = (handle: () => unknown) =>
        applyFault(remainingFaults.shift() ?? "none", handle);
      const server = createFakeServer(EXISTING_MURAL_IDS);
      server.install((_request, handle) => injectFault(handle));
      // A 401 here would end the session, which session.test.ts covers.
      fakeApi.on("POST /auth/refresh", () =>
        remainingFaults[0] === "unauthorized" ? buildTokens() : injectFault(buildTokens),
      );

      const expectedState = await performSteps(steps);
      remainingFaults.length = 0;
      await setConnection({ isOnline: true });
      await advanceTime(900_000);
      resendWrites();
      await flushTasks();

      expect(server.getState()).toEqual(expectedState);
      await restartDataLayer();
      expect(getWrites()).toEqual([]);
      expect(getDataFakes().documentFiles.paths.size).toBe(0);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
