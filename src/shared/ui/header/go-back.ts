import { router } from "expo-router";

/** Goes back, or to the map when a deep link opened the first screen. */
export const goBack = (): void => {
  if (router.canGoBack()) router.back();
  else router.replace("/");
};
