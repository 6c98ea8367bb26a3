import { setImmediate } from "node:timers";
import { act } from "@testing-library/react-native";

/** Lets every pending promise run: storage, requests to the fake API and the renders they cause. */
export const flushTasks = () => act(() => new Promise<void>((resolve) => setImmediate(resolve)));

/** Advances the fake timers and lets their work finish. */
export const advanceTime = async (durationMs: number) => {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushTasks();
};
