import { flushTasks } from "@dev/testing/async-utils";
import { act, render } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement } from "react";
import { configureReanimatedLogger, ReanimatedLogLevel } from "react-native-reanimated";
import { AppProviders } from "@/shared/app-providers/AppProviders";

// The test renderer has no native tags, so Reanimated would warn about every scrollable ref.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

/** Lets the persisted stores load from AsyncStorage. */
const flushPromises = () => act(async () => {});

/** Renders one component inside the app's providers, sheets and toasts. */
export const renderWithProviders = async (element: ReactElement) => {
  const view = render(element, { wrapper: AppProviders });
  await flushPromises();
  return view;
};

/** Renders the real routes at `initialUrl`, with fake timers. The result has `getPathname()`. */
export const renderApp = async (initialUrl = "/") => {
  const view = renderRouter("./src/app", { initialUrl });
  await flushPromises();
  return view;
};

/** `renderApp`, with the first requests answered. */
export const openPath = async (path: string) => {
  const app = await renderApp(path);
  await flushTasks();
  return app;
};
