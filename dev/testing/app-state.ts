import { flushTasks } from "@dev/testing/async-utils";
import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

/** Sends `state` to every listener that the current test has added, and lets their work finish. */
export const setAppState = async (state: AppStateStatus): Promise<void> => {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => {
    for (const [, listener] of calls) listener(state);
  });
  await flushTasks();
};
